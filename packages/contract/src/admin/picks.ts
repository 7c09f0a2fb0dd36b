import { MAX_CONTEST_PRIZES } from '@combat/domain';
import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../core';
import { adminRecordSchema, defineAdminResource } from './resource';

const seasonDateSchema = z.iso
  .date('Expected a date')
  .refine((date) => date >= '1900' && date < '2200', 'Expected a year from 1900 to 2199');

export const seasonResource = defineAdminResource({
  name: 'seasons',
  access: 'editor',
  input: z
    .object({ name: createTextSchema(60), startsOn: seasonDateSchema, endsOn: seasonDateSchema })
    .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
      path: ['endsOn'],
      error: 'The last day is before the first day',
    }),
  record: adminRecordSchema.extend({ name: z.string(), startsOn: z.string(), endsOn: z.string() }),
  tags: ['seasons'],
});

export const contestResource = defineAdminResource({
  name: 'contests',
  access: 'editor',
  input: z
    .object({
      name: createTextSchema(100),
      eventId: idSchema.nullable().default(null),
      seasonId: idSchema.nullable().default(null),
      /** The first prize comes first. */
      prizeTitles: z
        .array(createTextSchema(150), 'Add a prize')
        .min(1, 'Add a prize')
        .max(MAX_CONTEST_PRIZES),
      terms: createTextSchema(10_000),
    })
    .refine(({ eventId, seasonId }) => (eventId === null) !== (seasonId === null), {
      path: ['eventId'],
      error: 'Choose either an event or a season',
    }),
  record: adminRecordSchema.extend({
    name: z.string(),
    eventId: idSchema.nullable(),
    seasonId: idSchema.nullable(),
    prizeTitles: z.array(z.string()),
    terms: z.string(),
    closedAt: timestampSchema.nullable(),
  }),
  tags: ['prizes'],
});
export type AdminContest = z.output<typeof contestResource.record>;

export const closeContest = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/contests/:id/close',
  summary: 'Close a contest and notify its winners',
  access: 'editor',
  params: idParamsSchema,
});

export const getContestWinners = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/contests/:id/winners',
  summary: "Get a closed contest's winners with their email addresses",
  access: 'admin',
  params: idParamsSchema,
  response: z.object({
    winners: z.array(
      z.object({
        position: z.int(),
        title: z.string(),
        /** Null when the winner has deleted the account. */
        email: z.string().nullable(),
        displayName: z.string(),
        points: z.int(),
        methodCount: z.int(),
        lastPickedAt: timestampSchema,
      }),
    ),
  }),
});
