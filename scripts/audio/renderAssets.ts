import type { VoiceId } from '@/domain/voices';
import type { EffectId } from '@/services/audio/effects';
import type { MusicId } from '@/services/audio/musicLoops';
import { measurePeak } from '@/services/audio/processing/pcm';

import { EFFECT_DESIGNS } from './effects';
import { DRUM_SCORE } from './music/drumScore';
import { GUITAR_SCORE } from './music/guitarScore';
import { PIANO_SCORE } from './music/pianoScore';
import { renderScore } from './music/renderScore';
import { ROCKET_SCORE } from './music/rocketScore';
import type { Score } from './music/score';
import { easeInOut } from './synthesis/curves';
import { convertDbToGain, normalizeLoudness } from './synthesis/loudness';
import { addReverb } from './synthesis/reverb';
import { applyEnvelope, applyFilter, SAMPLE_RATE_HZ, type Signal } from './synthesis/signal';
import { renderThrustLoop } from './thrust';
import { VOICE_RENDERERS } from './voices';

const VOICE_LOUDNESS_LUFS = -16;
const MUSIC_LOUDNESS_LUFS = -17;
const THRUST_LOUDNESS_LUFS = -25;

const ONE_SHOT_REVERB = { durationS: 0.35, wetLevelDb: -20 };
const ONE_SHOT_HIGH_PASS_HZ = 100;
/** A one-shot ends where it has decayed this far below its peak. */
const TAIL_LEVEL_DB = -50;
const TAIL_FADE_S = 0.02;

const SCORES: Record<MusicId, Score> = {
  drum: DRUM_SCORE,
  piano: PIANO_SCORE,
  guitar: GUITAR_SCORE,
  rocket: ROCKET_SCORE,
};

function trimTail(signal: Signal): Signal {
  const threshold = measurePeak(signal) * convertDbToGain(TAIL_LEVEL_DB);
  const lastIndex = signal.findLastIndex((sample) => Math.abs(sample) > threshold);
  const endS = lastIndex / SAMPLE_RATE_HZ;
  const fadeOut = (timeS: number) => easeInOut((endS - timeS) / TAIL_FADE_S);
  return applyEnvelope(signal.subarray(0, lastIndex + 1), fadeOut);
}

function masterOneShot(signal: Signal, loudnessLufs: number): Signal {
  const reverberated = addReverb(signal, ONE_SHOT_REVERB);
  const filtered = applyFilter(reverberated, 'highPass', ONE_SHOT_HIGH_PASS_HZ);
  return normalizeLoudness(trimTail(filtered), loudnessLufs);
}

export function renderEffectAsset(effectId: EffectId): Signal {
  const { renderEffect, loudnessLufs } = EFFECT_DESIGNS[effectId];
  return masterOneShot(renderEffect(), loudnessLufs);
}

export function renderVoiceAsset(voiceId: VoiceId): Signal {
  return masterOneShot(VOICE_RENDERERS[voiceId](), VOICE_LOUDNESS_LUFS);
}

export function renderThrustAsset(): Signal {
  return normalizeLoudness(renderThrustLoop(), THRUST_LOUDNESS_LUFS);
}

export function renderMusicAsset(musicId: MusicId): Signal {
  return normalizeLoudness(renderScore(musicId, SCORES[musicId]), MUSIC_LOUDNESS_LUFS);
}
