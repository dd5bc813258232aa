import { expect, it } from 'vitest';
import { createWaveform } from './waveform';

it.each([
  ['averages the magnitude of neighboring samples', [10, -10, 40, -40], 2, [25, 100]],
  ['repeats samples to reach the length', [10, 20], 4, [50, 50, 100, 100]],
  ['returns silence for no samples', [], 2, [0, 0]],
])('%s', (_behavior, samples, length, expectedWaveform) => {
  expect(createWaveform(samples, length)).toEqual(expectedWaveform);
});
