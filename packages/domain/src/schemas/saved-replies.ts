import { z } from 'zod';
import { createTextSchema, idSchema, storableTextSchema } from './common';

export const savedReplySchema = z.object({ id: idSchema, shortcut: z.string(), body: z.string() });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const savedReplyInputSchema = z.object({
  shortcut: storableTextSchema
    .trim()
    .overwrite((shortcut) => shortcut.replace(/^\//, ''))
    .min(1)
    .max(50)
    .regex(/^\S+$/),
  body: createTextSchema(4096).describe(
    'Can contain {{contact.name}}, {{contact.firstName}}, {{agent.name}} and {{agent.firstName}}.',
  ),
});
export type SavedReplyInput = z.infer<typeof savedReplyInputSchema>;
