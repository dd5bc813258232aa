import { z } from 'zod';

/** A non-blank string of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .regex(/\S/, 'Must not be blank')
    .refine((text) => Array.from(text).length <= maxLength, `Exceeds maxLength=${maxLength}`);
}
