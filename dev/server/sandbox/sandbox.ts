import type { Html } from '@combat/server/http/html';
import type { ServerContext } from '@combat/server/server-context';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type pg from 'pg';

/** A scope under /dev. Its routes set `config.access`, take zod schemas, and accept JSON and HTML forms. */
export type DevScope = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface SandboxOptions {
  /** Connected to a migrated database that has the `dev` schema. */
  pool: pg.Pool;
  /** The server's loopback origin, for webhooks. Available once the server listens. */
  getServerUrl: () => string;
}

/** A stand-in for something outside the product, with its routes and its part of the /dev page. */
export interface Sandbox {
  title: string;
  registerRoutes(scope: DevScope, context: ServerContext): void;
  /** After a form in the panel is posted, the browser returns to /dev. */
  renderPanel(context: ServerContext): Html | Promise<Html>;
  close?(): void | Promise<void>;
}
