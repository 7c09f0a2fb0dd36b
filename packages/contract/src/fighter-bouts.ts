import { BOUT_STATUSES, DISCIPLINES, VIDEO_ACCESS_LEVELS } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from './core';
import { boutResultSchema } from './events';

/** A bout as one of its fighters' profiles shows it. */
const fighterBoutSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  eventName: z.string(),
  /** 12:00 UTC on the event's date when `hasStartTime` is false. */
  startsAt: timestampSchema,
  hasStartTime: z.boolean(),
  discipline: createOpenEnum(DISCIPLINES),
  weightClass: z.string().nullable(),
  isTitleBout: z.boolean(),
  status: createOpenEnum(BOUT_STATUSES),
  redFighterId: idSchema,
  blueFighterId: idSchema.nullable(),
  opponent: z
    .object({ id: idSchema, name: z.string(), photoUrl: z.string().nullable() })
    .nullable(),
  result: boutResultSchema.nullable(),
  video: z
    .object({
      id: idSchema,
      eventId: idSchema.nullable(),
      access: createOpenEnum(VIDEO_ACCESS_LEVELS),
      isIncludedInPpv: z.boolean(),
    })
    .nullable(),
});
export type FighterBout = z.output<typeof fighterBoutSchema>;

export const listFighterBouts = defineEndpoint({
  method: 'GET',
  path: '/v1/fighters/:id/bouts',
  summary: 'List a fighter’s booked and completed bouts, latest first',
  access: 'public',
  params: idParamsSchema,
  query: pageQuerySchema.extend({
    /** Keeps only the completed bouts of events that start before this time. */
    before: timestampInputSchema.optional(),
  }),
  response: createPageSchema(fighterBoutSchema),
  tags: ['events', 'fighters', 'videos'],
});
