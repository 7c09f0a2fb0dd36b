import { createQueryBatcher } from '../../database/query-batcher';
import type { BillingWebhook } from '../../interfaces/billing-provider';
import type { ServerContext } from '../../server-context';
import { requestRefreshes } from './customer-refreshes';
import { saveTransfer } from './ownership';
import { compileReportMerge } from './store-transactions';

/** Returns a function that resolves once a webhook and its effects are committed. */
export function createWebhookRecorder({
  database,
  preparedDatabase,
  config,
}: ServerContext): (webhook: BillingWebhook) => Promise<void> {
  const sandboxEmails = config.BILLING_SANDBOX_ACCOUNTS;
  const mergeReports = compileReportMerge(preparedDatabase, sandboxEmails);

  // PostgreSQL commits transactions that NOTIFY one at a time, each with its own disk flush.
  const saveWebhook = createQueryBatcher(
    (webhooks: BillingWebhook[]) =>
      mergeReports({
        reports: webhooks.flatMap((webhook) => webhook.transaction ?? []),
        webhooks,
      }),
    (webhook) => webhook.transaction?.id ?? webhook.id,
  );

  return async (webhook) => {
    const { transfer } = webhook;
    if (transfer) {
      await database.transaction().execute(async (transaction) => {
        await saveTransfer(transaction, transfer, sandboxEmails);
        // The event does not list what moved, and a deleted account's rows name no owner.
        await requestRefreshes(transaction, [transfer.toUserId, ...transfer.fromUserIds]);
      });
    }
    await saveWebhook(webhook);
  };
}
