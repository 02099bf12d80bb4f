import type { EffectId } from '@/services/audio/effects';

import { renderBell, renderMarimba } from './instruments';
import { renderMetalHit, renderTom, renderWoodBlock } from './percussion';
import { createCurve, createGlide, modulateCurve } from './synthesis/curves';
import {
  createSawtoothSpectrum,
  createSpectrum,
  renderNoise,
  renderTone,
} from './synthesis/oscillators';
import { getPitchHz } from './synthesis/pitch';
import { mixLayers, mixSequence, type Signal } from './synthesis/signal';

// Pitched effects use the C major pentatonic scale, so any two that overlap are consonant.

const SOFT_SPECTRUM = createSpectrum(1, 0.25, 0.08);

/** A decaying tone that slides from one note to another. */
function renderSlide(startNote: string, endNote: string, durationS: number): Signal {
  return renderTone({
    pitchHz: createCurve([0, getPitchHz(startNote)], [durationS * 0.6, getPitchHz(endNote)]),
    spectrum: SOFT_SPECTRUM,
    durationS,
    attackS: 0.005,
    decayS: durationS / 2,
    releaseS: durationS / 2,
  });
}

function renderArpeggio(
  renderNote: (pitchHz: number) => Signal,
  noteNames: string[],
  intervalS: number,
): Signal {
  const notes = noteNames.map((noteName) => renderNote(getPitchHz(noteName)));
  return mixSequence(notes, intervalS);
}

function renderPress(): Signal {
  return mixLayers([
    { signal: renderWoodBlock(getPitchHz('G5')) },
    { signal: renderSlide('G4', 'C5', 0.06), gain: 0.4 },
  ]);
}

/** The two clicks of a latch, then a short ring. */
function renderSnap(): Signal {
  const latchS = 0.04;
  return mixLayers([
    { signal: renderWoodBlock(getPitchHz('E6')), gain: 0.45 },
    { signal: renderWoodBlock(getPitchHz('C5')), startS: latchS },
    { signal: renderNoise({ centerHz: 3000, durationS: 0.04, decayS: 0.005 }), startS: latchS },
    { signal: renderMarimba(getPitchHz('C6')), startS: latchS, gain: 0.25 },
  ]);
}

function renderRemove(): Signal {
  return mixLayers([
    { signal: renderNoise({ centerHz: 1200, durationS: 0.04, decayS: 0.008 }) },
    { signal: renderSlide('A5', 'G4', 0.18) },
  ]);
}

/** A brush stroke and three bubbles. */
function renderPaint(): Signal {
  const brush = renderNoise({ centerHz: 2800, durationS: 0.26, attackS: 0.05, releaseS: 0.2 });
  const bubbles = [
    renderSlide('C5', 'G5', 0.07),
    renderSlide('E5', 'C6', 0.07),
    renderSlide('G5', 'E6', 0.11),
  ];
  return mixLayers([{ signal: brush, gain: 0.35 }, { signal: mixSequence(bubbles, 0.06) }]);
}

function renderFlip(): Signal {
  const turn = renderTone({
    pitchHz: createCurve([0, getPitchHz('C5')], [0.07, getPitchHz('D6')], [0.15, getPitchHz('E5')]),
    durationS: 0.16,
    attackS: 0.03,
    releaseS: 0.07,
  });
  const air = renderNoise({ centerHz: 1700, durationS: 0.15, attackS: 0.07, releaseS: 0.08 });
  return mixLayers([
    { signal: turn, gain: 0.4 },
    { signal: air, gain: 0.7 },
    { signal: renderWoodBlock(getPitchHz('E5')), startS: 0.15 },
  ]);
}

/** A gentle falling minor third, the interval of "uh-oh". */
function renderRefused(): Signal {
  return mixSequence([renderSlide('D5', 'C5', 0.13), renderSlide('A4', 'A4', 0.3)], 0.16);
}

function renderSaved(): Signal {
  return mixLayers([
    { signal: renderArpeggio(renderMarimba, ['C5', 'E5', 'G5', 'C6'], 0.075) },
    { signal: renderBell(getPitchHz('E6')), startS: 0.225, gain: 0.35 },
  ]);
}

function renderCountdownTone(noteName: string, durationS: number): Signal {
  return mixLayers([
    { signal: renderSlide(noteName, noteName, durationS) },
    { signal: renderWoodBlock(getPitchHz(noteName)), gain: 0.5 },
  ]);
}

function renderCountdownGo(): Signal {
  return mixLayers([
    { signal: renderCountdownTone('C6', 0.6) },
    { signal: renderArpeggio(renderMarimba, ['C5', 'E5', 'G5'], 0.012), gain: 0.4 },
  ]);
}

function renderStep(noteName: string): Signal {
  const pitchHz = getPitchHz(noteName);
  return mixLayers([
    { signal: renderWoodBlock(pitchHz) },
    { signal: renderMetalHit(pitchHz * 2), gain: 0.08 },
    { signal: renderNoise({ centerHz: 1100, durationS: 0.05, decayS: 0.01 }), gain: 0.8 },
  ]);
}

function renderHop(): Signal {
  return renderTone({
    pitchHz: modulateCurve(createGlide(getPitchHz('C4'), getPitchHz('A5'), 0.11), 28, 0.05),
    spectrum: createSpectrum(1, 0.45, 0.2, 0.06),
    durationS: 0.28,
    attackS: 0.006,
    decayS: 0.18,
    releaseS: 0.12,
  });
}

/** A bouncing tin toy: each impact follows sooner and is weaker than the previous one. */
function renderTumble(): Signal {
  const restitution = 0.72;
  const totalDurationS = 0.68;
  const impacts = ['G4', 'D5', 'A4', 'E5', 'C5', 'G5', 'E5'].map((noteName, index) => ({
    signal: renderMetalHit(getPitchHz(noteName)),
    startS: totalDurationS * (1 - restitution ** index),
    gain: restitution ** index,
  }));
  return mixLayers([
    ...impacts,
    { signal: renderTom(getPitchHz('G3')), gain: 0.7 },
    { signal: renderSlide('C6', 'E4', 0.7), gain: 0.35 },
  ]);
}

/** Four bursts of noise, one for each shake of a tree. */
function renderRustle(): Signal {
  const bursts = [2400, 3200, 2700, 3500].map((centerHz, index) => ({
    signal: renderNoise({ centerHz, durationS: 0.22, attackS: 0.04, releaseS: 0.16 }),
    startS: 0.14 * index,
    gain: 0.75 ** index,
  }));
  return mixLayers(bursts);
}

/** A soft hiss under a run of drips. */
function renderRain(): Signal {
  const hiss = renderNoise({ centerHz: 3400, durationS: 1.3, attackS: 0.15, releaseS: 0.7 });
  const drips = ['E6', 'C6', 'G6', 'D6', 'A6', 'E6', 'C6', 'G6'].map((noteName) =>
    renderSlide('G5', noteName, 0.06),
  );
  return mixLayers([{ signal: hiss, gain: 0.45 }, { signal: mixSequence(drips, 0.14) }]);
}

function renderBirdsong(): Signal {
  const calls = [
    renderSlide('A6', 'E7', 0.07),
    renderSlide('A6', 'G7', 0.07),
    renderSlide('G7', 'C7', 0.16),
  ];
  return mixSequence(calls, 0.1);
}

function renderBadge(): Signal {
  return mixLayers([
    { signal: renderArpeggio(renderBell, ['G5', 'C6', 'E6', 'G6'], 0.055) },
    { signal: renderMarimba(getPitchHz('C5')), gain: 0.6 },
  ]);
}

function renderToyTrumpet(pitchHz: number, durationS: number): Signal {
  return renderTone({
    pitchHz: modulateCurve(createGlide(pitchHz * 0.96, pitchHz, 0.02), 6, 0.004),
    spectrum: createSawtoothSpectrum(createCurve([0, 900], [0.05, 3000], [0.6, 1400])),
    durationS,
    attackS: 0.015,
    releaseS: durationS / 2,
  });
}

/** A bugle call that ends on a held chord. */
function renderFinish(): Signal {
  const renderShortNote = (pitchHz: number) => renderToyTrumpet(pitchHz, 0.12);
  const renderLongNote = (pitchHz: number) => renderToyTrumpet(pitchHz, 0.7);
  const chordStartS = 0.33;
  return mixLayers([
    { signal: renderArpeggio(renderShortNote, ['G4', 'C5', 'E5'], 0.11) },
    { signal: renderLongNote(getPitchHz('G5')), startS: chordStartS, gain: 0.8 },
    { signal: renderArpeggio(renderLongNote, ['C5', 'E5'], 0.008), startS: chordStartS, gain: 0.4 },
    {
      signal: renderArpeggio(renderBell, ['C6', 'E6', 'G6'], 0.08),
      startS: chordStartS,
      gain: 0.4,
    },
  ]);
}

type EffectDesign = { renderEffect: () => Signal; loudnessLufs: number };

/** The more often an effect plays, the quieter it is. */
export const EFFECT_DESIGNS: Record<EffectId, EffectDesign> = {
  press: { renderEffect: renderPress, loudnessLufs: -29 },
  pickUp: { renderEffect: () => renderSlide('G4', 'A5', 0.13), loudnessLufs: -25 },
  snap: { renderEffect: renderSnap, loudnessLufs: -21 },
  remove: { renderEffect: renderRemove, loudnessLufs: -23 },
  paint: { renderEffect: renderPaint, loudnessLufs: -23 },
  flip: { renderEffect: renderFlip, loudnessLufs: -23 },
  refused: { renderEffect: renderRefused, loudnessLufs: -21 },
  saved: { renderEffect: renderSaved, loudnessLufs: -17 },
  countdownTick: { renderEffect: () => renderCountdownTone('C5', 0.2), loudnessLufs: -22 },
  countdownGo: { renderEffect: renderCountdownGo, loudnessLufs: -18 },
  stepLeft: { renderEffect: () => renderStep('A4'), loudnessLufs: -29 },
  stepRight: { renderEffect: () => renderStep('C5'), loudnessLufs: -29 },
  hop: { renderEffect: renderHop, loudnessLufs: -23 },
  tumble: { renderEffect: renderTumble, loudnessLufs: -20 },
  rustle: { renderEffect: renderRustle, loudnessLufs: -25 },
  rain: { renderEffect: renderRain, loudnessLufs: -25 },
  birdsong: { renderEffect: renderBirdsong, loudnessLufs: -25 },
  badge: { renderEffect: renderBadge, loudnessLufs: -18 },
  finish: { renderEffect: renderFinish, loudnessLufs: -16 },
};
