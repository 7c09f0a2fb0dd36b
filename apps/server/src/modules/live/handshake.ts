import { once } from 'node:events';

import { type LiveHello, liveHelloSchema, REQUEST_TIMEOUT_MS } from '@combat/contract';
import type { WebSocket } from '@fastify/websocket';

const MAX_HELLO_BYTES = 1024;

/** RFC 6455, section 7.4.1. */
export const POLICY_VIOLATION_CODE = 1008;

/**
 * Resolves to the client's `hello`. If that is late or invalid, closes the socket and resolves to
 * undefined. Any further message closes the socket too, which bounds the work that it can cause.
 */
export async function receiveHello(socket: WebSocket): Promise<LiveHello | undefined> {
  const refuseClient = (): void =>
    socket.close(POLICY_VIOLATION_CODE, 'Expected one hello message');
  socket.once('message', () => socket.once('message', refuseClient));
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const [payload] = (await once(socket, 'message', { signal })) as [Buffer];
    return liveHelloSchema.parse(JSON.parse(payload.toString('utf8', 0, MAX_HELLO_BYTES)));
  } catch {
    refuseClient();
    return undefined;
  }
}
