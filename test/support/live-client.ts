import { once } from 'node:events';

import {
  LIVE_SOCKET_PATH,
  type LiveChange,
  type LiveHello,
  liveMessageSchema,
} from '@combat/contract';
import { WebSocket } from 'ws';

/** Resolves once the socket is open, before it has sent its `hello`. */
export async function openLiveSocket(serverUrl: string) {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH);
  await once(socket, 'open');
  return socket;
}

/** Resolves once the server has answered the `hello`. */
export async function connectLiveSocket(serverUrl: string, token?: string) {
  const socket = await openLiveSocket(serverUrl);
  socket.send(JSON.stringify({ type: 'hello', token } satisfies LiveHello));
  await once(socket, 'message');
  return socket;
}

/** Returns an array that receives each later `change` message. */
export function collectChanges(socket: WebSocket) {
  const changes: LiveChange[] = [];
  socket.on('message', (payload: Buffer) => {
    const message = liveMessageSchema.parse(JSON.parse(payload.toString()));
    if (message.type === 'change') changes.push(message);
  });
  return changes;
}
