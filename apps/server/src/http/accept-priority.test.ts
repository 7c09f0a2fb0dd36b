import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, connect } from 'node:net';

import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { handleRequestsAfterAccepts, MAX_DEFERRAL_TURN_COUNT } from './accept-priority';

/** Returns how many of `connectionCount` waiting connections are accepted before one request. */
async function countAcceptsBeforeRequest(connectionCount: number) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const openSocket = () => connect((server.address() as AddressInfo).port, '127.0.0.1');
  const requestSocket = openSocket();
  const sendRequest = () => requestSocket.write('GET / HTTP/1.1\r\nhost: localhost\r\n\r\n');
  let acceptCount = 0;
  handleRequestsAfterAccepts(server, (_request, response) => response.end(String(acceptCount)));
  sendRequest();
  await once(requestSocket, 'data');

  server.on('connection', () => acceptCount++);
  const sockets = range(connectionCount).map(openSocket);
  onTestFinished(() => {
    for (const socket of [requestSocket, ...sockets]) socket.destroy();
    server.close();
  });
  server.once('connection', sendRequest);
  const [response] = (await once(requestSocket, 'data')) as [Buffer];
  return Number(response.toString().split('\r\n').at(-1));
}

test.each([1, 20])('a request follows the %i connections that wait', async (connectionCount) => {
  expect(await countAcceptsBeforeRequest(connectionCount)).toBe(connectionCount);
});

test('connections that keep arriving defer a request for a bounded number of turns', async () => {
  expect(await countAcceptsBeforeRequest(MAX_DEFERRAL_TURN_COUNT + 20)).toBe(
    MAX_DEFERRAL_TURN_COUNT,
  );
});
