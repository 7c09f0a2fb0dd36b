import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { createFieldError } from './errors';

const MAX_NESTING_DEPTH = 16;

/** NUL and unpaired surrogates, which PostgreSQL's text and jsonb types refuse. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Validates a request part with its zod schema, after the checks that apply to every field. */
export const compileRequestValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const validateSchema = validatorCompiler(route);
  return (data: unknown) => {
    assertStorable(data);
    return validateSchema(data);
  };
};

export function assertStorable(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER_PATTERN.test(value)) {
    throw createFieldError(
      path.join('.') || 'body',
      'Contains a NUL character or an unpaired surrogate',
    );
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_NESTING_DEPTH) {
    throw createFieldError(path[0] ?? 'body', `Nested deeper than ${MAX_NESTING_DEPTH} levels`);
  }
  for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
}
