import { createSession } from '@combat/contract';
import { execaNode } from 'execa';
import { expect, onTestFinished, test } from 'vitest';

import { getFreePort } from '../../../../test/support/ports';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { getCliPath } from '../../../../test/support/server-process';
import { startStripeServer } from '../../../../test/support/stripe-server';

const server = await setUpTestServer();

async function runCli(args: string[], variables: Record<string, string> = {}) {
  const { DATABASE_URL, PUBLIC_URL, SECRET_KEY } = server.context.config;
  const env = {
    DATABASE_URL,
    PUBLIC_URL,
    SECRET_KEY,
    SMTP_URL: server.email.smtpUrl,
    EMAIL_FROM: 'no-reply@example.com',
    MEDIA_DIRECTORY: server.mediaDirectory,
    ...variables,
  };
  return execaNode(await getCliPath(), args, {
    cwd: server.mediaDirectory,
    nodeOptions: [],
    extendEnv: false,
    env,
    reject: false,
  });
}

test('grant-role creates the account, and issue-code signs it in without an email', async () => {
  await runCli(['grant-role', 'First.Admin@example.com', 'admin']);

  const { stdout } = await runCli(['issue-code', 'first.admin@example.com']);

  const [, challengeId, code] = /challengeId=(\S+) .* (\d{6})/.exec(stdout);
  expect(
    (await server.guest.call(createSession, { body: { challengeId, code } })).user.staffRole,
  ).toBe('admin');
  expect(server.email.listEmails()).toEqual([]);
});

test.each([
  [['grant-role', 'nobody', 'admin'], {}, "argument 'email'"],
  [['grant-role', 'nobody@example.com', 'owner'], {}, "argument 'role'"],
  [['issue-code', 'nobody@example.com'], {}, 'email: nobody@example.com has no staff role'],
  [['migrate'], { DATABASE_URL: '' }, 'DATABASE_URL: Required'],
  [['check-config'], { SECRET_KEY: '' }, 'SECRET_KEY: Required'],
])(
  '%j with %j fails, names the field and creates no account',
  async (args, variables, expectedMessage) => {
    expect(await runCli(args, variables)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
    expect(
      await server.database
        .selectFrom('users')
        .select('id')
        .where('email', 'like', 'nobody%')
        .execute(),
    ).toEqual([]);
  },
);

test('check-config reports each service, prints the webhook URLs and fails on a bad one', async () => {
  const stripe = await startStripeServer(() => undefined);
  onTestFinished(() => stripe.close());

  const passed = await runCli(['check-config'], stripe.environment);
  const failed = await runCli(['check-config'], {
    ...stripe.environment,
    STRIPE_SECRET_KEY: 'sk_wrong',
    SMTP_URL: `smtp://127.0.0.1:${await getFreePort()}`,
  });

  expect([passed.exitCode, passed.stdout.match(/: ok/g).length]).toEqual([0, 4]);
  expect(passed.stdout).toContain(`Stripe webhook: ${server.url}/webhooks/stripe`);
  expect([failed.exitCode, failed.stdout.match(/\(\S+\): FAILED/g)]).toEqual([
    1,
    ['(SMTP_URL): FAILED', '(STRIPE_*): FAILED'],
  ]);
});
