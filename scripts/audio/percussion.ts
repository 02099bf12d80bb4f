import { createGlide } from './synthesis/curves';
import { createSpectrum, renderModes, renderNoise, renderTone } from './synthesis/oscillators';
import { mixLayers, mixSequence, type Signal } from './synthesis/signal';

export function renderWoodBlock(pitchHz: number): Signal {
  return renderModes(pitchHz, [
    { ratio: 1, gain: 1, decayS: 0.022 },
    { ratio: 2.4, gain: 0.3, decayS: 0.01 },
    { ratio: 4.1, gain: 0.1, decayS: 0.005 },
  ]);
}

/** A small hollow metal body: closely spaced inharmonic modes. */
export function renderMetalHit(pitchHz: number): Signal {
  return renderModes(pitchHz, [
    { ratio: 1, gain: 1, decayS: 0.045 },
    { ratio: 1.59, gain: 0.6, decayS: 0.055 },
    { ratio: 2.3, gain: 0.4, decayS: 0.04 },
    { ratio: 3.17, gain: 0.25, decayS: 0.03 },
    { ratio: 4.6, gain: 0.12, decayS: 0.018 },
  ]);
}

export function renderTom(pitchHz: number): Signal {
  const membrane = renderTone({
    pitchHz: createGlide(pitchHz * 1.35, pitchHz, 0.02),
    spectrum: createSpectrum(1, 0.35, 0.12),
    durationS: 0.35,
    decayS: 0.07,
  });
  const slap = renderNoise({ centerHz: 1500, durationS: 0.05, decayS: 0.008 });
  return mixLayers([{ signal: membrane }, { signal: slap }]);
}

/** The beater's transient keeps the kick audible on a phone speaker. */
export function renderKick(): Signal {
  const membrane = renderTone({
    pitchHz: createGlide(240, 62, 0.02),
    spectrum: createSpectrum(1, 0.35, 0.15),
    durationS: 0.28,
    decayS: 0.075,
    releaseS: 0.08,
  });
  return mixLayers([{ signal: membrane }, { signal: renderWoodBlock(480), gain: 0.25 }]);
}

export function renderSnare(): Signal {
  const shell = renderModes(210, [
    { ratio: 1, gain: 1, decayS: 0.035 },
    { ratio: 1.7, gain: 0.7, decayS: 0.03 },
  ]);
  const wires = renderNoise({ centerHz: 2600, q: 0.4, durationS: 0.25, decayS: 0.055 });
  return mixLayers([{ signal: shell, gain: 0.3 }, { signal: wires }]);
}

/** Three bursts in quick succession, as of several hands. */
export function renderClap(): Signal {
  const bursts = [0.006, 0.006, 0.045].map((decayS) =>
    renderNoise({ centerHz: 1400, durationS: 0.22, attackS: 0.001, decayS }),
  );
  return mixSequence(bursts, 0.009);
}

export function renderCymbal(decayS: number): Signal {
  return renderNoise({ centerHz: 7000, q: 1, durationS: decayS * 5, decayS, releaseS: decayS });
}

export function renderShaker(): Signal {
  return renderNoise({ centerHz: 5500, q: 1.2, durationS: 0.12, attackS: 0.014, decayS: 0.028 });
}
