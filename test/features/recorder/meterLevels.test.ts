import {
  appendInputLevel,
  METER_BAR_COUNT,
  CENTER_BAR_INDEX,
  computeWaveformLevels,
  createSilentLevels,
} from '@/features/recorder/meterLevels';

test('moves an input level from the center to both neighbors', () => {
  const barLevels = appendInputLevel(appendInputLevel(createSilentLevels(), 1), 0.25);

  expect(barLevels.slice(CENTER_BAR_INDEX - 2, CENTER_BAR_INDEX + 3)).toEqual([
    0, 0.92, 0.25, 0.92, 0,
  ]);
});

test('puts a click in the waveform bar of its time', () => {
  const samples = new Float32Array(100 * METER_BAR_COUNT);
  samples[350] = -0.5;

  const barLevels = computeWaveformLevels({ samples, sampleRateHz: 24_000 });

  expect(barLevels).toEqual(createSilentLevels().fill(1, 3, 4));
});
