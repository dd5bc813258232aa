import { z } from 'zod';
import { createTextSchema, idSchema } from './common';

export const sendableMediaKindSchema = z.enum(['image', 'video', 'document', 'voice']);
export type SendableMediaKind = z.infer<typeof sendableMediaKindSchema>;

export const mediaKindSchema = z.enum([...sendableMediaKindSchema.options, 'audio', 'sticker']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mediaStateSchema = z.enum(['downloading', 'ready', 'unavailable']);
export type MediaState = z.infer<typeof mediaStateSchema>;

export const mediaSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  state: mediaStateSchema,
  url: z.string().describe('Requires the Authorization header.'),
  thumbnailUrl: z.string().nullable().describe('A reduced image or a video poster. Requires the Authorization header.'),
  mime: z.string(),
  sizeBytes: z.int(),
  fileName: z.string(),
  durationSec: z.int().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  placeholderColor: z.string().nullable().describe('The dominant color, shown until the thumbnail loads.'),
  waveform: z.array(z.int()).nullable().describe('Amplitudes from 0 to 100, evenly spaced over the duration.'),
});
export type Media = z.infer<typeof mediaSchema>;

export const uploadMediaQuerySchema = z.object({
  kind: sendableMediaKindSchema.optional().describe('Defaults to the kind that matches the file’s bytes.'),
  conversationId: idSchema.optional().describe('Applies the limits of this conversation’s channel during the upload.'),
  fileName: createTextSchema(255).optional().describe('Overrides the file name of the multipart field.'),
});
export type UploadMediaQuery = z.infer<typeof uploadMediaQuerySchema>;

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
