import { LIVE_HEARTBEAT_INTERVAL_MS, type LiveMessage } from '@combat/contract';
import type { WebSocket } from '@fastify/websocket';

/** About twenty cards. A client that falls further behind reconnects and refetches instead. */
export const MAX_BUFFERED_BYTES = 256 * 1024;

const TEXT_FRAME = { binary: false };

/** The sockets of this process that receive changes. */
export class LiveClients {
  private readonly sockets = new Set<WebSocket>();
  private readonly socketsByUserId = new Map<string, Set<WebSocket>>();

  get count(): number {
    return this.sockets.size;
  }

  /** `socket` must be open. `userId` is undefined for a guest. */
  addSocket(socket: WebSocket, userId: string | undefined): void {
    this.sockets.add(socket);
    startHeartbeat(socket);
    socket.on('close', () => this.sockets.delete(socket));
    if (userId === undefined) return;

    const userSockets = this.socketsByUserId.get(userId) ?? new Set();
    this.socketsByUserId.set(userId, userSockets.add(socket));
    socket.on('close', () => {
      userSockets.delete(socket);
      if (userSockets.size === 0) this.socketsByUserId.delete(userId);
    });
  }

  sendToAll(message: LiveMessage): void {
    sendMessage(this.sockets, message);
  }

  sendToUser(userId: string, message: LiveMessage): void {
    const userSockets = this.socketsByUserId.get(userId);
    if (userSockets) sendMessage(userSockets, message);
  }
}

/**
 * Drops a client that has not answered the previous ping. Each socket has its own timer: one for
 * 10,000 sockets would block the process for a third of a second.
 */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    // A browser answers a ping without telling the page.
    sendMessage([socket], { type: 'heartbeat' });
  }, LIVE_HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

/** Serializes `message` once; all sockets share the buffer. */
export function sendMessage(sockets: Iterable<WebSocket>, message: LiveMessage): void {
  const payload = Buffer.from(JSON.stringify(message));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(payload, TEXT_FRAME);
  }
}
