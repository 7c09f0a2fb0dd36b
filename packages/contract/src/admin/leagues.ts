import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema } from '../core';
import { leagueNameSchema } from '../picks';
import { adminListQuerySchema, adminRecordSchema, createAdminListSchema } from './resource';

/** It has no invite code, with which staff could join a private league. */
const adminLeagueSchema = adminRecordSchema.extend({
  name: z.string(),
  memberCount: z.int(),
  ownerId: idSchema,
  ownerName: z.string(),
});
export type AdminLeague = z.output<typeof adminLeagueSchema>;

export const listLeagues = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/leagues',
  summary: 'List private leagues; q matches a part of the name or a whole invite code',
  access: 'editor',
  query: adminListQuerySchema.extend({ sort: z.enum(['id', 'name']).default('id') }),
  response: createAdminListSchema(adminLeagueSchema),
});

export const renameLeague = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/leagues/:id/name',
  summary: 'Rename a league',
  access: 'editor',
  params: idParamsSchema,
  body: adminRecordSchema.pick({ rowVersion: true }).extend({ name: leagueNameSchema }),
  response: adminRecordSchema,
});

export const deleteLeague = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/leagues/:id',
  summary: 'Delete a league',
  access: 'editor',
  params: idParamsSchema,
});
