import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { LIVE_HEARTBEAT_INTERVAL_MS, type LiveMessage } from '@combat/contract';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { type ClientOptions, WebSocket, WebSocketServer } from 'ws';

import { LiveClients, MAX_BUFFERED_BYTES } from './live-clients';

/** About 110 kB. */
const LARGE_MESSAGE: LiveMessage = {
  type: 'change',
  tags: Array.from({ length: 10_000 }, () => 'fighters'),
  events: [],
  maxJitterMs: { public: 0, user: 0 },
};

const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
await once(socketServer, 'listening');
afterAll(() => socketServer.close());

async function addClient(clients: LiveClients, options?: ClientOptions) {
  const client = new WebSocket(
    `ws://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    options,
  );
  onTestFinished(() => client.terminate());
  const [connection] = await Promise.all([once(socketServer, 'connection'), once(client, 'open')]);
  const serverSocket = connection[0] as WebSocket;
  clients.addSocket(serverSocket, undefined);
  return { client, serverSocket };
}

test('a client that stops reading is dropped at a bounded buffer, and the others stay', async () => {
  const clients = new LiveClients();
  const slow = await addClient(clients);
  const fast = await addClient(clients);
  slow.client.pause();

  while (slow.serverSocket.readyState === WebSocket.OPEN) {
    expect(slow.serverSocket.bufferedAmount).toBeLessThan(2 * MAX_BUFFERED_BYTES);
    clients.sendToAll(LARGE_MESSAGE);
    await once(fast.client, 'message');
  }

  await expect.poll(() => clients.count).toBe(1);
  expect(fast.serverSocket.readyState).toBe(WebSocket.OPEN);
});

test('a client that does not answer one heartbeat is dropped at the next', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const clients = new LiveClients();
  const unresponsiveClient = await addClient(clients, { autoPong: false });
  const responsiveClient = await addClient(clients);

  vi.advanceTimersByTime(LIVE_HEARTBEAT_INTERVAL_MS);
  await once(responsiveClient.serverSocket, 'pong');
  vi.advanceTimersByTime(LIVE_HEARTBEAT_INTERVAL_MS);

  await once(unresponsiveClient.serverSocket, 'close');
  expect(responsiveClient.serverSocket.readyState).toBe(WebSocket.OPEN);
});
