import { type RawBuilder, sql } from 'kysely';

import { compileStatement } from '../../database/compiled-statement';
import type { Database } from '../../database/connection';
import type { BillingWebhook, TransactionReport } from '../../interfaces/billing-provider';
import { BILLING_CHANGE } from './billing-change';
import { selectOwnerId } from './ownership';

/** Each has a partner column, `<name>_as_of`. */
const OBSERVED_COLUMNS = [
  'reported_user_id',
  'expires_at',
  'grace_expires_at',
  'will_renew',
  'is_refunded',
];

const MERGE_ASSIGNMENTS = sql.raw(
  [
    'original_id = coalesce(stored.original_id, excluded.original_id)',
    'purchased_at = least(stored.purchased_at, excluded.purchased_at)',
    assignNewerValue('user_id', 'reported_user_id'),
    ...OBSERVED_COLUMNS.flatMap((column) => [
      assignNewerValue(column, column),
      `${column}_as_of = greatest(stored.${column}_as_of, excluded.${column}_as_of)`,
    ]),
  ].join(', '),
);

const COPIED_COLUMNS = sql`
  id, original_id, is_provisional, product_id, store, is_sandbox, purchased_at,
  reported_user_id_as_of, expires_at, expires_at_as_of, grace_expires_at, grace_expires_at_as_of,
  will_renew, will_renew_as_of, is_refunded, is_refunded_as_of
`;

interface ReportBatch {
  /** No two may have the same id. */
  reports: readonly TransactionReport[];
  /** Stored in the same commit. */
  webhooks?: readonly BillingWebhook[];
}

/**
 * Merges reports into their transactions, ends the checkouts that they fulfil and notifies the
 * owners, in one statement. The result depends neither on the order of reports nor on repeats.
 */
export function compileReportMerge(
  database: Database,
  sandboxEmails: readonly string[],
): (batch: ReportBatch) => Promise<unknown> {
  return compileStatement<ReportBatch, unknown>(
    database,
    ({ bindJson, now }) => sql`
    with stored_webhooks as (
      insert into billing_webhooks ${selectRows('billing_webhooks', bindJson(listWebhookRows))}
      order by id
      on conflict do nothing
    ),
    reports as (${selectRows('store_transactions', bindJson(listTransactionRows))}),
    merged as (
      insert into store_transactions as stored (user_id, reported_user_id, ${COPIED_COLUMNS})
      select
        ${selectOwnerId(sandboxEmails)},
        (select id from users where id = reports.reported_user_id for key share),
        ${COPIED_COLUMNS}
      from reports order by reports.id
      on conflict (id) do update set ${MERGE_ASSIGNMENTS}
      returning user_id, product_id, expires_at, is_refunded
    ),
    fulfilled_checkouts as (
      delete from checkouts
      where user_id = any(array(select user_id from merged)) and exists (
        select from merged
        where merged.user_id = checkouts.user_id and not is_refunded and case
          when checkouts.event_id is null then expires_at > ${now}
          else product_id in (select product_id from ppv_products where event_id = checkouts.event_id)
        end
      )
    ),
    owners as (
      select user_id from merged
      union
      select (select user_id from store_transactions where id = reports.id) from reports
    )
    select count(${BILLING_CHANGE}) from owners where user_id is not null
  `,
  );
}

/** Equal times are decided by value, so that the order of arrival never matters. */
function assignNewerValue(column: string, observedColumn: string): string {
  const getVersion = (row: string): string =>
    `(${row}.${observedColumn}_as_of, coalesce(${row}.${observedColumn}::text, ''))`;
  return `${column} = case
    when stored.${observedColumn}_as_of is null or ${getVersion('excluded')} > ${getVersion('stored')}
    then excluded.${column} else stored.${column}
  end`;
}

function selectRows(table: string, jsonRows: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`select * from json_populate_recordset(null::${sql.table(table)}, ${jsonRows})`;
}

function listWebhookRows({ webhooks = [] }: ReportBatch): object[] {
  const receivedAt = new Date().toISOString();
  return webhooks.map(({ id, type, transaction }) => ({
    id,
    type,
    transaction_id: transaction?.id,
    received_at: receivedAt,
  }));
}

function listTransactionRows({ reports }: ReportBatch): object[] {
  return reports.map((report) => ({
    id: report.id,
    original_id: report.originalId,
    is_provisional: report.isProvisional,
    product_id: report.productId,
    store: report.store,
    is_sandbox: report.isSandbox,
    purchased_at: report.purchasedAt,
    reported_user_id: report.userId?.value,
    reported_user_id_as_of: report.userId?.asOf,
    expires_at: report.expiresAt?.value,
    expires_at_as_of: report.expiresAt?.asOf,
    grace_expires_at: report.graceExpiresAt?.value,
    grace_expires_at_as_of: report.graceExpiresAt?.asOf,
    will_renew: report.willRenew?.value ?? false,
    will_renew_as_of: report.willRenew?.asOf,
    is_refunded: report.isRefunded?.value ?? false,
    is_refunded_as_of: report.isRefunded?.asOf,
  }));
}
