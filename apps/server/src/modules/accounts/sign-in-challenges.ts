import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';

import { ApiError } from '@combat/contract';
import { addMs, formatCount, MINUTE_MS } from '@combat/domain';

import type { ServerConfig } from '../../config/server-config';
import type { Database, Transaction } from '../../database/connection';
import { getLimitKey, hashCode } from './sign-in-keys';
import {
  addToSignInCount,
  createSignInLimitError,
  lockSignInCounts,
  MAX_CODES_PER_WINDOW,
  MAX_FAILURES_PER_WINDOW,
} from './sign-in-limits';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

type SignInConfig = Pick<ServerConfig, 'SECRET_KEY' | 'REVIEWER_EMAIL' | 'REVIEWER_CODE'>;

export interface ChallengeContext {
  database: Database;
  config: SignInConfig;
}

export interface ChallengeRequest {
  email: string;
  deviceToken?: string;
}

export interface Challenge {
  challengeId: string;
  code: string;
  /** True for the app store reviewer's configured code, which is not emailed. */
  isReusable: boolean;
}

export function createChallenge(
  { database, config }: ChallengeContext,
  { email, deviceToken }: ChallengeRequest,
): Promise<Challenge> {
  const limitKey = getLimitKey(config.SECRET_KEY, email, deviceToken);
  return database.transaction().execute(async (transaction) => {
    const { codeCount, failureCount } = await lockSignInCounts(transaction, limitKey);
    if (codeCount >= MAX_CODES_PER_WINDOW || failureCount >= MAX_FAILURES_PER_WINDOW)
      throw createSignInLimitError();
    await addToSignInCount(transaction, limitKey, 'codeCount', 1);

    const challengeId = randomUUID();
    const reviewerCode = await findReviewerCode(transaction, config, email);
    const code = reviewerCode ?? String(randomInt(1_000_000)).padStart(6, '0');
    await transaction
      .insertInto('signInChallenges')
      .values({
        id: challengeId,
        email,
        limitKey,
        codeHash: hashCode(config.SECRET_KEY, challengeId, code),
        expiresAt: addMs(Date.now(), CODE_LIFETIME_MS),
      })
      .execute();
    return { challengeId, code, isReusable: reviewerCode !== undefined };
  });
}

/** Returns the verified email address, or the refusal. Row locks serialize parallel attempts. */
export async function consumeChallenge(
  transaction: Transaction,
  config: SignInConfig,
  { challengeId, code }: { challengeId: string; code: string },
): Promise<string | ApiError> {
  const challenge = await transaction
    .updateTable('signInChallenges')
    .set('attemptCount', (expression) => expression('attemptCount', '+', 1))
    .where('id', '=', challengeId)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', new Date())
    .returningAll()
    .executeTakeFirst();
  if (!challenge)
    return createCodeError('code_expired', 'This code no longer works. Send a new code.');

  const { failureCount } = await lockSignInCounts(transaction, challenge.limitKey);
  if (failureCount >= MAX_FAILURES_PER_WINDOW) return createSignInLimitError();

  if (!timingSafeEqual(challenge.codeHash, hashCode(config.SECRET_KEY, challengeId, code))) {
    await addToSignInCount(transaction, challenge.limitKey, 'failureCount', 1);
    const remainingCount = MAX_ATTEMPTS_PER_CODE - challenge.attemptCount;
    const hint =
      remainingCount > 0
        ? `${formatCount(remainingCount, 'try', 'tries')} left.`
        : 'Send a new code.';
    return createCodeError('code_incorrect', `That code is not right. ${hint}`);
  }
  await transaction.deleteFrom('signInChallenges').where('id', '=', challengeId).execute();
  return challenge.email;
}

/** Removes a challenge whose email was not sent, so that an SMTP outage uses up no fan's limit. */
export async function discardChallenge(database: Database, challengeId: string): Promise<void> {
  const challenge = await database
    .deleteFrom('signInChallenges')
    .where('id', '=', challengeId)
    .returning('limitKey')
    .executeTakeFirst();
  if (challenge) await addToSignInCount(database, challenge.limitKey, 'codeCount', -1);
}

export async function deleteExpiredChallenges(database: Database): Promise<void> {
  for (const table of ['signInChallenges', 'signInLimits'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', new Date()).execute();
  }
}

function createCodeError(code: string, message: string): ApiError {
  return new ApiError(401, code, message, { code: message });
}

async function findReviewerCode(
  database: Database,
  config: SignInConfig,
  email: string,
): Promise<string | undefined> {
  if (email !== config.REVIEWER_EMAIL) return undefined;
  const user = await database
    .selectFrom('users')
    .select('staffRole')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.staffRole ? undefined : config.REVIEWER_CODE;
}
