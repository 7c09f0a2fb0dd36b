import { enqueueJob } from '@combat/server/jobs/enqueue-job';

import { FAKE_WEBHOOK_AUTHORIZATION, type SubscriptionState } from '../../../dev/billing-fake';
import {
  createWebhookBody,
  getTransactionFields,
  type StoreTransaction,
} from '../../../dev/revenuecat-format';
import type { TestServer } from '../test-server';

/** Each factory acts in the fake store, and resolves once the server has announced the change. */
export async function setEntitlement(server: TestServer, userId: string, state: SubscriptionState) {
  await server.billing.provider.setSubscriptionState(userId, state);
  await server.context.changes.flush();
}

/** Returns the store's transaction id. */
export async function grantPpv(
  server: TestServer,
  userId: string,
  event: { ppvProductId: string | null },
) {
  if (event.ppvProductId === null) throw new Error('event.ppvProductId is null');
  const productId = event.ppvProductId;
  const { id } = await server.billing.provider.purchaseProduct({ userId, productId });
  await server.context.changes.flush();
  return id;
}

export async function refundPurchase(server: TestServer, transactionId: string) {
  await server.billing.provider.refundPurchase(transactionId);
  await server.context.changes.flush();
}

/** Moves what these factories bought for `fromUserId`, as a restore on the same phone does. */
export async function transferPurchases(server: TestServer, fromUserId: string, toUserId: string) {
  await server.billing.provider.restorePurchases(toUserId, fromUserId);
  await server.context.changes.flush();
}

/** Posts `body` to the webhook route without the fake store's knowledge. */
export function postWebhook(server: TestServer, body: unknown) {
  return server.fetch('/webhooks/revenuecat', {
    json: body,
    headers: { authorization: FAKE_WEBHOOK_AUTHORIZATION },
  });
}

export function createTransactionWebhook(type: string, transaction: StoreTransaction, fields = {}) {
  return createWebhookBody(type, { ...getTransactionFields(transaction), ...fields });
}

/** Runs a job that a worker starts on a schedule, and the jobs that it enqueues. */
export async function runBillingJob(
  server: TestServer,
  name: 'refreshOverdueCustomers' | 'deleteExpiredBillingRows',
) {
  await enqueueJob(server.database, name, {});
  await server.runDueJobs();
}
