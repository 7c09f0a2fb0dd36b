import { type Html, html } from '@combat/server/http/html';
import type { ServerContext } from '@combat/server/server-context';

import { type BillingFake, isTransactionActive } from '../../billing-fake';
import type { FakeTransaction } from '../../billing-fake-state';

const DISPLAYED_TRANSACTION_COUNT = 20;

export async function renderBillingPanel(
  store: BillingFake,
  { database }: ServerContext,
): Promise<Html> {
  const { areWebhooksDelayed, apiFailure } = await store.getSettings();
  const transactions = await store.findTransactions({});
  const rows = await Promise.all(
    transactions
      .slice(-DISPLAYED_TRANSACTION_COUNT)
      .reverse()
      .map(async (transaction) => {
        const user = await database
          .selectFrom('users')
          .select('email')
          .where('id', '=', transaction.userId)
          .executeTakeFirst();
        return html`<tr>
          <td>${user?.email ?? 'Deleted account'}</td>
          <td>${transaction.productId}</td>
          <td>${describeTransaction(transaction)}</td>
          <td>${renderActions(transaction)}</td>
        </tr>`;
      }),
  );
  return html`<div>
      ${renderButton(
        areWebhooksDelayed ? 'Deliver delayed webhooks' : 'Delay webhooks',
        'webhook-delay',
        {
          isDelayed: String(!areWebhooksDelayed),
        },
      )}
      ${renderButton(apiFailure ? 'End API outage' : 'Start API outage', 'api-outage', {
        isDown: String(!apiFailure),
      })}
    </div>
    <p>The server asks the API about a purchase whose webhook is 90 s late.</p>
    ${
      rows.length === 0
        ? html`<p>No purchases yet. Subscriptions and pay-per-views appear here.</p>`
        : html`<table>
            <tr>
              <th>Account</th>
              <th>Product</th>
              <th>State</th>
              <th>Actions</th>
            </tr>
            ${rows}
          </table>`
    }`;
}

function describeTransaction(transaction: FakeTransaction): string {
  if (transaction.isAwaitingApproval) return 'Awaiting approval';
  if (transaction.refundedAt) return 'Refunded';
  if (!isTransactionActive(transaction)) return 'Expired';
  if (transaction.graceExpiresAt) return 'In grace period';
  return transaction.unsubscribedAt ? 'Active, not renewing' : 'Active';
}

function renderActions({
  id,
  userId,
  expiresAt,
  refundedAt,
  isAwaitingApproval,
}: FakeTransaction): Html[] {
  if (refundedAt) return [];
  if (isAwaitingApproval) return [renderButton('Approve', 'approvals', { transactionId: id })];
  const refundButton = renderButton('Refund', 'refunds', { transactionId: id });
  if (!expiresAt) return [refundButton];
  return [
    renderButton('Renew', 'subscriptions', { userId, state: 'active' }),
    renderButton('Enter grace', 'subscriptions', { userId, state: 'grace' }),
    renderButton('Expire', 'subscriptions', { userId, state: 'expired' }),
    renderButton('Unsubscribe', 'cancellations', { transactionId: id }),
    refundButton,
  ];
}

function renderButton(label: string, path: string, fields: Record<string, string>): Html {
  return html`<form method="post" action="/dev/billing/${path}" style="display: inline">
    ${Object.entries(fields).map(
      ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    <button>${label}</button>
  </form>`;
}
