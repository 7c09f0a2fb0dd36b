import type { ApiError } from '@combat/contract';
import { addMs, HOUR_MS } from '@combat/domain';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import { createRateLimitError } from '../../http/errors';

const LIMIT_WINDOW_MS = HOUR_MS;
export const MAX_CODES_PER_WINDOW = 10;
export const MAX_FAILURES_PER_WINDOW = 10;

interface SignInCounts {
  codeCount: number;
  failureCount: number;
}

export function createSignInLimitError(): ApiError {
  return createRateLimitError('Too many sign-in attempts for this address. Try again in an hour.');
}

/** Returns the counts of the current window, and locks them until the transaction ends. */
export function lockSignInCounts(
  transaction: Transaction,
  limitKey: Buffer,
): Promise<SignInCounts> {
  const now = new Date();
  const isCurrent = sql`sign_in_limits.expires_at > ${now}`;
  return transaction
    .insertInto('signInLimits')
    .values({ limitKey, codeCount: 0, failureCount: 0, expiresAt: addMs(now, LIMIT_WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('limitKey').doUpdateSet({
        codeCount: sql`case when ${isCurrent} then sign_in_limits.code_count else 0 end`,
        failureCount: sql`case when ${isCurrent} then sign_in_limits.failure_count else 0 end`,
        expiresAt: sql`case when ${isCurrent} then sign_in_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['codeCount', 'failureCount'])
    .executeTakeFirstOrThrow();
}

export async function addToSignInCount(
  database: Database,
  limitKey: Buffer,
  column: keyof SignInCounts,
  amount: number,
): Promise<void> {
  await database
    .updateTable('signInLimits')
    .set(column, (expression) => expression(column, '+', amount))
    .where('limitKey', '=', limitKey)
    .execute();
}
