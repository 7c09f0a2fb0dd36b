import { EVENT_STATUSES, isWinningMethod, RESULT_METHODS } from '@combat/domain';
import { z } from 'zod';

import { createTextSchema, defineEndpoint, idParamsSchema, idSchema } from '../../core';
import { boutSchema } from '../../events';
import { MAX_ROUND_COUNT } from './event-editor';

const stepOptions = { access: 'editor', params: idParamsSchema } as const;

export const setEventStatus = defineEndpoint({
  ...stepOptions,
  method: 'PUT',
  path: '/v1/admin/events/:id/status',
  summary: 'Start, finish, cancel or restore an event',
  body: z.object({ status: z.enum(EVENT_STATUSES) }),
});

export const startSegment = defineEndpoint({
  ...stepOptions,
  method: 'PUT',
  path: '/v1/admin/segments/:id/start',
  summary: 'Start a segment',
});

export const undoSegmentStart = defineEndpoint({
  ...stepOptions,
  method: 'DELETE',
  path: '/v1/admin/segments/:id/start',
  summary: 'Undo the start of a segment',
});

export const startBout = defineEndpoint({
  ...stepOptions,
  method: 'PUT',
  path: '/v1/admin/bouts/:id/start',
  summary: 'Start a bout',
});

export const undoBoutStart = defineEndpoint({
  ...stepOptions,
  method: 'DELETE',
  path: '/v1/admin/bouts/:id/start',
  summary: 'Undo the start of a bout',
});

const resultFieldsSchema = z.object({
  winnerId: idSchema.nullable().default(null),
  method: z.enum(RESULT_METHODS).nullable().default(null),
  methodDetail: createTextSchema(100).nullable().default(null),
  round: z.int().min(1).max(MAX_ROUND_COUNT).nullable().default(null),
  time: z
    .string()
    .regex(/^\d{1,2}:[0-5]\d$/, 'Expected minutes and seconds, such as 3:41')
    .nullable()
    .default(null),
});
export type BoutResultInput = z.output<typeof resultFieldsSchema>;

const resultPreconditionSchema = z.object({
  /** The result that the caller read, or null for none. When absent, any saved result is replaced. */
  expectedResult: resultFieldsSchema.nullish(),
});
export type ResultPrecondition = z.output<typeof resultPreconditionSchema>;

const boutResultInputSchema = resultFieldsSchema
  .extend(resultPreconditionSchema.shape)
  .refine(({ winnerId, method }) => (winnerId !== null) === (!method || isWinningMethod(method)), {
    path: ['winnerId'],
    error: 'A draw or no contest has no winner, and every other result has one',
  });

export const postBoutResult = defineEndpoint({
  ...stepOptions,
  method: 'PUT',
  path: '/v1/admin/bouts/:id/result',
  summary: 'Post or correct the result of a bout',
  body: boutResultInputSchema,
  response: boutSchema,
});

export const removeBoutResult = defineEndpoint({
  ...stepOptions,
  method: 'DELETE',
  path: '/v1/admin/bouts/:id/result',
  summary: 'Remove the result of a bout',
  body: resultPreconditionSchema.nullish(),
});
