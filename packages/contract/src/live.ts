import { SECOND_MS } from '@combat/domain';
import { z } from 'zod';

import { billingSummarySchema, getMyBilling } from './billing';
import type { CacheTag } from './core';
import { fightEventSchema } from './events';
import { favouritesSchema, getFavourites } from './favourites';
import { getSpoilerSettings, spoilerSettingsSchema } from './spoilers';

export const LIVE_SOCKET_PATH = '/v1/live';

/** Below the 60 s idle timeout of nginx and common load balancers. */
export const LIVE_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** The only message that a client sends, once. Proxies log URLs, so the token is not in the URL. */
export const liveHelloSchema = z.object({
  type: z.literal('hello'),
  token: z.string().max(200).optional(),
});
export type LiveHello = z.output<typeof liveHelloSchema>;

/** The responses that every start of a signed-in app needs. */
export const accountSnapshotSchema = z.object({
  billing: billingSummarySchema,
  favourites: favouritesSchema,
  spoilerSettings: spoilerSettingsSchema,
});
export type AccountSnapshot = z.output<typeof accountSnapshotSchema>;

/** A client that has no snapshot by then requests `ACCOUNT_SNAPSHOT_ENDPOINTS` itself. */
export const ACCOUNT_SNAPSHOT_TIMEOUT_MS = 5 * SECOND_MS;

export const ACCOUNT_SNAPSHOT_ENDPOINTS = [
  { field: 'billing', endpoint: getMyBilling },
  { field: 'favourites', endpoint: getFavourites },
  { field: 'spoilerSettings', endpoint: getSpoilerSettings },
] as const;

/** What the server sends. A client ignores a message of a type that it does not know. */
export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({
    /** The reply to `hello`: every later change is delivered. */
    type: z.literal('ready'),
    /** A client that was disconnected for less than this has missed no public change. */
    msSinceLastChange: z.number(),
    /** Absent for a guest, and when the account changed while the server read it. */
    account: accountSnapshotSchema.optional(),
  }),
  z.object({
    type: z.literal('change'),
    /** `all` after a bulk write, and when the server itself may have missed changes. */
    tags: z.union([
      z.literal('all'),
      z.array(z.custom<CacheTag>((tag) => typeof tag === 'string')),
    ]),
    /** The current `getEvent` response of changed events, which need no refetch. */
    events: z.array(fightEventSchema),
    /** A client delays its refetch by a random part of these, for public and for per-user data. */
    maxJitterMs: z.object({ public: z.number(), user: z.number() }),
  }),
  z.object({ type: z.literal('heartbeat') }),
]);
export type LiveMessage = z.output<typeof liveMessageSchema>;
export type LiveReady = Extract<LiveMessage, { type: 'ready' }>;
export type LiveChange = Extract<LiveMessage, { type: 'change' }>;
