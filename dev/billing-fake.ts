import { addMs, DAY_MS, hasPassed } from '@combat/domain';
import { parseRevenueCatSubscriber } from '@combat/server/adapters/revenuecat/subscriber';
import { parseRevenueCatWebhook } from '@combat/server/adapters/revenuecat/webhook';
import { createNotFoundError } from '@combat/server/http/errors';
import {
  type BillingProvider,
  BillingProviderError,
  type BillingWebhook,
  type TransactionReport,
} from '@combat/server/interfaces/billing-provider';
import { BILLING_WEBHOOK_PATH } from '@combat/server/modules/billing';
import { uniq } from 'es-toolkit';

import type { FakeStoreDatabase, FakeStoreSettings, FakeTransaction } from './billing-fake-state';
import {
  createStoreTransaction,
  createSubscriberBody,
  createWebhookBody,
  getTransactionFields,
} from './revenuecat-format';
import { SANDBOX_MONTHLY_PLAN, SANDBOX_PLANS } from './server/sandbox/sandbox-store-api';

export const FAKE_WEBHOOK_AUTHORIZATION = 'Bearer sandbox-store';

const MONTH_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;

export const SUBSCRIPTION_STATES = ['active', 'grace', 'expired'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

interface Order {
  userId: string;
  productId: string;
  /** The default is a store account that only `userId` uses. */
  storeAccountId?: string;
  needsApproval?: boolean;
}

/**
 * Stands in for the app stores and RevenueCat. It changes no access itself: each method changes
 * the store's state and resolves once the server's real webhook route has accepted the event.
 */
export class BillingFake implements BillingProvider {
  readonly requestIntervalMs = 0;
  private lastTimestampMs = 0;

  constructor(
    private readonly database: FakeStoreDatabase,
    private readonly getServerUrl: () => string,
  ) {}

  parseWebhook(authorization: string | undefined, body: unknown): BillingWebhook {
    return parseRevenueCatWebhook(FAKE_WEBHOOK_AUTHORIZATION, authorization, body);
  }

  async listTransactions(userId: string): Promise<TransactionReport[]> {
    const { apiFailure } = await this.getSettings();
    if (apiFailure) throw new BillingProviderError(apiFailure);
    const requestDateMs = this.getNextTimestampMs();
    const transactions = await this.findTransactions({ userId, isAwaitingApproval: false });
    return parseRevenueCatSubscriber(userId, createSubscriberBody(transactions, requestDateMs));
  }

  /** Oldest first. A subscription appears as its latest period. */
  findTransactions(filter: Partial<FakeTransaction>): Promise<FakeTransaction[]> {
    return this.database
      .selectFrom('dev.storeTransactions')
      .selectAll()
      .where((builder) => builder.and(filter))
      .orderBy('purchasedAt')
      .execute();
  }

  async purchaseProduct({
    userId,
    productId,
    storeAccountId = userId,
    needsApproval = false,
  }: Order): Promise<FakeTransaction> {
    const transaction = {
      ...createStoreTransaction({ userId, productId, ...this.getNewPeriod(productId) }),
      storeAccountId,
      isAwaitingApproval: true,
    };
    await this.database.insertInto('dev.storeTransactions').values(transaction).execute();
    return needsApproval ? transaction : this.approvePurchase(transaction.id);
  }

  async approvePurchase(id: string): Promise<FakeTransaction> {
    const transaction = await this.updateTransaction(id, { isAwaitingApproval: false });
    const type = transaction.expiresAt ? 'INITIAL_PURCHASE' : 'NON_RENEWING_PURCHASE';
    await this.sendWebhook(type, getTransactionFields(transaction));
    return transaction;
  }

  async refundPurchase(id: string): Promise<void> {
    const transaction = await this.updateTransaction(id, { refundedAt: new Date() });
    await this.sendCancellation(transaction, 'CUSTOMER_SUPPORT');
  }

  async cancelRenewal(id: string): Promise<void> {
    const transaction = await this.updateTransaction(id, { unsubscribedAt: new Date() });
    await this.sendCancellation(transaction, 'UNSUBSCRIBE');
  }

  /** Subscribes the account to the monthly plan first if it has no subscription. */
  async setSubscriptionState(userId: string, state: SubscriptionState): Promise<void> {
    const transactions = await this.findTransactions({ userId, isAwaitingApproval: false });
    const subscriptions = transactions.filter(
      ({ expiresAt, refundedAt }) => expiresAt && !refundedAt,
    );
    if (subscriptions.length === 0) {
      const productId = SANDBOX_MONTHLY_PLAN.id;
      subscriptions.push(await this.purchaseProduct({ userId, productId }));
      if (state === 'active') return;
    }
    for (const subscription of subscriptions) {
      const { type, changes } = this.getTransition(subscription, state);
      const period = await this.updateTransaction(subscription.id, changes);
      await this.sendWebhook(type, getTransactionFields(period));
    }
  }

  /** Moves everything that the store account paid for to `userId`. */
  async restorePurchases(userId: string, storeAccountId: string): Promise<void> {
    const transactions = await this.findTransactions({ storeAccountId });
    const movedTransactions = transactions.filter((transaction) => transaction.userId !== userId);
    if (movedTransactions.length === 0) return;
    for (const { id } of movedTransactions) await this.updateTransaction(id, { userId });
    await this.sendWebhook('TRANSFER', {
      transferred_from: uniq(movedTransactions.map((transaction) => transaction.userId)),
      transferred_to: [userId],
    });
  }

  getSettings(): Promise<FakeStoreSettings> {
    return this.database.selectFrom('dev.storeSettings').selectAll().executeTakeFirstOrThrow();
  }

  /** Ending a delay delivers the webhooks that it held. */
  async updateSettings(settings: Partial<FakeStoreSettings>): Promise<void> {
    await this.database.updateTable('dev.storeSettings').set(settings).execute();
    if (settings.areWebhooksDelayed !== false) return;
    const webhooks = await this.database.deleteFrom('dev.storeOutbox').returningAll().execute();
    for (const { body } of webhooks) await this.deliverWebhook(body);
  }

  private getTransition(
    { userId, productId, originalId }: FakeTransaction,
    state: SubscriptionState,
  ): { type: string; changes: Partial<FakeTransaction> } {
    const now = new Date();
    switch (state) {
      case 'active': {
        const values = { userId, productId, originalId, ...this.getNewPeriod(productId) };
        return { type: 'RENEWAL', changes: createStoreTransaction(values) };
      }
      case 'grace':
        return {
          type: 'BILLING_ISSUE',
          changes: { expiresAt: now, graceExpiresAt: addMs(now, GRACE_PERIOD_MS) },
        };
      case 'expired':
        return { type: 'EXPIRATION', changes: { expiresAt: now, graceExpiresAt: null } };
    }
  }

  private getNewPeriod(productId: string): Pick<FakeTransaction, 'purchasedAt' | 'expiresAt'> {
    const purchasedAt = new Date(this.getNextTimestampMs());
    const plan = SANDBOX_PLANS.find(({ id }) => id === productId);
    return { purchasedAt, expiresAt: plan ? addMs(purchasedAt, plan.monthCount * MONTH_MS) : null };
  }

  /** Strictly increasing, so that two events within one millisecond keep their order. */
  private getNextTimestampMs(): number {
    this.lastTimestampMs = Math.max(Date.now(), this.lastTimestampMs + 1);
    return this.lastTimestampMs;
  }

  private updateTransaction(
    id: string,
    changes: Partial<FakeTransaction>,
  ): Promise<FakeTransaction> {
    return this.database
      .updateTable('dev.storeTransactions')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('transaction'));
  }

  private sendCancellation(transaction: FakeTransaction, reason: string): Promise<void> {
    return this.sendWebhook('CANCELLATION', {
      ...getTransactionFields(transaction),
      cancel_reason: reason,
    });
  }

  private async sendWebhook(type: string, fields: object): Promise<void> {
    const body = JSON.stringify(
      createWebhookBody(type, { ...fields, event_timestamp_ms: this.getNextTimestampMs() }),
    );
    const { areWebhooksDelayed } = await this.getSettings();
    if (areWebhooksDelayed) {
      await this.database.insertInto('dev.storeOutbox').values({ body }).execute();
    } else {
      await this.deliverWebhook(body);
    }
  }

  private async deliverWebhook(body: string): Promise<void> {
    const response = await fetch(this.getServerUrl() + BILLING_WEBHOOK_PATH, {
      method: 'POST',
      headers: { authorization: FAKE_WEBHOOK_AUTHORIZATION, 'content-type': 'application/json' },
      body,
    });
    const responseText = await response.text();
    if (response.status !== 200) {
      throw new Error(`The webhook route returned status ${response.status}: ${responseText}`);
    }
  }
}

/** Whether the store still counts `transaction` as owned. */
export function isTransactionActive(transaction: FakeTransaction): boolean {
  const endsAt = transaction.graceExpiresAt ?? transaction.expiresAt;
  const hasEnded = endsAt !== null && hasPassed(endsAt, Date.now());
  return !hasEnded && !transaction.refundedAt && !transaction.isAwaitingApproval;
}
