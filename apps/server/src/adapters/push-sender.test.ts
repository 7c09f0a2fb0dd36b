import { randomUUID } from 'node:crypto';

import { addMs, HOUR_MS } from '@combat/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { FOREIGN_PUSH_TOKEN, startExpoPushServer } from '../../../../test/support/expo-push-server';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import type { PushMessage, PushTicket } from '../interfaces/push-sender';
import { createExpoPushSender } from './expo-push-sender';

const fake = (await setUpTestServer()).push.sender;
const expoServer = await startExpoPushServer();
const expoSender = createExpoPushSender(expoServer.environment);
afterAll(() => expoServer.close());
afterEach(() => expoServer.setFault(null));

function createMessage(to = `ExponentPushToken[${randomUUID()}]`): PushMessage {
  return {
    to,
    title: 'Result: Błachowicz vs Reyes',
    body: 'Błachowicz by KO/TKO',
    data: { type: 'results', eventId: randomUUID() },
    expiresAt: addMs(Date.now(), HOUR_MS),
  };
}

function listExpoMessages(token: string) {
  return expoServer.acceptedMessages.filter(({ to }) => to === token);
}

function getStatuses(tickets: PushTicket[]) {
  return tickets.map(({ status }) => status);
}

function getReceiptIds(tickets: PushTicket[]) {
  return tickets.flatMap((ticket) => (ticket.status === 'accepted' ? ticket.receiptId : []));
}

describe.each([
  {
    name: 'the fake',
    sender: fake,
    listMessages: (token: string) => fake.listPushes(token),
    invalidateToken: (token: string) => fake.invalidateToken(token),
  },
  {
    name: 'the Expo adapter',
    sender: expoSender,
    listMessages: (token: string) => Promise.resolve(listExpoMessages(token)),
    invalidateToken: (token: string) => Promise.resolve(expoServer.invalidateToken(token)),
  },
])('PushSender contract: $name', ({ sender, listMessages, invalidateToken }) => {
  test('delivers the token, title, body and data unchanged', async () => {
    const message = createMessage();
    const { to, title, body, data } = message;

    await sender.sendMessages([message]);

    expect(await listMessages(to)).toMatchObject([{ to, title, body, data }]);
  });

  test('returns tickets in message order, also past the size of one request', async () => {
    const messages = Array.from({ length: 250 }, () => createMessage());
    await invalidateToken(messages[170].to);

    const tickets = await sender.sendMessages(messages);

    expect(getStatuses(tickets)).toEqual(
      messages.map((_, index) => (index === 170 ? 'invalid_token' : 'accepted')),
    );
    expect(new Set(getReceiptIds(tickets)).size).toBe(249);
  });

  test('reports an uninstalled app in its receipt, and omits an unknown receipt', async () => {
    const messages = [createMessage(), createMessage()];
    const receiptIds = getReceiptIds(await sender.sendMessages(messages));
    await invalidateToken(messages[1].to);

    const receipts = await sender.getReceipts([...receiptIds, randomUUID()]);

    expect(Object.fromEntries(receipts)).toEqual({
      [receiptIds[0]]: { status: 'delivered' },
      [receiptIds[1]]: { status: 'invalid_token' },
    });
  });
});

describe('the Expo adapter', () => {
  test('sets the priority, the Android channel and the remaining lifetime', async () => {
    const message = createMessage();

    await expoSender.sendMessages([message]);

    const [sentMessage] = listExpoMessages(message.to);
    expect(sentMessage).toMatchObject({ priority: 'high', channelId: 'results' });
    expect(sentMessage.ttl).toBeGreaterThan(3500);
    expect(sentMessage.ttl).toBeLessThanOrEqual(3600);
  });

  test('a malformed token or another project’s token does not fail the rest of the batch', async () => {
    const messages = [
      createMessage('malformed'),
      createMessage(FOREIGN_PUSH_TOKEN),
      createMessage(),
    ];

    expect(getStatuses(await expoSender.sendMessages(messages))).toEqual([
      'invalid_token',
      'failed',
      'accepted',
    ]);
  });

  test('repeats a request after a 429', async () => {
    expoServer.setFault('rate_limit', 1);

    expect(getStatuses(await expoSender.sendMessages([createMessage()]))).toEqual(['accepted']);
  });

  test.each([
    ['rate_limit', { statusCode: 429 }],
    ['server_error', { statusCode: 500 }],
    ['unauthorized', { statusCode: 401 }],
    ['timeout', { cause: { code: 'UND_ERR_HEADERS_TIMEOUT' } }],
  ] as const)('rejects on a lasting %s', async (fault, expectedError) => {
    expoServer.setFault(fault);

    await expect(expoSender.sendMessages([createMessage()])).rejects.toMatchObject(expectedError);
  });
});
