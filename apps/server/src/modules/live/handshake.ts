import { type LiveHello, liveHelloSchema, REQUEST_TIMEOUT_MS } from '@combat/contract';
import type { WebSocket } from '@fastify/websocket';
import { attempt } from 'es-toolkit';

const MAX_HELLO_BYTES = 1024;

/** RFC 6455, section 7.4.1. */
export const POLICY_VIOLATION_CODE = 1008;

/**
 * Resolves to the client's `hello`. If that is late or invalid, closes the socket and resolves to
 * undefined. Any further message closes the socket too, which bounds the work that it can cause.
 */
export function receiveHello(socket: WebSocket): Promise<LiveHello | undefined> {
  return new Promise((resolve) => {
    function refuseClient(): void {
      socket.close(POLICY_VIOLATION_CODE, 'Expected one hello message');
      resolve(undefined);
    }
    const timer = setTimeout(refuseClient, REQUEST_TIMEOUT_MS).unref();
    socket.once('message', (payload: Buffer) => {
      clearTimeout(timer);
      socket.once('message', refuseClient);
      const [, hello] = attempt(() =>
        liveHelloSchema.parse(JSON.parse(payload.toString('utf8', 0, MAX_HELLO_BYTES))),
      );
      if (hello) resolve(hello);
      else refuseClient();
    });
  });
}
