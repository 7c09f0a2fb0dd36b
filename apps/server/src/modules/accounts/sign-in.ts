import { ApiError, type createSession as createSessionEndpoint } from '@combat/contract';

import type { HandlerOutput } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getSpoilerSettings } from '../spoilers';
import { createSession } from './sessions';
import {
  type Challenge,
  type ChallengeContext,
  type ChallengeRequest,
  consumeChallenge,
  createChallenge,
  discardChallenge,
} from './sign-in-challenges';
import { createSignInEmail } from './sign-in-email';
import { createDeviceToken } from './sign-in-keys';
import { getUser, upsertUser } from './users';

export async function sendSignInCode(
  context: ServerContext,
  request: ChallengeRequest,
): Promise<{ challengeId: string }> {
  const { challengeId, code, isReusable } = await createChallenge(context, request);
  try {
    if (!isReusable) await context.mailer.sendEmail(createSignInEmail(request.email, code));
  } catch (error) {
    context.logger.error({ err: error }, 'Sign-in email was not accepted');
    await discardChallenge(context.database, challengeId);
    throw new ApiError(
      503,
      'email_unavailable',
      'We could not send the email. Check the address and try again.',
    );
  }
  return { challengeId };
}

/** For the operator's command line. It counts as a new known device, so no lockout applies. */
export async function createStaffChallenge(
  context: ChallengeContext,
  email: string,
): Promise<Challenge & { userId: string }> {
  const { userId } = await context.database
    .selectFrom('users')
    .select('id as userId')
    .where('email', '=', email)
    .where('staffRole', 'is not', null)
    .executeTakeFirstOrThrow(() => new Error(`email: ${email} has no staff role`));
  const deviceToken = createDeviceToken(context.config.SECRET_KEY, email);
  return { userId, ...(await createChallenge(context, { email, deviceToken })) };
}

export async function completeSignIn(
  { database, config }: ServerContext,
  attempt: { challengeId: string; code: string },
): Promise<HandlerOutput<typeof createSessionEndpoint>> {
  // A refusal is returned and not thrown inside the transaction, so that the attempt is counted.
  const result = await database.transaction().execute(async (transaction) => {
    const email = await consumeChallenge(transaction, config, attempt);
    if (email instanceof ApiError) return email;
    const { id: userId } = await upsertUser(transaction, email);
    return {
      token: await createSession(transaction, userId),
      deviceToken: createDeviceToken(config.SECRET_KEY, email),
      user: await getUser(transaction, userId),
      spoilerSettings: await getSpoilerSettings(transaction, userId),
    };
  });
  if (result instanceof ApiError) throw result;
  return result;
}
