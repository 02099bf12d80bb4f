// Usage: npm run inspect:dance -- [build...]
// Writes one image for each build and choreography: a row for each move, a frame each half beat.
import type { SkCanvas } from '@shopify/react-native-skia';
import path from 'node:path';

import { CHOREOGRAPHIES, computeDancePosture } from '@/rendering/dance/choreography';
import type { DancePosture } from '@/rendering/dance/dancePosture';
import { drawDancer, recordDancer } from '@/rendering/dance/dancer';
import { BEATS_PER_MOVE } from '@/rendering/dance/moves/danceMove';
import { applySpecialMove, SPECIAL_MOVE_IDS } from '@/rendering/dance/specialMoves';
import { MUSIC_IDS, type MusicId } from '@/services/audio/musicLoops';

import { DANCE_BUILDS } from '../../test/support/danceBuilds';
import { loadHeadlessGraphics } from './headlessGraphics';
import { writeGridImage } from './writeGridImage';

const OUTPUT_DIRECTORY = 'screenshots/filmstrips';
const SPACE = { radiusCm: 98, heightCm: 225 };
const PIXELS_PER_CM = 0.6;
const GRID = { columnCount: 16, cellWidthPx: 120, cellHeightPx: 142 };
const ROW_FRACTIONS = Array.from(
  { length: GRID.columnCount },
  (_, index) => index / GRID.columnCount,
);

type Frame = { label: string; posture: DancePosture };

function listDanceFrames(musicId: MusicId): Frame[] {
  const moves = CHOREOGRAPHIES[musicId];
  return [...new Set(moves)].flatMap((move) =>
    ROW_FRACTIONS.map((fraction) => {
      const beat = BEATS_PER_MOVE * (moves.indexOf(move) + fraction);
      return { label: `${musicId} ${beat}`, posture: computeDancePosture(musicId, beat) };
    }),
  );
}

function listSpecialFrames(): Frame[] {
  return SPECIAL_MOVE_IDS.flatMap((moveId) =>
    ROW_FRACTIONS.map((fraction) => ({
      label: moveId,
      posture: applySpecialMove({}, moveId, fraction),
    })),
  );
}

async function main(): Promise<void> {
  const buildNames = process.argv.slice(2);
  const builds = Object.entries(DANCE_BUILDS).filter(
    ([name]) => buildNames.length === 0 || buildNames.includes(name),
  );
  if (builds.length === 0) {
    throw new RangeError(
      `build "${buildNames.join()}" is not among ${Object.keys(DANCE_BUILDS).join()}`,
    );
  }
  const graphics = await loadHeadlessGraphics();
  const sheets = [
    ...MUSIC_IDS.map((musicId) => ({ name: musicId, frames: listDanceFrames(musicId) })),
    { name: 'special', frames: listSpecialFrames() },
  ];
  for (const [buildName, parts] of builds) {
    const dancer = recordDancer(graphics, { parts, colorScheme: 0 }, SPACE);
    for (const { name, frames } of sheets) {
      const cells = frames.map(({ label, posture }) => ({
        label,
        drawContent(canvas: SkCanvas) {
          canvas.translate(GRID.cellWidthPx / 2, SPACE.heightCm * PIXELS_PER_CM);
          canvas.scale(PIXELS_PER_CM, PIXELS_PER_CM);
          drawDancer(canvas, dancer, posture, 0);
        },
      }));
      const outputPath = path.join(OUTPUT_DIRECTORY, `dance-${buildName}-${name}.png`);
      writeGridImage(graphics, outputPath, cells, GRID);
    }
  }
}

void main();
