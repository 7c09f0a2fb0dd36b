import { randomUUID } from 'node:crypto';

import * as api from '@combat/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer({
  environment: { REVIEWER_EMAIL: 'reviewer@example.com', REVIEWER_CODE: '246810' },
});

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email: string, deviceToken?: string) {
  const { challengeId } = await server.guest.call(api.requestSignInCode, {
    body: { email, deviceToken },
  });
  const [code] = /\d{6}/.exec(server.email.listEmails(email.trim())[0].text);
  return { challengeId, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function submitCode(challengeId: string, code: string) {
  return server.guest.call(api.createSession, { body: { challengeId, code } });
}

async function signIn(email: string, deviceToken?: string) {
  const { challengeId, code } = await requestCode(email, deviceToken);
  return submitCode(challengeId, code);
}

async function exhaustFailureLimit(email: string) {
  for (let codeIndex = 0; codeIndex < 2; codeIndex++) {
    const { challengeId, wrongCode } = await requestCode(email);
    await Promise.allSettled(Array.from({ length: 5 }, () => submitCode(challengeId, wrongCode)));
  }
}

test('an emailed code signs in to one account for any letter case of the address', async () => {
  const first = await signIn(' Ada@Example.com ');
  const second = await signIn('ada@example.com');

  expect(await server.createClient(second.token).call(api.getMe)).toMatchObject({
    id: first.user.id,
    authSubject: 'ada@example.com',
    entitlement: 'none',
  });
});

test('50 parallel wrong codes consume five attempts, and the right code is then refused', async () => {
  const { challengeId, code, wrongCode } = await requestCode(createEmail());

  const errors = await Promise.all(
    Array.from({ length: 50 }, () => submitCode(challengeId, wrongCode).catch((error) => error)),
  );

  expect(countBy(errors, (error) => error.code)).toEqual({ code_incorrect: 5, code_expired: 45 });
  await expect(submitCode(challengeId, code)).rejects.toMatchObject({
    status: 401,
    code: 'code_expired',
  });
});

test('a code works once, also when it is submitted in parallel', async () => {
  const { challengeId, code } = await requestCode(createEmail());

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => submitCode(challengeId, code)),
  );

  expect(countBy(results, (result) => result.status)).toEqual({ fulfilled: 1, rejected: 4 });
});

test('a code expires after 10 minutes', async () => {
  const { challengeId, code } = await requestCode(createEmail());
  await server.advanceTime(10 * MINUTE_MS);

  await expect(submitCode(challengeId, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('the failure limit of an address survives a resend and ends after an hour', async () => {
  const email = createEmail();
  const unusedChallenge = await requestCode(email);
  await exhaustFailureLimit(email);

  await expect(submitCode(unusedChallenge.challengeId, unusedChallenge.code)).rejects.toMatchObject(
    { status: 429 },
  );
  await expect(requestCode(email)).rejects.toMatchObject({ status: 429 });
  await server.advanceTime(HOUR_MS);
  expect((await signIn(email)).user.authSubject).toBe(email);
});

test('failures from other devices do not lock out a device that has signed in before', async () => {
  const email = createEmail();
  const owner = await signIn(email);
  const otherUser = await signIn(createEmail());
  await exhaustFailureLimit(email);

  await expect(requestCode(email, otherUser.deviceToken)).rejects.toMatchObject({ status: 429 });
  expect((await signIn(email, owner.deviceToken)).user.id).toBe(owner.user.id);
});

test('an address receives at most 10 codes in an hour', async () => {
  const email = createEmail();

  await Promise.allSettled(Array.from({ length: 15 }, () => requestCode(email)));

  expect(server.email.listEmails(email)).toHaveLength(10);
});

test('the session token has 256 bits and is stored as a hash', async () => {
  const { token, user } = await signIn(createEmail());
  const tokenBytes = Buffer.from(token, 'base64url');

  const { tokenHash } = await server.database
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();

  expect(tokenBytes).toHaveLength(32);
  expect([tokenBytes, Buffer.from(token)]).not.toContainEqual(tokenHash);
});

test('signing out ends only that session', async () => {
  const phone = await server.createUser();
  const laptop = await server.createUser({ email: phone.email });

  await phone.call(api.deleteSession);

  await expect(phone.call(api.getMe)).rejects.toMatchObject({ status: 401 });
  expect((await laptop.call(api.getMe)).id).toBe(phone.id);
});

test('a session in use is extended, and an unused one expires after 180 days', async () => {
  const activeUser = await server.createUser();
  const inactiveUser = await server.createUser();

  await server.advanceTime(100 * DAY_MS);
  await activeUser.call(api.getMe);
  await server.advanceTime(100 * DAY_MS);

  expect((await activeUser.call(api.getMe)).id).toBe(activeUser.id);
  await expect(inactiveUser.call(api.getMe)).rejects.toMatchObject({ status: 401 });
});

test('the reviewer code is reusable until the account has a staff role', async () => {
  const email = 'reviewer@example.com';
  async function signInAsReviewer() {
    const { challengeId } = await server.guest.call(api.requestSignInCode, { body: { email } });
    return submitCode(challengeId, '246810');
  }

  expect((await signInAsReviewer()).user.id).toBe((await signInAsReviewer()).user.id);
  expect(server.email.listEmails(email)).toEqual([]);

  await server.createUser({ email, staffRole: 'editor' });
  await expect(signInAsReviewer()).rejects.toMatchObject({ code: 'code_incorrect' });
});
