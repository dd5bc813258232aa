import { z } from 'zod';
import { channelTypeSchema } from './channels';
import {
  createRepeatableSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  searchSchema,
  timestampSchema,
  versionSchema,
} from './common';
import { customValueSchema } from './contact-attributes';
import { languageSchema } from './users';

export const MAX_CONTACT_NOTE_LENGTH = 2000;

export const contactSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string().describe('Empty until the customer’s name is known.'),
  phone: z.string().nullable().describe('E.164.'),
  email: z.string().nullable(),
  blocked: z.boolean(),
  tagIds: z.array(idSchema),
  customValues: z.record(idSchema, customValueSchema),
  channels: z.array(z.object({ channelId: idSchema, channelType: channelTypeSchema, username: z.string().nullable() })),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  version: versionSchema,
});
export type Contact = z.infer<typeof contactSchema>;

export const contactListQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional().describe('Name, phone number or email.'),
  tagId: createRepeatableSchema(idSchema).optional().describe('Contacts that have any of these tags.'),
  blocked: z.stringbool().optional(),
  language: languageSchema.optional().describe('Names in this language’s script come first. Defaults to `en`.'),
});
export type ContactListQuery = z.infer<typeof contactListQuerySchema>;

const tagIdsSchema = z.array(idSchema).max(200);

const contactFieldsSchema = z.object({
  name: nameSchema,
  phone: createTextSchema(50).nullish().describe('International, or national for the workspace’s country.'),
  email: emailSchema.nullish(),
  blocked: z.boolean().optional(),
  customValues: z
    .record(idSchema, customValueSchema.nullable())
    .optional()
    .describe('Sets only the given fields. Null clears a field.'),
});

export const createContactSchema = contactFieldsSchema.extend({ tagIds: tagIdsSchema.optional() });
export type CreateContactRequest = z.infer<typeof createContactSchema>;

export const updateContactSchema = contactFieldsSchema
  .extend({ addTagIds: tagIdsSchema, removeTagIds: tagIdsSchema })
  .partial();
export type UpdateContactRequest = z.infer<typeof updateContactSchema>;

/** What deleting a contact erases. */
export const contactDeletionPlanSchema = z.object({
  conversationCount: z.int(),
  messageCount: z.int(),
  noteCount: z.int(),
  mediaCount: z.int(),
});
export type ContactDeletionPlan = z.infer<typeof contactDeletionPlanSchema>;

export const contactNoteSchema = z.object({
  id: idSchema,
  contactId: idSchema,
  authorId: idSchema,
  body: z.string(),
  createdAt: timestampSchema,
});
export type ContactNote = z.infer<typeof contactNoteSchema>;

export const createContactNoteSchema = z.object({ body: createTextSchema(MAX_CONTACT_NOTE_LENGTH) });
