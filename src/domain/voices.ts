/** The bundled default sounds. Each head part names one. */
export const VOICE_IDS = [
  'beep',
  'chirp',
  'warble',
  'growl',
  'whistle',
  'boing',
  'giggle',
  'honk',
] as const;
export type VoiceId = (typeof VOICE_IDS)[number];
