import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@combat/domain';
import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema } from '../core';

export const leagueNameSchema = z
  .string()
  .trim()
  .min(2, 'Use at least 2 characters.')
  .max(40, 'Use 40 characters or fewer.')
  .regex(/^\P{Cc}*$/u, 'Keep the name on one line.');

const inviteSchema = z.object({
  code: z
    .string()
    .max(300)
    .overwrite(normalizeInviteCode)
    .regex(
      new RegExp(`^[0-9A-Z]{${INVITE_CODE_LENGTH}}$`),
      `Enter the ${INVITE_CODE_LENGTH}-character code from your invite.`,
    ),
});

const leagueSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  memberCount: z.int(),
  isOwner: z.boolean(),
});
export type LeagueSummary = z.output<typeof leagueSummarySchema>;

const leagueMemberSchema = z.object({
  /** Identifies the membership, not the user. */
  id: idSchema,
  displayName: z.string(),
  points: z.int(),
  rank: z.int(),
  isOwner: z.boolean(),
  isMe: z.boolean(),
});
export type LeagueMember = z.output<typeof leagueMemberSchema>;

const leagueSchema = leagueSummarySchema.extend({
  inviteCode: z.string(),
  members: z.array(leagueMemberSchema),
});
export type League = z.output<typeof leagueSchema>;

export const getMyLeagues = defineEndpoint({
  method: 'GET',
  path: '/v1/me/leagues',
  summary: "Get the user's leagues",
  access: 'user',
  response: z.object({ leagues: z.array(leagueSummarySchema) }),
  tags: ['my-leagues'],
});

export const getLeague = defineEndpoint({
  method: 'GET',
  path: '/v1/me/leagues/:id',
  summary: "Get a league with its members' points in an event, a season or, by default, all events",
  access: 'user',
  params: idParamsSchema,
  query: z.object({ leaderboardId: idSchema.optional() }),
  response: leagueSchema,
  tags: ['my-leagues', 'leaderboards'],
});

export const createLeague = defineEndpoint({
  method: 'POST',
  path: '/v1/leagues',
  summary: 'Create a private league',
  access: 'user',
  body: z.object({ name: leagueNameSchema }),
  response: leagueSummarySchema,
  tags: ['my-leagues'],
});

export const getLeagueInvite = defineEndpoint({
  method: 'GET',
  path: '/v1/me/league-invites/:code',
  summary: 'Get the league that an invite code admits to',
  access: 'user',
  params: inviteSchema,
  response: leagueSummarySchema.extend({ isMember: z.boolean() }),
  tags: ['my-leagues'],
});

export const joinLeague = defineEndpoint({
  method: 'POST',
  path: '/v1/me/leagues',
  summary: 'Join a league with its invite code',
  access: 'user',
  body: inviteSchema,
  response: leagueSummarySchema,
  tags: ['my-leagues'],
});

export const leaveLeague = defineEndpoint({
  method: 'DELETE',
  path: '/v1/me/leagues/:id',
  summary: 'Leave a league; ownership passes to the longest-standing member',
  access: 'user',
  params: idParamsSchema,
  tags: ['my-leagues'],
});

export const removeLeagueMember = defineEndpoint({
  method: 'DELETE',
  path: '/v1/leagues/:id/members/:memberId',
  summary: 'As the owner, remove a member and replace the invite code',
  access: 'user',
  params: idParamsSchema.extend({ memberId: idSchema }),
  tags: ['my-leagues'],
});
