import { pickBy } from 'es-toolkit';
import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names every invalid variable, and no value. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Environment,
): Config {
  const result = schema.safeParse(pickBy(environment, Boolean), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid environment variables:\n${lines.join('\n')}`);
}
