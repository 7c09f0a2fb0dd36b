import { z } from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
});

export const coreConfigSchema = databaseConfigSchema.extend({
  /** The origin at which fans reach the API, the web app and the console. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** Root of the keys for sign-in codes, device tokens and media tokens. */
  SECRET_KEY: z.string().min(32),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  /** One arena's Wi-Fi puts thousands of fans behind one address. */
  ADDRESS_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(300_000),
  /** The output of `npm run build` that holds `web/` and `console/`. */
  SITES_DIRECTORY: z.string().default('dist/sites'),
  WORKER_CONCURRENCY: z.coerce.number().int().positive().default(8),
  /** Prometheus metrics are served only when this is set. */
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
