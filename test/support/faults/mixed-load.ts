import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import * as api from '@combat/contract';
import { addMs, DAY_MS } from '@combat/domain';
import { BILLING_WEBHOOK_PATH } from '@combat/server/modules/billing';
import { mapValues } from 'es-toolkit';

import { createStoreTransaction, type StoreTransaction } from '../../../dev/revenuecat-format';
import { APPROVED_CARD_NUMBER } from '../../payment-fake';
import { createTransactionWebhook } from '../factories/billing';
import { createSignedInFans, type SignedInUser } from '../factories/sessions';
import { createTier, reserveTickets } from '../factories/tickets';
import { readSignInCode } from '../sign-in-code';
import type { Cluster } from './cluster';

const JOURNEY_INTERVAL_MS = 300;

/** The server makes one request a second to the billing provider. */
const RESTORE_INTERVAL_MS = 3000;

interface LoadTargets {
  eventId: string;
  videoId: string;
  bout: { id: string; redFighterId: string };
}

/** Records a subscription at the billing provider, without a webhook. */
export function addSubscription({ revenueCat }: Cluster, userId: string) {
  const expiresAt = addMs(Date.now(), 30 * DAY_MS);
  const transaction = createStoreTransaction({ userId, productId: 'monthly', expiresAt });
  revenueCat.transactions.push(transaction);
  return transaction;
}

/** Resolves once the server has acknowledged the purchase or the refund of `transaction`. */
export async function postBillingWebhook(cluster: Cluster, transaction: StoreTransaction) {
  const body = transaction.refundedAt
    ? createTransactionWebhook('CANCELLATION', transaction, { cancel_reason: 'CUSTOMER_SUPPORT' })
    : createTransactionWebhook('INITIAL_PURCHASE', transaction);
  const response = await fetch(cluster.chooseApiUrl() + BILLING_WEBHOOK_PATH, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: {
      authorization: cluster.revenueCat.environment.REVENUECAT_WEBHOOK_AUTHORIZATION,
      'content-type': 'application/json',
    },
  }).catch((cause: unknown) => {
    throw new api.NetworkError('The webhook received no response', { cause });
  });
  await response.body?.cancel();
  if (!response.ok) throw new api.ApiError(response.status, 'refused', 'The webhook was refused');
}

/** Repeats every journey concurrently until `stop`, and records what the server acknowledged. */
export function startMixedLoad(cluster: Cluster, { eventId, videoId, bout }: LoadTargets) {
  const { database, createClient } = cluster;
  const acknowledged = {
    signedInFans: [] as SignedInUser[],
    subscribers: [] as SignedInUser[],
    refundedFans: [] as SignedInUser[],
    reservedOrderIds: [] as string[],
    paidOrders: [] as { id: string; email: string }[],
    pickUserIds: [] as string[],
  };
  const unexpectedErrors: unknown[] = [];

  const requestPlayback = (fan: SignedInUser) =>
    createClient(fan.token).call(api.createPlaybackSession, { params: { id: videoId } });

  async function assertPlaybackRefused(fan: SignedInUser) {
    const session = await requestPlayback(fan).catch((error: api.ApiError) => {
      if (error.code !== 'not_entitled') throw error;
    });
    if (session) throw new Error(`User ${fan.id} was granted playback without a subscription`);
  }

  async function buyTwoSeats(fan: SignedInUser, tierId: string) {
    const client = createClient(fan.token);
    const { id } = await reserveTickets(client, tierId, 2);
    acknowledged.reservedOrderIds.push(id);
    const { clientSecret } = await client.call(api.startTicketPayment, { params: { id } });
    await cluster.stripe.submitCard(clientSecret, APPROVED_CARD_NUMBER);
    const { status } = await client.call(api.confirmTicketOrder, { params: { id } });
    if (status === 'paid') acknowledged.paidOrders.push({ id, email: `${fan.id}@example.com` });
  }

  function recordError(error: unknown) {
    const isExpected =
      error instanceof api.NetworkError ||
      (error instanceof api.ApiError && (error.status >= 500 || error.code === 'sold_out'));
    if (!isExpected) unexpectedErrors.push(error);
  }

  const journeys = {
    async browseEvents() {
      await createClient().call(api.listEvents, { query: {} });
      await createClient().call(api.getEvent, { params: { id: eventId } });
    },
    async signIn() {
      const email = `${randomUUID()}@example.com`;
      const { challengeId } = await createClient().call(api.requestSignInCode, { body: { email } });
      const code = readSignInCode(cluster.email, email);
      const session = await createClient().call(api.createSession, { body: { challengeId, code } });
      acknowledged.signedInFans.push({ id: session.user.id, token: session.token });
    },
    async buySubscription(fan: SignedInUser) {
      await assertPlaybackRefused(fan);
      await postBillingWebhook(cluster, addSubscription(cluster, fan.id));
      acknowledged.subscribers.push(fan);
      await requestPlayback(fan);
    },
    async refundSubscription(fan: SignedInUser) {
      const transaction = addSubscription(cluster, fan.id);
      await postBillingWebhook(cluster, transaction);
      await postBillingWebhook(cluster, Object.assign(transaction, { refundedAt: new Date() }));
      acknowledged.refundedFans.push(fan);
      await assertPlaybackRefused(fan);
    },
    async restoreSubscription(fan: SignedInUser) {
      addSubscription(cluster, fan.id);
      await createClient(fan.token).call(api.refreshMyBilling);
      acknowledged.subscribers.push(fan);
    },
    async raceForSeats() {
      const tier = await createTier(database, { capacity: 4 });
      const buyers = await createSignedInFans(database, 3);
      const purchases = buyers.map((buyer) => buyTwoSeats(buyer, tier.id));
      await Promise.all(purchases.map((purchase) => purchase.catch(recordError)));
      await Promise.any(purchases).catch(({ errors }: AggregateError) => Promise.reject(errors[0]));
    },
    async savePick(fan: SignedInUser) {
      const body = { winnerId: bout.redFighterId, method: 'ko_tko' } as const;
      await createClient(fan.token).call(api.savePick, { params: { id: bout.id }, body });
      acknowledged.pickUserIds.push(fan.id);
    },
  };
  const successCounts = mapValues(journeys, () => 0);
  const failureCounts = mapValues(journeys, () => 0);
  let isStopped = false;

  async function repeatJourney(name: keyof typeof journeys) {
    while (!isStopped) {
      try {
        const [fan] = await createSignedInFans(database, 1);
        await journeys[name](fan);
        successCounts[name]++;
      } catch (error) {
        failureCounts[name]++;
        recordError(error);
      }
      await setTimeout(name === 'restoreSubscription' ? RESTORE_INTERVAL_MS : JOURNEY_INTERVAL_MS);
    }
  }

  const loops = (Object.keys(journeys) as (keyof typeof journeys)[]).map(repeatJourney);
  return {
    acknowledged,
    /** Wrongly granted or refused requests. A 5xx or a missing response is expected under faults. */
    unexpectedErrors,
    successCounts,
    failureCounts,
    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
  };
}
