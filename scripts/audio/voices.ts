import { FULL_TURN_RAD } from '@/domain/math';
import type { VoiceId } from '@/domain/voices';

import { createCurve, createGlide, modulateCurve } from './synthesis/curves';
import {
  createSpectrum,
  createVowelSpectrum,
  renderNoise,
  renderTone,
} from './synthesis/oscillators';
import { getPitchHz } from './synthesis/pitch';
import { applyEnvelope, mixLayers, mixSequence, type Signal } from './synthesis/signal';

/** "Bee-boo-ba-beep": four notes of a softened square wave. */
function renderBeep(): Signal {
  function renderNote(noteName: string, durationS: number) {
    const pitchHz = getPitchHz(noteName);
    return renderTone({
      pitchHz: createGlide(pitchHz * 0.92, pitchHz, 0.012),
      spectrum: createSpectrum(1, 0, 0.22, 0, 0.07),
      durationS,
      attackS: 0.008,
      releaseS: durationS / 3,
    });
  }
  const shortNotes = ['G5', 'C5', 'E5'].map((noteName) => renderNote(noteName, 0.11));
  return mixSequence([...shortNotes, renderNote('C6', 0.26)], 0.135);
}

/** Three quick rising sweeps and a longer one that falls back, like a small bird. */
function renderChirp(): Signal {
  const timbre = { spectrum: createSpectrum(1, 0.1), attackS: 0.012, releaseS: 0.04 };
  const sweeps = [1000, 1120, 1260].map((startHz) =>
    renderTone({
      ...timbre,
      pitchHz: createCurve([0, startHz], [0.07, startHz * 1.6]),
      durationS: 0.08,
    }),
  );
  const trill = renderTone({
    ...timbre,
    pitchHz: modulateCurve(createCurve([0, 1300], [0.07, 2100], [0.28, 1400]), 32, 0.04),
    durationS: 0.3,
    decayS: 0.2,
  });
  return mixSequence([...sweeps, trill], 0.12);
}

/** A wide vibrato on a pitch that rises like a question. */
function renderWarble(): Signal {
  const contour = createCurve([0, 480], [0.25, 740], [0.5, 520], [0.85, 900]);
  return renderTone({
    pitchHz: modulateCurve(contour, 12, 0.13),
    spectrum: createSpectrum(1, 0.35, 0.15, 0.05),
    durationS: 0.9,
    attackS: 0.03,
    releaseS: 0.18,
  });
}

/** A playful "grr-ow": a rough low voice whose vowel opens and closes. */
function renderGrowl(): Signal {
  const voice = renderTone({
    pitchHz: createCurve([0, 105], [0.35, 165], [0.85, 98]),
    spectrum: createVowelSpectrum([
      createCurve([0, 450], [0.4, 850], [0.85, 450]),
      createCurve([0, 1200], [0.4, 1500], [0.85, 850]),
      createCurve([0, 1700], [0.4, 2600]),
    ]),
    durationS: 0.88,
    attackS: 0.05,
    releaseS: 0.22,
  });
  const roughness = modulateCurve(() => 1, 27, 0.4);
  return applyEnvelope(voice, roughness);
}

/** "Yoo-hoo": two whistled notes, with a little breath. */
function renderWhistle(): Signal {
  function renderNote(noteName: string, durationS: number) {
    const pitchHz = getPitchHz(noteName);
    const envelope = { durationS, attackS: 0.04, releaseS: durationS / 2.5 };
    const contour = modulateCurve(createGlide(pitchHz * 0.7, pitchHz, 0.04), 6.5, 0.012);
    return mixLayers([
      { signal: renderTone({ ...envelope, pitchHz: contour }) },
      { signal: renderNoise({ ...envelope, centerHz: pitchHz, q: 3 }), gain: 0.5 },
    ]);
  }
  return mixSequence([renderNote('G6', 0.3), renderNote('E6', 0.5)], 0.31);
}

/** A jaw harp: the pitch oscillates and settles while the vowel moves from "o" to "i". */
function renderBoing(): Signal {
  const contour = createGlide(140, 262, 0.1);
  const getOscillation = (timeS: number) =>
    0.22 * Math.exp(-timeS / 0.35) * Math.sin(FULL_TURN_RAD * 14 * timeS);
  return renderTone({
    pitchHz: (timeS) => contour(timeS) * (1 + getOscillation(timeS)),
    spectrum: createVowelSpectrum([() => 520, createCurve([0, 800], [0.4, 2200])]),
    durationS: 0.85,
    attackS: 0.006,
    decayS: 0.4,
    releaseS: 0.3,
  });
}

/** "Hee-hee-hee": falling syllables, and a last one that rises again. */
function renderGiggle(): Signal {
  const syllables = [660, 700, 630, 570, 520, 740].map((pitchHz) => {
    const breath = renderNoise({ centerHz: 2400, q: 2, durationS: 0.06, attackS: 0.02 });
    const vowel = renderTone({
      pitchHz: createCurve([0, pitchHz * 0.9], [0.025, pitchHz * 1.08], [0.1, pitchHz * 0.82]),
      spectrum: createVowelSpectrum([() => 600, () => 1900, () => 2700]),
      durationS: 0.1,
      attackS: 0.015,
      releaseS: 0.055,
    });
    return mixLayers([
      { signal: breath, gain: 0.4 },
      { signal: vowel, startS: 0.02 },
    ]);
  });
  return mixSequence(syllables, 0.135);
}

/** Two squeezes of a bulb horn: a reed whose pitch follows the air pressure. */
function renderHonk(): Signal {
  const squeezes = [0.17, 0.36].map((durationS) =>
    renderTone({
      pitchHz: createCurve([0, 280], [0.04, 349], [durationS - 0.06, 340], [durationS, 290]),
      spectrum: createVowelSpectrum([() => 750, () => 1100, () => 1750]),
      durationS,
      attackS: 0.015,
      releaseS: 0.06,
    }),
  );
  return mixSequence(squeezes, 0.23);
}

export const VOICE_RENDERERS: Record<VoiceId, () => Signal> = {
  beep: renderBeep,
  chirp: renderChirp,
  warble: renderWarble,
  growl: renderGrowl,
  whistle: renderWhistle,
  boing: renderBoing,
  giggle: renderGiggle,
  honk: renderHonk,
};
