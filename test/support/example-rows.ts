import { randomUUID } from 'node:crypto';

import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { pick } from 'es-toolkit';

import { type ExampleRequest, REQUEST_PARTS } from './example-requests';
import { createEventWithCard } from './factories/events';
import { createTier, reserveTickets } from './factories/tickets';
import type { TestServer, TestUser } from './test-server';

type RowFactory = (server: TestServer, user: TestUser) => Promise<ExampleRequest>;

/** By a pattern for the method and path; the first match applies. */
const ROW_FACTORIES: [RegExp, RowFactory][] = [
  [/^POST \/v1\/auth\/sessions$/, createChallenge],
  [/leagues\/:id/, createOwnLeague],
  [/league-invites|^POST \/v1\/me\/leagues$/, createLeagueInvite],
  [/ticket-orders\/:id/, createOrder],
  [/ticket-tiers\/:id/, createUnsoldTier],
  [/^DELETE .*\/result$/, createResult],
  [/broadcasts\/:id/, createBroadcast],
  [/uploads\/:id/, createUpload],
  [/imports\/:id/, createImport],
  [/articles\/:id\/publication/, createArticle],
  [/fighters\/:id\/merges/, createDuplicateFighters],
  [/^POST \/v1\/admin\/site-pages$/, deleteSitePage],
];

/**
 * Prepares the rows that the demo data lacks or that `user` must own, and changes the fields of
 * `example` to address them.
 */
export async function prepareExampleRows(
  server: TestServer,
  user: TestUser,
  routeName: string,
  example: ExampleRequest,
): Promise<void> {
  const createRows = ROW_FACTORIES.find(([pattern]) => pattern.test(routeName))?.[1];
  const values = (await createRows?.(server, user)) ?? {};
  for (const part of REQUEST_PARTS) {
    const fields = example[part] ?? {};
    Object.assign(fields, pick(values[part] ?? {}, Object.keys(fields)));
  }
}

async function createChallenge(server: TestServer, { email }: TestUser) {
  const { challengeId } = await server.guest.call(api.requestSignInCode, { body: { email } });
  return { body: { challengeId, code: /\d{6}/.exec(server.email.listEmails(email)[0].text)?.[0] } };
}

async function createLeague(owner: TestUser) {
  const params = await owner.call(api.createLeague, { body: { name: 'Gym league' } });
  return owner.call(api.getLeague, { params, query: {} });
}

async function createOwnLeague(server: TestServer, user: TestUser) {
  const { id, inviteCode } = await createLeague(user);
  const member = await server.createUser({ displayName: 'Member' });
  await member.call(api.joinLeague, { body: { code: inviteCode } });
  const { members } = await user.call(api.getLeague, { params: { id }, query: {} });
  return { params: { id, memberId: members.find(({ isOwner }) => !isOwner)?.id } };
}

async function createLeagueInvite(server: TestServer) {
  const { inviteCode: code } = await createLeague(
    await server.createUser({ displayName: 'Owner' }),
  );
  return { params: { code }, body: { code } };
}

async function createOrder({ database }: TestServer, user: TestUser) {
  return { params: await reserveTickets(user, (await createTier(database)).id, 1) };
}

async function createUnsoldTier({ database }: TestServer) {
  const { id, eventId } = await createTier(database);
  return { params: { id }, body: { eventId } };
}

async function createResult(server: TestServer, user: TestUser) {
  const [{ id, redFighterId: winnerId }] = (await createEventWithCard(server)).bouts;
  const { result } = await user.call(adminApi.postBoutResult, {
    params: { id },
    body: { winnerId },
  });
  return { params: { id }, body: { expectedResult: result } };
}

async function createBroadcast(_server: TestServer, user: TestUser) {
  return { params: await user.call(adminApi.createBroadcast, { body: { name: 'Open workout' } }) };
}

async function createUpload(_server: TestServer, user: TestUser) {
  const body = {
    fileName: `${randomUUID()}.mp4`,
    sizeBytes: 1,
    modifiedAt: new Date().toISOString(),
  };
  return { params: await user.call(adminApi.createUpload, { body }) };
}

async function createImport({ database }: TestServer) {
  const params = await database
    .insertInto('imports')
    .values({
      kind: 'fighters',
      fileName: 'fighters.csv',
      content: Buffer.from('name\nAna Lima'),
      options: {},
      status: 'previewed',
      createdAt: new Date(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { params };
}

async function createArticle({ database }: TestServer) {
  const params = await database
    .insertInto('articles')
    .values({ title: 'Weigh-in report', body: 'Everyone made weight.' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { params };
}

async function createDuplicateFighters({ database }: TestServer) {
  const values = { name: 'Ana Lima', searchText: 'ana lima' };
  const [survivor, duplicate] = await database
    .insertInto('fighters')
    .values([values, values])
    .returning('id')
    .execute();
  return { params: survivor, body: { duplicateId: duplicate.id } };
}

/** The demo data has a page for each slug. */
async function deleteSitePage({ database }: TestServer) {
  await database.deleteFrom('sitePages').where('slug', '=', 'support').execute();
  return { body: { slug: 'support' } };
}
