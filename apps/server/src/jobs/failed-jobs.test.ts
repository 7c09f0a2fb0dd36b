import { DAY_MS } from '@combat/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { buyTickets, createTier } from '../../../../test/support/factories/tickets';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { enqueueJob } from './enqueue-job';

const server = await setUpTestServer({
  dependencies: {
    errorReporter: { reportError: () => undefined },
    mailer: {
      sendEmail: ({ to }) => Promise.reject(new Error(`550 No such user: ${to}`)),
      verifyConnection: () => Promise.resolve(),
    },
  },
});

async function runRetentionJob(elapsedMs: number) {
  await server.advanceTime(elapsedMs);
  await enqueueJob(server.database, 'deleteFailedJobs', {});
  await server.runDueJobs();
  const { rows } = await sql`
    select max_attempts, last_error from graphile_worker.jobs
    where task_identifier = 'sendTicketEmail' order by max_attempts
  `.execute(server.database);
  return rows;
}

test('a failed job stores no email address, and is deleted 30 days after its last attempt', async () => {
  const tier = await createTier(server.database);
  const order = await buyTickets(server.payments.gateway, await server.createUser(), tier.id, 1);
  const payload = { orderId: order.id, status: 'paid' } as const;
  await enqueueJob(server.database, 'sendTicketEmail', payload, { maxAttempts: 1 });
  await server.runDueJobs();
  const lastError = '550 No such user: [email]';

  expect(await runRetentionJob(29 * DAY_MS)).toEqual([
    { maxAttempts: 1, lastError },
    { maxAttempts: 25, lastError },
  ]);
  expect(await runRetentionJob(2 * DAY_MS)).toEqual([{ maxAttempts: 25, lastError }]);
});
