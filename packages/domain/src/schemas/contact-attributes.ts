import { z } from 'zod';
import { createTextSchema, idSchema, storableTextSchema } from './common';

/** In the order of the avatar palette of the design tokens, which has a light and a dark value for each. */
export const tagColorSchema = z.enum(['orange', 'blue', 'green', 'purple', 'yellow', 'teal', 'pink']);
export type TagColor = z.infer<typeof tagColorSchema>;

export const tagSchema = z.object({ id: idSchema, label: z.string(), color: tagColorSchema });
export type Tag = z.infer<typeof tagSchema>;

/** These characters separate tags in a CSV cell, so a label cannot contain them. */
export const TAG_SEPARATOR_PATTERN = /[,;|،؛\n]/;

export const tagInputSchema = z.object({
  label: createTextSchema(50).refine(
    (label) => !TAG_SEPARATOR_PATTERN.test(label),
    'Contains a comma, semicolon or bar',
  ),
  color: tagColorSchema,
});
export type TagInput = z.infer<typeof tagInputSchema>;

export const customFieldTypeSchema = z.enum(['text', 'number', 'date', 'boolean', 'select']);
export type CustomFieldType = z.infer<typeof customFieldTypeSchema>;

export const customFieldSchema = z.object({
  id: idSchema,
  key: z.string(),
  label: z.string(),
  type: customFieldTypeSchema,
  options: z.array(z.string()).nullable(),
});
export type CustomField = z.infer<typeof customFieldSchema>;

export const createCustomFieldSchema = z.object({
  key: createTextSchema(50).regex(/^[a-z][a-z0-9_]*$/i),
  label: createTextSchema(100),
  type: customFieldTypeSchema,
  options: z.array(createTextSchema(100)).min(1).max(200).nullish().describe('Required for the type `select`.'),
});
export type CreateCustomFieldRequest = z.infer<typeof createCustomFieldSchema>;

export const updateCustomFieldSchema = createCustomFieldSchema.pick({ label: true, options: true }).partial();
export type UpdateCustomFieldRequest = z.infer<typeof updateCustomFieldSchema>;

export const MAX_CUSTOM_TEXT_LENGTH = 2000;

/** A date is a `YYYY-MM-DD` string. */
export const customValueSchema = z.union([storableTextSchema.max(MAX_CUSTOM_TEXT_LENGTH), z.number(), z.boolean()]);
export type CustomValue = z.infer<typeof customValueSchema>;

/** What deleting a tag or a custom field affects. */
export const attributeUsageSchema = z.object({ contactCount: z.int(), flowNames: z.array(z.string()) });
export type AttributeUsage = z.infer<typeof attributeUsageSchema>;
