import { z } from 'zod';

/** Keeps an ID within the 2,704 bytes of a PostgreSQL index entry. */
const MAX_PROVIDER_ID_LENGTH = 600;
/** As seconds this is the year 5138, and as milliseconds the year 1973. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;

/** Makes a field optional and treats an invalid value as absent, so that one bad field does not lose a message. */
export function ignoreInvalid<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

/** Removes NUL characters and replaces unpaired surrogates, which PostgreSQL cannot store. */
export const providerTextSchema = z.string().overwrite((text) => text.replaceAll('\0', '').toWellFormed());

export const providerIdSchema = z.union([
  providerTextSchema.min(1).max(MAX_PROVIDER_ID_LENGTH),
  z.int().transform(String),
]);

export const providerNumberSchema = z.union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())]);

/** Clients open these URLs, so schemes such as `javascript:` are invalid. */
export const providerUrlSchema = providerTextSchema.check(z.url({ protocol: /^https?$/ }));

/** Unix time. Meta uses both seconds and milliseconds, and both numbers and strings. */
const providerTimestampSchema = providerNumberSchema
  .refine((time) => time > 0)
  .transform((time) => new Date(time < MIN_MILLISECOND_TIMESTAMP ? time * 1000 : time))
  .pipe(z.date());

export const optionalTextSchema = ignoreInvalid(providerTextSchema.min(1));
export const optionalIdSchema = ignoreInvalid(providerIdSchema);
export const optionalNumberSchema = ignoreInvalid(providerNumberSchema);
export const optionalUrlSchema = ignoreInvalid(providerUrlSchema);
export const optionalTimestampSchema = ignoreInvalid(providerTimestampSchema);
export const flagSchema = z.boolean().catch(false);

/** Omits invalid items. Anything other than an array is an empty list. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(ignoreInvalid(itemSchema))
    .transform((items) => items.filter((item) => item !== undefined))
    .default([])
    .catch([]);
}

/** For items that are parsed one at a time, so that an invalid one can be stored raw. */
export const rawListSchema = z.custom<unknown[]>(Array.isArray).default([]).catch([]);
