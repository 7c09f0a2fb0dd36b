import { once } from 'node:events';

import {
  LIVE_SOCKET_PATH,
  type LiveChange,
  type LiveHello,
  liveMessageSchema,
  type LiveReady,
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
  await exchangeHello(socket, token);
  return socket;
}

export async function exchangeHello(socket: WebSocket, token?: string) {
  socket.send(JSON.stringify({ type: 'hello', token } satisfies LiveHello));
  const [payload] = (await once(socket, 'message')) as [Buffer];
  return JSON.parse(payload.toString()) as LiveReady;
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
