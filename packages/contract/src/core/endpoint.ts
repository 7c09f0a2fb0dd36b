import type { StaffAccessLevel } from '@combat/domain';
import type { z } from 'zod';

import type { CacheTag } from './cache-tags';

/**
 * `public` ignores the session, `optional` uses it when present, and `user` requires it.
 * The other levels require a staff role.
 */
export type AccessLevel = 'public' | 'optional' | 'user' | StaffAccessLevel;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` placeholders for the fields of `params`. */
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodType;
  query?: z.ZodType;
  /** Must be a loose object with lower-case keys. */
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Without a response schema the status is 204. */
  response?: z.ZodType;
  /**
   * For GET, the data that the response contains; otherwise the data that the app refetches after
   * the call. `{name}` stands for a field of `params`.
   */
  tags?: readonly CacheTag[];
  /** Server cache lifetime of a public GET, for a response that changes without a write. */
  ttlMs?: number;
}

type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a client passes to call the endpoint. */
export type EndpointInput<E extends Endpoint> = {
  -readonly [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** The validated request that a handler receives. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function resolveTags(endpoint: Endpoint, params: unknown): CacheTag[] {
  const values = params as Record<string, string>;
  return (endpoint.tags ?? []).map(
    (tag) => tag.replace(/\{(\w+)\}/, (_, name: string) => String(values[name])) as CacheTag,
  );
}
