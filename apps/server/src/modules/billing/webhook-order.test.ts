import { getMyBilling } from '@combat/contract';
import { addMs, DAY_MS, type Entitlement, SECOND_MS } from '@combat/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createStoreTransaction,
  createWebhookBody,
  type StoreTransaction,
  type WebhookBody,
} from '../../../../../dev/revenuecat-format';
import {
  createTransactionWebhook,
  postWebhook,
} from '../../../../../test/support/factories/billing';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const events = [await createEventWithCard(server), await createEventWithCard(server)];

const ACTIONS = [
  'buy',
  'subscribe',
  'renew',
  'unsubscribe',
  'failPayment',
  'expire',
  'refund',
  'reverseRefund',
  'transfer',
] as const;

interface Step {
  action: (typeof ACTIONS)[number];
  accountIndex: number;
  /** Chooses the event to buy, or the account's item to act on. */
  targetIndex: number;
}

/** A subscription or a pay-per-view, as the store sees it. */
interface StoreItem {
  transaction: StoreTransaction;
  entitlement?: Entitlement;
  isRefunded: boolean;
}

/** Plays `steps` in order in a model of the store, and returns its final state and its webhooks. */
function simulateStore(steps: readonly Step[], userIds: readonly string[]) {
  const items: StoreItem[] = [];
  const webhooks: WebhookBody[] = [];
  let now = addMs(Date.now(), -DAY_MS);

  function emitEvent(type: string, { transaction }: StoreItem, fields = {}) {
    const timestamp = { event_timestamp_ms: now.getTime() };
    webhooks.push(createTransactionWebhook(type, transaction, { ...timestamp, ...fields }));
  }

  function createPeriod(userId: string, values = {}) {
    const period = { purchasedAt: now, expiresAt: addMs(now, 30 * DAY_MS) };
    return createStoreTransaction({ userId, productId: 'monthly', ...period, ...values });
  }

  function addItem(type: string, transaction: StoreTransaction, entitlement?: Entitlement) {
    const item = { transaction, entitlement, isRefunded: false };
    items.push(item);
    emitEvent(type, item);
  }

  function changeSubscription(action: Step['action'], item: StoreItem) {
    const { userId, originalId } = item.transaction;
    if (action === 'renew') {
      const transaction = createPeriod(userId, { originalId });
      emitEvent(
        'RENEWAL',
        Object.assign(item, { transaction, entitlement: 'active', isRefunded: false }),
      );
    } else if (action === 'unsubscribe') {
      emitEvent('CANCELLATION', item, { cancel_reason: 'UNSUBSCRIBE' });
    } else if (action === 'failPayment') {
      item.entitlement = 'grace';
      item.transaction.expiresAt = now;
      emitEvent('BILLING_ISSUE', item, { grace_period_expiration_at_ms: Date.now() + DAY_MS });
      emitEvent('CANCELLATION', item, { cancel_reason: 'BILLING_ERROR' });
    } else {
      item.entitlement = 'expired';
      item.transaction.expiresAt = now;
      emitEvent('EXPIRATION', item);
    }
  }

  for (const { action, accountIndex, targetIndex } of steps) {
    now = addMs(now, SECOND_MS);
    const userId = userIds[accountIndex];
    const ownItems = items.filter(({ transaction }) => transaction.userId === userId);
    const item = ownItems.at(targetIndex % ownItems.length);
    if (action === 'buy') {
      const productId = String(events[targetIndex % events.length].ppvProductId);
      addItem(
        'NON_RENEWING_PURCHASE',
        createStoreTransaction({ userId, productId, purchasedAt: now }),
      );
    } else if (action === 'subscribe') {
      addItem('INITIAL_PURCHASE', createPeriod(userId), 'active');
    } else if (action === 'transfer') {
      const toUserId = userIds[1 - accountIndex];
      for (const { transaction } of ownItems) transaction.userId = toUserId;
      const accounts = { transferred_from: [userId], transferred_to: [toUserId] };
      webhooks.push(
        createWebhookBody('TRANSFER', { ...accounts, event_timestamp_ms: now.getTime() }),
      );
    } else if (item && action === 'refund') {
      item.isRefunded = true;
      emitEvent('CANCELLATION', item, { cancel_reason: 'CUSTOMER_SUPPORT' });
    } else if (item && action === 'reverseRefund') {
      item.isRefunded = false;
      emitEvent('REFUND_REVERSED', item);
    } else if (item?.entitlement) {
      changeSubscription(action, item);
    }
  }
  return { items, webhooks };
}

function getExpectedState(items: readonly StoreItem[], userId: string) {
  const ownItems = items.filter(({ transaction }) => transaction.userId === userId);
  const purchases = ownItems.filter((item) => !item.entitlement);
  const entitlements = ownItems.map(
    ({ entitlement, isRefunded }) => entitlement && (isRefunded ? 'expired' : entitlement),
  );
  const ownedEvents = events.filter(({ ppvProductId }) =>
    purchases.some((item) => !item.isRefunded && item.transaction.productId === ppvProductId),
  );
  return {
    entitlement:
      (['active', 'grace', 'expired'] as const).find((value) => entitlements.includes(value)) ??
      'none',
    ppvEventIds: new Set(ownedEvents.map(({ id }) => id)),
    purchases: new Map(
      purchases.map((item) => [item.transaction.id, item.isRefunded ? 'refunded' : 'granted']),
    ),
  };
}

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    accountIndex: fc.nat(1),
    targetIndex: fc.nat(5),
  }),
  { minLength: 8, maxLength: 20 },
);

/** For each webhook, the sort keys of its one or two deliveries. A step sends at most two webhooks. */
const deliveryKeysArbitrary = fc.array(fc.array(fc.nat(), { minLength: 1, maxLength: 2 }), {
  minLength: 42,
  maxLength: 42,
});

const OPENING_STEPS: Step[] = [
  { action: 'subscribe', accountIndex: 0, targetIndex: 0 },
  { action: 'buy', accountIndex: 1, targetIndex: 0 },
];

test('any order, duplication and overlap of two accounts’ webhooks ends in the store’s state', async () => {
  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      deliveryKeysArbitrary,
      fc.boolean(),
      async (steps, deliveryKeys, isConcurrent) => {
        const fans = [await server.createUser(), await server.createUser()];
        const userIds = fans.map(({ id }) => id);
        const { items, webhooks } = simulateStore([...OPENING_STEPS, ...steps], userIds);
        const deliveries = webhooks
          .flatMap((body, index) => deliveryKeys[index].map((key) => ({ body, key })))
          .sort((left, right) => left.key - right.key);

        const responses = [];
        for (const { body } of deliveries) {
          const response = postWebhook(server, body);
          responses.push(isConcurrent ? response : await response);
        }

        for (const { status } of await Promise.all(responses)) expect(status).toBe(200);
        for (const fan of fans) {
          const { entitlement, ppvEventIds, purchases } = await fan.call(getMyBilling);
          expect({
            entitlement,
            ppvEventIds: new Set(ppvEventIds),
            purchases: new Map(purchases.map(({ id, status }) => [id, status])),
          }).toEqual(getExpectedState(items, fan.id));
        }
      },
    ),
    { seed: 88, numRuns: 40 },
  );
});
