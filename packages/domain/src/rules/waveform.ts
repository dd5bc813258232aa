export const MAX_WAVEFORM_AMPLITUDE = 100;
const WAVEFORM_LENGTH = 48;

/** Reduces or stretches `samples` to `length` mean amplitudes, scaled so that the highest is 100. */
export function createWaveform(samples: number[] | Int16Array, length = WAVEFORM_LENGTH): number[] {
  const amplitudes = Array.from({ length }, (_, index) => {
    const startIndex = Math.floor((index * samples.length) / length);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * samples.length) / length));
    let amplitudeSum = 0;
    for (const sample of samples.slice(startIndex, endIndex)) {
      amplitudeSum += Math.abs(sample);
    }
    return amplitudeSum / (endIndex - startIndex);
  });
  const peakAmplitude = Math.max(1, ...amplitudes);
  return amplitudes.map((amplitude) => Math.round((amplitude / peakAmplitude) * MAX_WAVEFORM_AMPLITUDE));
}
