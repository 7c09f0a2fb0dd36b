import './message-event-polyfill';

import {
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_SOCKET_PATH,
  type LiveHello,
  type LiveMessage,
  liveMessageSchema,
  REQUEST_TIMEOUT_MS,
} from '@combat/contract';
import { SECOND_MS } from '@combat/domain';
import ReconnectingWebSocket from 'partysocket/ws';

const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;
const IDLE_TIMEOUT_MS = LIVE_HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS;

interface LiveSocketOptions {
  apiUrl: string;
  /** Undefined for a guest. */
  token: string | undefined;
  onMessage: (message: LiveMessage) => void;
}

/** Connects, and reconnects with backoff until the returned function is called. */
export function openLiveSocket({ apiUrl, token, onMessage }: LiveSocketOptions): () => void {
  // partysocket has no jitter. Without it, the clients of a restarted server return all at once.
  const jitterFactor = 1 + Math.random();
  const socket = new ReconnectingWebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH, null, {
    minReconnectionDelay: MIN_RECONNECT_DELAY_MS * jitterFactor,
    maxReconnectionDelay: MAX_RECONNECT_DELAY_MS * jitterFactor,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: REQUEST_TIMEOUT_MS,
  });

  // A change of network leaves the socket open and silent.
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => socket.reconnect(), IDLE_TIMEOUT_MS);
  }

  socket.onopen = () => {
    restartIdleTimer();
    socket.send(JSON.stringify({ type: 'hello', token } satisfies LiveHello));
  };
  socket.onmessage = ({ data }) => {
    restartIdleTimer();
    const message = liveMessageSchema.safeParse(JSON.parse(String(data)));
    if (message.success) onMessage(message.data);
  };
  socket.onclose = () => clearTimeout(idleTimer);

  return () => {
    // A message that is on its way may belong to an account that has signed out.
    socket.onmessage = null;
    socket.close();
    clearTimeout(idleTimer);
  };
}
