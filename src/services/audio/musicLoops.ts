/** The Dance Floor's loops, named after the icons of their buttons. */
export const MUSIC_IDS = ['drum', 'piano', 'guitar', 'rocket'] as const;
export type MusicId = (typeof MUSIC_IDS)[number];

export const BEATS_PER_BAR = 4;

type MusicLoop = { beatsPerMinute: number; barCount: number };

/** The generator reads these values, so run `npm run generate:audio` after changing one. */
export const MUSIC_LOOPS: Record<MusicId, MusicLoop> = {
  drum: { beatsPerMinute: 100, barCount: 8 },
  piano: { beatsPerMinute: 120, barCount: 12 },
  guitar: { beatsPerMinute: 144, barCount: 16 },
  rocket: { beatsPerMinute: 128, barCount: 16 },
};

const MS_PER_MINUTE = 60_000;

export function getLoopDurationMs(musicId: MusicId): number {
  const { beatsPerMinute, barCount } = MUSIC_LOOPS[musicId];
  return (barCount * BEATS_PER_BAR * MS_PER_MINUTE) / beatsPerMinute;
}
