import { getSampleCount, type PcmClip } from '@/services/audio/processing/pcm';

export function createTestTone({
  frequencyHz = 440,
  amplitude = 0.5,
  durationMs = 1000,
  sampleRateHz = 48_000,
} = {}): PcmClip {
  const angleStepRad = (2 * Math.PI * frequencyHz) / sampleRateHz;
  const samples = new Float32Array(getSampleCount(durationMs, sampleRateHz)).map(
    (_, index) => amplitude * Math.sin(angleStepRad * index),
  );
  return { samples, sampleRateHz };
}
