import { z } from 'zod';

/** A multipart request carries a nested object as a JSON string. */
export function createJsonFieldSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((value): unknown => (typeof value === 'string' ? JSON.parse(value) : value), schema);
}
