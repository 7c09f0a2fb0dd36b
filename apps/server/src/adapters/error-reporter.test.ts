import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { createErrorReporter } from './error-reporter';

test('an error reaches Sentry with the user id, and without an email address', async () => {
  const envelopes: string[] = [];
  const sentry = Fastify({ forceCloseConnections: true });
  sentry.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  sentry.post('/api/1/envelope/', ({ body }) => ({ envelopeCount: envelopes.push(String(body)) }));
  const url = await sentry.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => sentry.close());
  const reporter = await createErrorReporter({ SENTRY_DSN: `${url.replace('//', '//key@')}/1` });

  reporter.reportError(new Error('Mailbox fan@example.com is full'), {
    source: 'sendTicketEmail',
    userId: 'user-1',
  });

  await expect.poll(() => envelopes).toHaveLength(1);
  expect(JSON.parse(envelopes[0].split('\n')[2])).toMatchObject({
    user: { id: 'user-1' },
    tags: { source: 'sendTicketEmail' },
    exception: { values: [{ value: 'Mailbox [email] is full' }] },
  });
});
