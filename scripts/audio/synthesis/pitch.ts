const A4_HZ = 440;
const SEMITONES_PER_OCTAVE = 12;
const SEMITONES_FROM_A: Record<string, number> = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1 };

/** The equal-tempered frequency of a note in scientific pitch notation, such as `F#4`. */
export function getPitchHz(noteName: string): number {
  const [, letter = '', accidental = '', octave] = /^([A-G])([#b]?)(\d)$/.exec(noteName) ?? [];
  const letterSemitones = SEMITONES_FROM_A[letter];
  if (letterSemitones === undefined) {
    throw new SyntaxError(`noteName "${noteName}" is not in scientific pitch notation`);
  }
  const semitones = letterSemitones + (ACCIDENTAL_SEMITONES[accidental] ?? 0);
  return A4_HZ * 2 ** (Number(octave) - 4 + semitones / SEMITONES_PER_OCTAVE);
}
