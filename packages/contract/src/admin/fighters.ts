import { CHAMPION_RANK, LOWEST_RANK } from '@combat/domain';
import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  imageUrlSchema,
} from '../core';
import {
  adminListQuerySchema,
  adminRecordSchema,
  createAdminListSchema,
  defineAdminResource,
} from './resource';

const calendarDateSchema = z.iso.date().refine((date) => date >= '1900', 'Expected 1900 or later');
const boutCountSchema = z
  .int()
  .min(0)
  .max(999)
  .nullish()
  .transform((count) => count ?? 0);
const bodyLengthSchema = z.int().min(100).max(260).nullable().default(null);

export const divisionResource = defineAdminResource({
  name: 'divisions',
  access: 'editor',
  input: z.object({
    name: createTextSchema(60),
    sortOrder: z.int32(),
    isPoundForPound: z.boolean().default(false),
  }),
  record: adminRecordSchema.extend({
    name: z.string(),
    sortOrder: z.int(),
    isPoundForPound: z.boolean(),
  }),
  filters: z.object({ isPoundForPound: z.stringbool().optional() }),
  tags: ['divisions', 'fighters', 'rankings'],
});

export const fighterResource = defineAdminResource({
  name: 'fighters',
  access: 'editor',
  input: z
    .object({
      name: createTextSchema(100),
      nickname: createTextSchema(100).nullable().default(null),
      aliases: z.array(createTextSchema(100)).max(50).default([]),
      weightClass: createTextSchema(60).nullable().default(null),
      heightCm: bodyLengthSchema,
      reachCm: bodyLengthSchema,
      stance: createTextSchema(40).nullable().default(null),
      photoUrl: imageUrlSchema.nullable().default(null),
      baseWins: boutCountSchema,
      baseLosses: boutCountSchema,
      baseDraws: boutCountSchema,
      baseNoContests: boutCountSchema,
      baseKoWins: boutCountSchema,
      baseSubmissionWins: boutCountSchema,
      baseDecisionWins: boutCountSchema,
      recordAsOf: calendarDateSchema.nullable().default(null),
    })
    .refine(
      (fighter) =>
        fighter.baseKoWins + fighter.baseSubmissionWins + fighter.baseDecisionWins <=
        fighter.baseWins,
      { path: ['baseWins'], error: 'The wins by method add up to more than this' },
    ),
  record: adminRecordSchema.extend({
    externalId: z.string().nullable(),
    name: z.string(),
    nickname: z.string().nullable(),
    aliases: z.array(z.string()),
    weightClass: z.string().nullable(),
    heightCm: z.int().nullable(),
    reachCm: z.int().nullable(),
    stance: z.string().nullable(),
    photoUrl: z.string().nullable(),
    baseWins: z.int(),
    baseLosses: z.int(),
    baseDraws: z.int(),
    baseNoContests: z.int(),
    baseKoWins: z.int(),
    baseSubmissionWins: z.int(),
    baseDecisionWins: z.int(),
    recordAsOf: z.string().nullable(),
  }),
  filters: z.object({ weightClass: createTextSchema(60).optional() }),
  tags: ['fighters'],
});
export type AdminFighter = z.output<typeof fighterResource.record>;

const rankingEntryInputSchema = z
  .object({
    fighterId: idSchema,
    rank: z.int().min(CHAMPION_RANK).max(LOWEST_RANK),
    isInterim: z.boolean().default(false),
  })
  .refine(({ rank, isInterim }) => rank === CHAMPION_RANK || !isInterim, {
    path: ['isInterim'],
    error: 'Only a champion can be interim',
  });

const rankingListInputSchema = z.object({
  divisionId: idSchema,
  publishedOn: calendarDateSchema,
  entries: z
    .array(rankingEntryInputSchema)
    .max(40)
    .superRefine((entries, context) => {
      for (const [index, { fighterId }] of entries.entries()) {
        if (entries.findIndex((entry) => entry.fighterId === fighterId) < index) {
          const message = 'This fighter is already on the list';
          context.addIssue({ code: 'custom', path: [index, 'fighterId'], message });
        }
      }
    }),
});
export type RankingListInput = z.output<typeof rankingListInputSchema>;

const rankingListRowSchema = adminRecordSchema.extend({
  divisionId: idSchema,
  weightClass: z.string(),
  publishedOn: z.string(),
  /** True for the lists that the app shows. */
  isCurrent: z.boolean(),
});

const rankingListRecordSchema = rankingListRowSchema.extend({
  entries: z.array(z.object({ fighterId: idSchema, rank: z.int(), isInterim: z.boolean() })),
});
export type AdminRankingList = z.output<typeof rankingListRecordSchema>;

export const listRankingLists = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/ranking-lists',
  summary: 'List ranking lists',
  access: 'editor',
  query: adminListQuerySchema.extend({ sort: rankingListRowSchema.keyof().default('id') }),
  response: createAdminListSchema(rankingListRecordSchema),
});

export const getRankingList = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/ranking-lists/:id',
  summary: 'Get a ranking list',
  access: 'editor',
  params: idParamsSchema,
  response: rankingListRecordSchema,
});

export const createRankingList = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/ranking-lists',
  summary: 'Publish a ranking list',
  access: 'editor',
  body: rankingListInputSchema,
  response: rankingListRecordSchema,
});

export const updateRankingList = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/ranking-lists/:id',
  summary: 'Correct a ranking list',
  access: 'editor',
  params: idParamsSchema,
  body: rankingListInputSchema.extend({ rowVersion: adminRecordSchema.shape.rowVersion }),
  response: rankingListRecordSchema,
});

export const deleteRankingList = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/ranking-lists/:id',
  summary: 'Delete a ranking list',
  access: 'editor',
  params: idParamsSchema,
});
