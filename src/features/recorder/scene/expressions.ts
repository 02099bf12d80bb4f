import type { RecorderStatus } from '../recorderStatus';
import type { SymbolId } from './symbols';

export type PortraitExpression = {
  /** Clockwise. */
  tiltDeg: number;
  eyeOpenness: number;
  /** From -1 to 1, y down. */
  gazeY: number;
  symbolIds: SymbolId[];
};

export const PORTRAIT_EXPRESSIONS: Record<RecorderStatus, PortraitExpression> = {
  asking: { tiltDeg: 6, eyeOpenness: 1, gazeY: 0.6, symbolIds: [] },
  denied: {
    tiltDeg: -13,
    eyeOpenness: 0.6,
    gazeY: 0.4,
    symbolIds: ['question', 'mutedMicrophone'],
  },
  ready: { tiltDeg: -5, eyeOpenness: 1, gazeY: 0.5, symbolIds: [] },
  recording: { tiltDeg: 10, eyeOpenness: 1.15, gazeY: 0, symbolIds: ['soundWaves'] },
  review: { tiltDeg: -7, eyeOpenness: 1, gazeY: 0, symbolIds: [] },
  nothingHeard: { tiltDeg: -16, eyeOpenness: 0.85, gazeY: -0.7, symbolIds: ['question'] },
  interrupted: { tiltDeg: -9, eyeOpenness: 1.25, gazeY: -0.3, symbolIds: ['exclamation'] },
};
