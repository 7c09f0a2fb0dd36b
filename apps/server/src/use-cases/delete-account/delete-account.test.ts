import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { expect, test } from 'vitest';

import { registerDevice } from '../../../../../test/support/factories/alerts';
import { grantPpv, setEntitlement } from '../../../../../test/support/factories/billing';
import { createEventWithCard, postResult } from '../../../../../test/support/factories/events';
import { createContest, submitPick } from '../../../../../test/support/factories/picks';
import { buyTickets, createTier } from '../../../../../test/support/factories/tickets';
import { createPlayableVideo } from '../../../../../test/support/factories/videos';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';

const DISPLAY_NAME = 'Quillon Vex';

const server = await setUpTestServer();
const { pool } = server.context;

/** Scans every schema but `dev`, which stands for the outside providers' own databases. */
async function listTablesContaining(text: string) {
  const { rows: tables } = await pool.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname !~ '^(pg_|information_schema|dev$)' order by 1",
  );
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `select from ${name} as record where strpos(lower(record::text), lower($1)) > 0 limit 1`,
      [text],
    );
    if (rowCount) tableNames.push(name.replace('public.', ''));
  }
  return tableNames;
}

async function useEveryFeature(fan: TestUser) {
  const admin = await server.createUser({ staffRole: 'admin' });
  const event = await createEventWithCard(server);
  const video = await createPlayableVideo(server);
  const contest = await createContest(server, { eventId: event.id });

  await server.guest.call(api.requestSignInCode, { body: { email: fan.email } });
  await fan.call(api.updateMe, { body: { displayName: DISPLAY_NAME } });
  await fan.call(api.addFavourites, { body: { fighterIds: [event.bouts[0].redFighterId] } });
  const { pushToken } = await registerDevice(server, {
    client: fan,
    reminderSegmentIds: [event.segments[0].id],
  });
  await fan.call(api.updateAlertPreferences, { body: { results: true } });
  await fan.call(api.updateSpoilerSettings, { body: { isEnabled: true, revealedIds: [event.id] } });
  await setEntitlement(server, fan.id, 'active');
  await grantPpv(server, fan.id, event);
  await fan.call(api.createPlaybackSession, { params: video, body: {} });
  await fan.call(api.savePlaybackProgress, {
    params: { videoId: video.id },
    body: { positionSec: 40 },
  });
  const order = await buyTickets(
    server.payments.gateway,
    fan,
    (await createTier(server.database, { eventId: event.id })).id,
    2,
  );
  await admin.call(adminApi.checkInTicketOrder, { body: order });
  const league = await fan.call(api.createLeague, { body: { name: 'Office league' } });
  const { inviteCode } = await fan.call(api.getLeague, { params: league });
  await admin.call(api.joinLeague, { body: { code: inviteCode } });
  await submitPick(fan, event.bouts[0]);
  for (const bout of event.bouts)
    await postResult(server, bout.id, { winnerId: bout.redFighterId, method: 'ko_tko' });
  await admin.call(adminApi.setEventStatus, { params: event, body: { status: 'completed' } });
  await server.runDueJobs();
  await admin.call(adminApi.closeContest, { params: contest });
  await admin.call(adminApi.setStaffRole, {
    body: { email: fan.email, staffRole: 'ticket_scanner' },
  });
  await fan.call(adminApi.checkInTicketOrder, { body: order });
  await server.runDueJobs();
  return { pushToken, order };
}

test('after an account has used every feature, deleting it leaves no personal data, and keeps purchases and orders', async () => {
  const fan = await server.createUser({ email: 'quillon.vex@example.com' });
  const { pushToken, order } = await useEveryFeature(fan);
  expect(await listTablesContaining(fan.email)).toEqual(['sign_in_challenges', 'users']);
  expect((await listTablesContaining(fan.id)).length).toBeGreaterThanOrEqual(15);

  await fan.call(api.deleteMe);
  await server.runDueJobs();

  for (const personalText of [fan.email, DISPLAY_NAME, pushToken])
    expect.soft(await listTablesContaining(personalText), personalText).toEqual([]);
  expect.soft(await listTablesContaining(fan.id)).toEqual(['audit_entries']);
  await expect(fan.call(api.getMe)).rejects.toMatchObject({ status: 401 });

  const admin = await server.createUser({ staffRole: 'admin' });
  expect((await admin.call(adminApi.listTicketOrders, { query: {} })).items).toMatchObject([
    { code: order.code, status: 'paid', userId: null, email: null },
  ]);
  expect((await admin.call(adminApi.listPurchases, { query: {} })).items).toMatchObject([
    { kind: 'ppv', status: 'granted', userId: null, email: null },
  ]);
});

test('every foreign key to users cascades or is set to null', async () => {
  const { rows } = await pool.query(
    "select conname, confdeltype from pg_constraint where confrelid = 'users'::regclass",
  );

  expect(rows.length).toBeGreaterThan(10);
  expect(rows.filter((row) => !['c', 'n'].includes(row.confdeltype))).toEqual([]);
});
