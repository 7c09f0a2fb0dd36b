import { DAY_MS, MAX_REVEALED_ID_COUNT, type SpoilerSettings } from '@combat/domain';
import { z } from 'zod';

import { defineEndpoint, idSchema } from './core';
import { boutResultSchema, eventSummarySchema } from './events';
import { fighterProfileSchema } from './fighters';

/** A spoiler index also covers the responses that are up to this much newer than it. */
export const SPOILER_INDEX_LIFETIME_MS = DAY_MS;

export const MAX_MODE_CHANGE_AGE_MS = 365 * DAY_MS;

export const spoilerSettingsSchema = z.object({
  isEnabled: z.boolean(),
  revealedIds: z.array(idSchema).max(MAX_REVEALED_ID_COUNT),
}) satisfies z.ZodType<SpoilerSettings>;

const spoilerSettingsUpdateSchema = spoilerSettingsSchema
  .extend({
    /**
     * How long ago the fan set `isEnabled`; the account ignores it if it has a later change. An age
     * does not depend on the offset of the device's clock.
     */
    modeChangeAgeMs: z.int().min(0).max(MAX_MODE_CHANGE_AGE_MS),
  })
  .partial();
export type SpoilerSettingsUpdate = z.output<typeof spoilerSettingsUpdateSchema>;

const spoilerEventSchema = eventSummarySchema
  .pick({ id: true, name: true, startsAt: true, hasStartTime: true })
  .extend({
    /** True also before `startsAt`, when staff start the event early. */
    hasStarted: z.boolean(),
    /** The bouts that have a result or can still get one. */
    bouts: z.array(z.object({ id: idSchema, segmentId: idSchema.nullable() })),
  });
export type SpoilerEvent = z.output<typeof spoilerEventSchema>;

const spoilerFighterSchema = fighterProfileSchema
  .pick({ id: true, wins: true, losses: true, draws: true, noContests: true, winsByMethod: true })
  .extend({
    /** The fighter's MMA bouts in `events`. The record includes their results. */
    bouts: z.array(
      boutResultSchema
        .pick({ winnerId: true, method: true })
        .extend({ boutId: idSchema, eventId: idSchema }),
    ),
  });

const spoilerIndexSchema = z.object({
  /** Recent and imminent events, latest first. */
  events: z.array(spoilerEventSchema),
  fighters: z.array(spoilerFighterSchema),
  /** Each division's lists, latest first, back to the last one that precedes all of `events`. */
  divisions: z.array(
    z.object({
      weightClass: z.string(),
      lists: z.array(
        z.object({
          publishedOn: z.iso.date(),
          entries: z.array(
            z.object({ fighterId: idSchema, rank: z.int(), isInterim: z.boolean() }),
          ),
        }),
      ),
    }),
  ),
  /** The seasons whose leaderboards can include points from `events`. */
  seasonIds: z.array(idSchema),
});
export type SpoilerIndex = z.output<typeof spoilerIndexSchema>;

export const getSpoilerIndex = defineEndpoint({
  method: 'GET',
  path: '/v1/spoiler-index',
  summary: 'Get the recent events, with the records and ranks that spoiler mode needs to mask them',
  access: 'public',
  response: spoilerIndexSchema,
  tags: ['divisions', 'events', 'fighters', 'rankings', 'seasons'],
});

export const getSpoilerSettings = defineEndpoint({
  method: 'GET',
  path: '/v1/me/spoiler-settings',
  summary: 'Get the account’s spoiler mode and its revealed events and bouts',
  access: 'user',
  response: spoilerSettingsSchema,
  tags: ['my-spoilers'],
});

export const updateSpoilerSettings = defineEndpoint({
  method: 'PATCH',
  path: '/v1/me/spoiler-settings',
  summary: 'Turn spoiler mode on or off, and add revealed events and bouts',
  access: 'user',
  body: spoilerSettingsUpdateSchema,
  response: spoilerSettingsSchema,
  tags: ['my-spoilers'],
});
