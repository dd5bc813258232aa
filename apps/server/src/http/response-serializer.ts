import type { FastifySerializerCompiler } from 'fastify';
import type { z } from 'zod';

/**
 * Validates a response and removes the fields that its schema does not declare. The type provider's serializer calls
 * `encode`, which zod cannot compile and which takes three times as long.
 */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  return (response) => JSON.stringify(schema.parse(response));
};
