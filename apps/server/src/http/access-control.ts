import { type AccessLevel, ApiError } from '@combat/contract';
import { BACKGROUND_REQUEST_HEADER } from '@combat/contract/admin';
import {
  addMs,
  hasPassed,
  hasStaffAccess,
  HOUR_MS,
  MINUTE_MS,
  type StaffAccessLevel,
  type StaffRole,
} from '@combat/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createRateLimit } from './rate-limit';

export const STAFF_IDLE_TIMEOUT_MS = HOUR_MS;
export const FAN_REQUESTS_PER_MINUTE = 600;
const STAFF_REQUESTS_PER_MINUTE = 6000;

/** `signature`: the handler itself verifies a webhook signature, a stream key or a media token. */
export type RouteAccessLevel = AccessLevel | 'signature';

/** Options of a route that is open to all and is not part of the documented API. */
export const UNLISTED_PUBLIC_ROUTE = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

export interface Session {
  id: string;
  userId: string;
  staffRole: StaffRole | null;
  staffActiveAt: Date;
}

export interface SessionReader {
  findSession(token: string): Promise<Session | undefined>;
  recordStaffActivity(sessionId: string): Promise<void>;
}

export interface RouteDescription {
  method: string;
  path: string;
  access: RouteAccessLevel;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccessLevel;
  }
  interface FastifyRequest {
    session: Session | undefined;
  }
}

export function isStaffAccessLevel(access: RouteAccessLevel): access is StaffAccessLevel {
  return !['public', 'optional', 'user', 'signature'].includes(access);
}

/**
 * Enforces each route's `config.access` before its body is read, and refuses to register a route
 * without one. The returned array lists the registered routes.
 */
export function enforceAccessLevels(
  app: FastifyInstance,
  sessions: SessionReader,
): readonly RouteDescription[] {
  const limitFanRequests = createRateLimit(FAN_REQUESTS_PER_MINUTE);
  const limitStaffRequests = createRateLimit(STAFF_REQUESTS_PER_MINUTE);
  const routes: RouteDescription[] = [];

  async function authorizeRequest(request: FastifyRequest, access: AccessLevel): Promise<void> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined && access === 'optional') return;
    const session = token === undefined ? undefined : await sessions.findSession(token);
    if (!session) throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
    await (session.staffRole ? limitStaffRequests : limitFanRequests)(session.userId);
    if (isStaffAccessLevel(access)) await authorizeStaff(request, session, access);
    request.session = session;
  }

  async function authorizeStaff(
    request: FastifyRequest,
    session: Session,
    access: StaffAccessLevel,
  ): Promise<void> {
    if (!hasStaffAccess(session.staffRole, access)) {
      throw new ApiError(403, 'forbidden', 'Your account does not have the staff role for this.');
    }
    if (hasPassed(addMs(session.staffActiveAt, STAFF_IDLE_TIMEOUT_MS), Date.now())) {
      throw new ApiError(
        401,
        'staff_session_idle',
        'You were inactive for too long. Sign in again.',
      );
    }
    if (BACKGROUND_REQUEST_HEADER in request.headers) return;
    if (hasPassed(addMs(session.staffActiveAt, MINUTE_MS), Date.now())) {
      await sessions.recordStaffActivity(session.id);
    }
  }

  app.decorateRequest('session');
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access === undefined)
      throw new Error(`Route ${String(route.method)} ${route.url} has no config.access`);
    routes.push(...[route.method].flat().map((method) => ({ method, path: route.url, access })));
    if (access === 'public' || access === 'signature') return;
    route.onRequest = [
      (request: FastifyRequest) => authorizeRequest(request, access),
      ...[route.onRequest ?? []].flat(),
    ];
  });
  return routes;
}
