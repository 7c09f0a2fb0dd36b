import { randomUUID } from 'node:crypto';

import { deleteMe, getMyBilling } from '@combat/contract';
import { describe, expect, test } from 'vitest';

import { createStoreTransaction, createWebhookBody } from '../../../../../dev/revenuecat-format';
import {
  createTransactionWebhook,
  grantPpv,
  postWebhook,
  refundPurchase,
  setEntitlement,
  transferPurchases,
} from '../../../../../test/support/factories/billing';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { Change } from '../../database/changes';
import { getViewerAccess } from './viewer-access';

const server = await setUpTestServer({
  environment: { BILLING_SANDBOX_ACCOUNTS: 'tester@example.com, Reviewer@example.com' },
});
const event = await createEventWithCard(server);
const productId = String(event.ppvProductId);

const getAccess = (userId: string) => getViewerAccess(server.database, userId);

function createPurchaseWebhook(userId: string, fields = {}) {
  const transaction = createStoreTransaction({ userId, productId });
  return createTransactionWebhook('NON_RENEWING_PURCHASE', transaction, fields);
}

async function listNotifiedUserIds(action: () => Promise<unknown>) {
  const userIds = new Set<string | undefined>();
  const recordChange = ({ tags, userId }: Change) =>
    tags.includes('my-billing') && userIds.add(userId);
  await server.context.changes.flush();
  server.context.changes.on('change', recordChange);
  await action();
  server.context.changes.off('change', recordChange);
  return userIds;
}

test('a purchase grants its event and no subscription, and a refund revokes it', async () => {
  const fan = await server.createUser();
  const transactionId = await grantPpv(server, fan.id, event);
  expect(await getAccess(fan.id)).toEqual({ entitlement: 'none', ppvEventIds: [event.id] });

  const notifiedUserIds = await listNotifiedUserIds(() => refundPurchase(server, transactionId));

  expect(notifiedUserIds).toEqual(new Set([fan.id]));
  expect(await fan.call(getMyBilling)).toMatchObject({
    ppvEventIds: [],
    purchases: [{ storeTransactionId: transactionId, eventId: event.id, status: 'refunded' }],
  });
});

test('a transfer moves the subscription and the purchases, and notifies both accounts', async () => {
  const [oldAccount, newAccount] = [await server.createUser(), await server.createUser()];
  await setEntitlement(server, oldAccount.id, 'active');
  await grantPpv(server, oldAccount.id, event);

  const notifiedUserIds = await listNotifiedUserIds(() =>
    transferPurchases(server, oldAccount.id, newAccount.id),
  );

  expect(notifiedUserIds).toEqual(new Set([oldAccount.id, newAccount.id]));
  expect(await getAccess(oldAccount.id)).toEqual({ entitlement: 'none', ppvEventIds: [] });
  expect(await getAccess(newAccount.id)).toEqual({
    entitlement: 'active',
    ppvEventIds: [event.id],
  });
});

test.each([{ store: 'PLAY_STORE' }, { environment: 'SANDBOX' }])(
  'a transfer with %o leaves a production App Store purchase where it is',
  async (fields) => {
    const [owner, otherFan] = [await server.createUser(), await server.createUser()];
    await postWebhook(server, createPurchaseWebhook(owner.id, { event_timestamp_ms: 1000 }));

    const transfer = { transferred_from: [owner.id], transferred_to: [otherFan.id], ...fields };
    expect((await postWebhook(server, createWebhookBody('TRANSFER', transfer))).status).toBe(200);

    expect((await getAccess(owner.id)).ppvEventIds).toEqual([event.id]);
  },
);

test('an anonymous id is skipped for the account among the aliases', async () => {
  const fan = await server.createUser();
  const anonymousId = '$RCAnonymousID:0123456789abcdef0123456789abcdef';

  await postWebhook(
    server,
    createPurchaseWebhook(fan.id, { app_user_id: anonymousId, aliases: [anonymousId, fan.id] }),
  );

  expect((await getAccess(fan.id)).ppvEventIds).toEqual([event.id]);
});

test('a sandbox purchase unlocks only a configured account, also through a transfer', async () => {
  const reviewer = await server.createUser({ email: 'reviewer@example.com' });
  const fan = await server.createUser();
  const fields = { environment: 'SANDBOX', event_timestamp_ms: 1000 };
  await postWebhook(server, createPurchaseWebhook(reviewer.id, fields));
  await postWebhook(server, createPurchaseWebhook(fan.id, fields));
  expect((await getAccess(reviewer.id)).ppvEventIds).toEqual([event.id]);

  const transfer = { transferred_from: [reviewer.id], transferred_to: [fan.id] };
  await postWebhook(server, createWebhookBody('TRANSFER', { ...transfer, environment: 'SANDBOX' }));

  expect((await getAccess(reviewer.id)).ppvEventIds).toEqual([]);
  expect((await getAccess(fan.id)).ppvEventIds).toEqual([]);
});

describe('after account deletion', () => {
  test('purchases remain without an owner, and a later webhook recreates no one', async () => {
    const fan = await server.createUser();
    const earlierId = await grantPpv(server, fan.id, event);
    await fan.call(deleteMe);

    await refundPurchase(server, earlierId);
    const laterId = await grantPpv(server, fan.id, event);

    const transactions = await server.database
      .selectFrom('storeTransactions')
      .selectAll()
      .where('id', 'in', [earlierId, laterId])
      .orderBy('purchasedAt')
      .execute();
    expect(transactions).toMatchObject([{ isRefunded: true }, { isRefunded: false }]);
    expect(JSON.stringify(transactions)).not.toContain(fan.id);
    const users = server.database.selectFrom('users').select('id').where('id', '=', fan.id);
    expect(await users.execute()).toEqual([]);
  });

  test('a restore gives the purchases to the new account', async () => {
    const [oldAccount, newAccount] = [await server.createUser(), await server.createUser()];
    await grantPpv(server, oldAccount.id, event);
    await oldAccount.call(deleteMe);

    await transferPurchases(server, oldAccount.id, newAccount.id);
    await server.runDueJobs();

    expect((await getAccess(newAccount.id)).ppvEventIds).toEqual([event.id]);
  });
});

test('simultaneous webhooks and their duplicates grant each purchase once', async () => {
  const fans = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));
  const bodies = fans.map((fan) => createPurchaseWebhook(fan.id));

  const responses = await Promise.all(
    bodies.flatMap((body) => [body, body, body]).map((body) => postWebhook(server, body)),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  for (const fan of fans) expect((await fan.call(getMyBilling)).purchases).toHaveLength(1);
});

test('an event of an unknown type is stored and acknowledged', async () => {
  const id = randomUUID();

  const response = await postWebhook(server, { event: { id, type: 'FUTURE_EVENT' } });

  expect(response.status).toBe(200);
  const webhooks = server.database
    .selectFrom('billingWebhooks')
    .select('type')
    .where('id', '=', id);
  expect(await webhooks.execute()).toEqual([{ type: 'FUTURE_EVENT' }]);
});

test('a webhook without the configured authorization grants nothing', async () => {
  const fan = await server.createUser();

  const response = await server.fetch('/webhooks/revenuecat', {
    json: createPurchaseWebhook(fan.id),
    token: fan.token,
  });

  expect(response.status).toBe(401);
  expect((await getAccess(fan.id)).ppvEventIds).toEqual([]);
});

test.each([
  ['transaction_id', null],
  ['product_id', 'ppv\0'],
  ['expiration_at_ms', 9e15],
])('a webhook whose %s is %j is a 400 that names the field', async (field, value) => {
  const response = await postWebhook(
    server,
    createPurchaseWebhook(randomUUID(), { [field]: value }),
  );

  expect(response.status).toBe(400);
  expect(await response.text()).toContain(`event.${field}`);
});
