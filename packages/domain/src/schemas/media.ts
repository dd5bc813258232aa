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
