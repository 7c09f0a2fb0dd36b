/** One cluster runs under mixed load through every test, in order. The last two audit the result. */
import * as api from '@combat/contract';
import { postBoutResult, publishArticle } from '@combat/contract/admin';
import { MINUTE_MS, SECOND_MS } from '@combat/domain';
import { difference } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { runConcurrently } from '../support/concurrency';
import { insertGuestDevices } from '../support/factories/alerts';
import { createArticle } from '../support/factories/content';
import { createEventWithCard } from '../support/factories/events';
import {
  createSignedInFans,
  createSignedInUser,
  type SignedInUser,
} from '../support/factories/sessions';
import { createTier, getAvailableCount, reserveTickets } from '../support/factories/tickets';
import { createPlayableVideo } from '../support/factories/videos';
import { startCluster } from '../support/faults/cluster';
import { addSubscription, postBillingWebhook, startMixedLoad } from '../support/faults/mixed-load';
import { fetchStatus, startPlayback } from '../support/hls-client';
import { expectSeatsAndChargesToBalance, expireReservations } from '../support/ticket-orders';

const POLL_OPTIONS = { timeout: MINUTE_MS, interval: 200 };
const OUTAGE_MS = 30 * SECOND_MS;
const DEVICE_COUNT = 50;

/** At 6 s for each Stripe timeout, these cancellations would occupy all 16 job slots for 75 s. */
const ABANDONED_ORDER_COUNT = 200;

const cluster = await startCluster();
afterAll(() => cluster.close());
const { database, databaseProxy, createClient } = cluster;
const event = await createEventWithCard(cluster);
const video = await createPlayableVideo(cluster);
const [mainBout, , openingBout] = event.bouts;

const load = startMixedLoad(cluster, { eventId: event.id, videoId: video.id, bout: mainBout });
afterAll(() => load.stop());

async function expectCountsToGrow(counts: Record<string, number>, names = Object.keys(counts)) {
  const initialCounts = { ...counts };
  await expect
    .poll(() => names.filter((name) => counts[name] === initialCounts[name]), POLL_OPTIONS)
    .toEqual([]);
}

async function listJobs(condition: RawBuilder<unknown>) {
  const { rows } = await sql<{ id: number; lockedBy: string | null }>`
    select id, task_identifier, locked_by, last_error from graphile_worker.jobs where ${condition}
  `.execute(database);
  return rows;
}

async function createAbandonedOrders() {
  const tier = await createTier(database, { capacity: ABANDONED_ORDER_COUNT });
  const fans = await createSignedInFans(database, ABANDONED_ORDER_COUNT);
  await runConcurrently(fans.length, 8, async (index) => {
    const client = createClient(fans[index].token);
    const { id } = await reserveTickets(client, tier.id, 1);
    await client.call(api.startTicketPayment, { params: { id } });
  });
  return tier;
}

async function listEntitlements(fans: SignedInUser[]) {
  const entitlements = new Set<string>();
  await runConcurrently(fans.length, 8, async (index) => {
    entitlements.add((await createClient(fans[index].token).call(api.getMe)).entitlement);
  });
  return [...entitlements];
}

test('every journey succeeds without a fault', async () => {
  await expectCountsToGrow(load.successCounts).finally(() =>
    expect(load.unexpectedErrors).toEqual([]),
  );
});

test('unresponsive providers delay neither scoring, alerts nor the release of expired seats', async () => {
  const editor = createClient((await createSignedInUser(database, { staffRole: 'editor' })).token);
  const player = createClient((await createSignedInUser(database)).token);
  const params = { id: openingBout.id };
  const body = { winnerId: openingBout.redFighterId, method: 'ko_tko' } as const;
  await player.call(api.savePick, { params, body });
  await insertGuestDevices(database, 'news', DEVICE_COUNT);
  const article = await createArticle(cluster, { publishedAt: null });
  const tier = await createAbandonedOrders();

  cluster.setProviderFault('timeout');
  cluster.push.setFault('timeout', 1);
  await expireReservations(database, { tierId: tier.id, overdueMs: MINUTE_MS });
  expect(await getAvailableCount(database, tier.id)).toBe(tier.capacity);
  await editor.call(postBoutResult, { params, body: { ...body, round: 1, time: '1:00' } });
  await editor.call(publishArticle, {
    params: { id: article.id },
    body: { rowVersion: article.rowVersion, isAlertRequested: true },
  });

  await expect
    .poll(() => player.call(api.getMyStanding, { params: { id: event.id } }), POLL_OPTIONS)
    .toMatchObject({ rank: 1 });
  await expect.poll(() => cluster.push.acceptedMessages, POLL_OPTIONS).toHaveLength(DEVICE_COUNT);
  const unstartedJobs = await listJobs(
    sql`task_identifier = 'cancelTicketOrder' and attempts = 0 and run_at <= ${new Date()}`,
  );
  expect(unstartedJobs).not.toEqual([]);
});

test('a killed worker’s jobs finish within 60 s, while an API process is killed and providers fail', async () => {
  const lockedByWorker = sql`locked_by is not null and task_identifier = 'cancelTicketOrder'`;
  await expect
    .poll(async () => new Set((await listJobs(lockedByWorker)).map((job) => job.lockedBy)).size)
    .toBe(2);

  const killedAt = new Date();
  const replacements = [cluster.replaceProcess('worker'), cluster.replaceProcess('api')];
  cluster.setProviderFault('server_error');
  await expectCountsToGrow(load.failureCounts, ['signIn', 'raceForSeats']);
  cluster.setProviderFault(null);
  const interruptedJobs = await listJobs(sql`locked_at <= ${killedAt}`);
  await Promise.all(replacements);
  await expectCountsToGrow(load.successCounts);

  expect(interruptedJobs).not.toEqual([]);
  await expect
    .poll(() => listJobs(sql`id = any(${interruptedJobs.map(({ id }) => id)})`), POLL_OPTIONS)
    .toEqual([]);
  expect(Date.now() - killedAt.getTime()).toBeLessThan(MINUTE_MS);
});

test('cached public responses and established playback continue through a 30 s database outage', async () => {
  const viewer = await createSignedInUser(database);
  await postBillingWebhook(cluster, addSubscription(cluster, viewer.id));
  const apiUrls = cluster.processes.api.map(({ url }) => url);
  const playbacks = await Promise.all(
    apiUrls.map((url) => startPlayback(createClient(viewer.token, url), video.id)),
  );
  // The ticket tiers expire from the cache during the outage.
  const publicUrls = apiUrls.flatMap((url) =>
    ['', '/ticket-tiers'].map((suffix) => `${url}/v1/events/${event.id}${suffix}`),
  );
  const statuses = new Set<number>();
  let sequence = 0;
  async function requestNextSegments() {
    const requests = [
      ...publicUrls.map((url) => fetchStatus(url)),
      ...playbacks.map((playback) => playback.fetchSegmentStatus(sequence)),
    ];
    for (const status of await Promise.all(requests)) statuses.add(status);
    sequence++;
    return Date.now();
  }
  await requestNextSegments();

  databaseProxy.setFault('hang');
  await expect
    .poll(requestNextSegments, { ...POLL_OPTIONS, interval: SECOND_MS })
    .toBeGreaterThan(Date.now() + OUTAGE_MS);
  const readinessStatus = await fetchStatus(`${apiUrls[0]}/health/ready`);
  databaseProxy.setFault(null);

  expect([...statuses]).toEqual([200]);
  expect(sequence).toBeGreaterThan(10);
  expect(readinessStatus).toBe(503);
  await expectCountsToGrow(load.successCounts);
});

test('every journey resumes after the database connections are reset', async () => {
  for (let resetCount = 0; resetCount < 3; resetCount++) {
    databaseProxy.setFault('reset');
    await expectCountsToGrow(load.failureCounts, ['savePick']);
    databaseProxy.setFault(null);
    await expectCountsToGrow(load.successCounts);
  }
});

test('no acknowledged write was lost, no seat oversold and no access wrongly granted', async () => {
  await load.stop();
  const { acknowledged } = load;
  await expireReservations(database);
  await expect
    .poll(() => listJobs(sql`attempts > 0 or run_at <= ${new Date()}`), {
      ...POLL_OPTIONS,
      timeout: 3 * MINUTE_MS,
    })
    .toEqual([]);

  expect(load.unexpectedErrors).toEqual([]);
  await expectSeatsAndChargesToBalance(database, cluster.stripe);
  const orders = await database.selectFrom('ticketOrders').select(['id', 'status']).execute();
  const statusesById = new Map(orders.map(({ id, status }) => [id, status]));
  expect(acknowledged.reservedOrderIds.filter((id) => !statusesById.has(id))).toEqual([]);
  for (const { id, email } of acknowledged.paidOrders) {
    expect(statusesById.get(id)).toBe('paid');
    expect(cluster.email.listEmails(email)[0]?.subject).toMatch(/^Your tickets/);
  }

  const picks = await database.selectFrom('picks').select('userId').execute();
  const pickUserIds = picks.map(({ userId }) => userId);
  expect(difference(acknowledged.pickUserIds, pickUserIds)).toEqual([]);
  expect(await listEntitlements(acknowledged.subscribers)).toEqual(['active']);
  expect(await listEntitlements(acknowledged.refundedFans)).toEqual(['expired']);
  expect(await listEntitlements(acknowledged.signedInFans)).toEqual(['none']);
});

test('every process has survived, logged no email address, and exits with code 0', async () => {
  for (const serverProcess of Object.values(cluster.processes).flat()) {
    expect(await serverProcess.stop()).toBe(0);
    expect(serverProcess.getOutput()).not.toContain('@example.com');
  }
});
