import { randomInt } from 'node:crypto';

import { ApiError, type LeagueSummary } from '@combat/contract';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  MAX_LEAGUE_MEMBERS,
  MAX_LEAGUES_PER_USER,
} from '@combat/domain';

import { publishUserChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { getInvitedLeague, getJoinedLeague, listUserLeagues } from './queries';

export async function createLeague(
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<LeagueSummary> {
  await lockRow(transaction, 'users', userId);
  const league = await transaction
    .insertInto('leagues')
    .values({ name, inviteCode: generateInviteCode() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return addMember(transaction, userId, league.id);
}

export async function joinLeague(
  transaction: Transaction,
  userId: string,
  inviteCode: string,
): Promise<LeagueSummary> {
  await lockRow(transaction, 'users', userId);
  await transaction
    .selectFrom('leagues')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .forNoKeyUpdate()
    .execute();
  const league = await getInvitedLeague(transaction, userId, inviteCode);
  if (league.isMember) return league;
  if (league.memberCount >= MAX_LEAGUE_MEMBERS)
    throw new ApiError(
      409,
      'league_full',
      `This league is full: it has ${MAX_LEAGUE_MEMBERS} members.`,
    );
  return addMember(transaction, userId, league.id);
}

/** The last member's departure deletes the league. */
export async function leaveLeague(
  transaction: Transaction,
  userId: string,
  leagueId: string,
): Promise<void> {
  await lockRow(transaction, 'leagues', leagueId);
  const { numDeletedRows } = await transaction
    .deleteFrom('leagueMembers')
    .where('leagueId', '=', leagueId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  const memberIds = await listMemberUserIds(transaction, leagueId);
  if (memberIds.length === 0)
    await transaction.deleteFrom('leagues').where('id', '=', leagueId).execute();
  await notifyUsers(transaction, [userId, ...memberIds]);
}

/** Call it before deleting the user, so that no league is left without members. */
export async function leaveAllLeagues(transaction: Transaction, userId: string): Promise<void> {
  await lockRow(transaction, 'users', userId);
  const leagues = await listUserLeagues(transaction, userId);
  // Locking in id order prevents a deadlock between two members who leave at once.
  for (const leagueId of leagues.map((league) => league.id).sort()) {
    await leaveLeague(transaction, userId, leagueId);
  }
}

/** Also replaces the invite code, with which the removed member could rejoin. */
export async function removeMember(
  transaction: Transaction,
  ownerId: string,
  leagueId: string,
  memberId: string,
): Promise<void> {
  await lockRow(transaction, 'leagues', leagueId);
  const league = await getJoinedLeague(transaction, ownerId, leagueId);
  if (!league.isOwner)
    throw new ApiError(403, 'forbidden', 'Only the owner of the league can remove a member.');
  await notifyMembers(transaction, leagueId);
  await transaction
    .deleteFrom('leagueMembers')
    .where('id', '=', memberId)
    .where('leagueId', '=', leagueId)
    .where('userId', '<>', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('member'));
  await transaction
    .updateTable('leagues')
    .set({ inviteCode: generateInviteCode() })
    .where('id', '=', leagueId)
    .execute();
}

async function addMember(
  transaction: Transaction,
  userId: string,
  leagueId: string,
): Promise<LeagueSummary> {
  if ((await listUserLeagues(transaction, userId)).length >= MAX_LEAGUES_PER_USER)
    throw new ApiError(
      409,
      'league_limit',
      `You can be in ${MAX_LEAGUES_PER_USER} leagues at most. Leave one first.`,
    );
  await transaction.insertInto('leagueMembers').values({ leagueId, userId }).execute();
  await notifyMembers(transaction, leagueId);
  return getJoinedLeague(transaction, userId, leagueId);
}

/** Makes the limits hold under concurrent requests. Lock a user before a league. */
async function lockRow(
  transaction: Transaction,
  table: 'users' | 'leagues',
  id: string,
): Promise<void> {
  await transaction.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

async function listMemberUserIds(transaction: Transaction, leagueId: string): Promise<string[]> {
  const members = await transaction
    .selectFrom('leagueMembers')
    .select('userId')
    .where('leagueId', '=', leagueId)
    .execute();
  return members.map((member) => member.userId);
}

export async function notifyMembers(transaction: Transaction, leagueId: string): Promise<void> {
  await notifyUsers(transaction, await listMemberUserIds(transaction, leagueId));
}

async function notifyUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  for (const userId of userIds) await publishUserChange(transaction, userId, ['my-leagues']);
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
