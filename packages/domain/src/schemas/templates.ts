import { z } from 'zod';
import { idSchema, pageQuerySchema } from './common';

const templateHeaderSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('text'), text: z.string() }),
  z.object({ format: z.enum(['image', 'video', 'document']) }),
]);
export type TemplateHeader = z.infer<typeof templateHeaderSchema>;

const templateButtonSchema = z.object({
  type: z.enum(['url', 'quick_reply', 'phone_number']),
  text: z.string(),
  url: z.string().nullable(),
});

/** Header text, body and button URLs can contain positional (`{{1}}`) or named (`{{first_name}}`) variables. */
export const templateSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  name: z.string(),
  language: z.string(),
  category: z.string().describe('Meta’s category in lower case, such as `utility`.'),
  status: z.string().describe('Meta’s status in lower case, or `unsupported` when a component cannot be sent.'),
  approved: z.boolean(),
  header: templateHeaderSchema.nullable(),
  body: z.string(),
  footer: z.string().nullable(),
  buttons: z.array(templateButtonSchema),
  variableCount: z.int(),
});
export type Template = z.infer<typeof templateSchema>;

export const templateListQuerySchema = pageQuerySchema.extend({ channelId: idSchema.optional() });
export type TemplateListQuery = z.infer<typeof templateListQuerySchema>;
