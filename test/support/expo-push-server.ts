import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { groupBy } from 'es-toolkit';
import type { ExpoPushMessage } from 'expo-server-sdk';

const ACCESS_TOKEN = 'loopback-access-token';
const MAX_MESSAGES_PER_REQUEST = 100;

/** A token of another Expo project, for which our access token is not valid. */
export const FOREIGN_PUSH_TOKEN = 'ExponentPushToken[foreign]';

/** `lost_response`: the messages are accepted, and the response never arrives. */
export type PushFault =
  'rate_limit' | 'server_error' | 'unauthorized' | 'timeout' | 'lost_response';

type Message = ExpoPushMessage & { to: string };
type Reply = [status: number, body: object];

function createErrorReply(status: number, code: string, details?: object): Reply {
  return [status, { errors: [{ code, message: code, details }] }];
}

/** A loopback server with the documented behaviour of the Expo push service. */
export async function startExpoPushServer() {
  const acceptedMessages: (Message & { acceptedAtMs: number })[] = [];
  const tokensByReceiptId = new Map<string, string>();
  const invalidTokens = new Set<string>();
  let fault: { name: PushFault | null; remainingCount: number } = { name: null, remainingCount: 0 };

  function getTokenError(token: string) {
    if (!invalidTokens.has(token)) return undefined;
    return {
      status: 'error',
      message: `${token} is not registered`,
      details: { error: 'DeviceNotRegistered' },
    };
  }

  function acceptMessage(message: Message) {
    const id = randomUUID();
    tokensByReceiptId.set(id, message.to);
    acceptedMessages.push({ ...message, acceptedAtMs: performance.now() });
    return { status: 'ok', id };
  }

  function sendMessages(messages: Message[]): Reply {
    const tokens = messages.map(({ to }) => to);
    if (tokens.length > MAX_MESSAGES_PER_REQUEST)
      return createErrorReply(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (tokens.includes(FOREIGN_PUSH_TOKEN)) {
      const projects = groupBy(tokens, (token) =>
        token === FOREIGN_PUSH_TOKEN ? '@other/app' : '@own/app',
      );
      return tokens.length > 1
        ? createErrorReply(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects)
        : createErrorReply(403, 'UNAUTHORIZED');
    }
    return [
      200,
      { data: messages.map((message) => getTokenError(message.to) ?? acceptMessage(message)) },
    ];
  }

  function getReceipts(ids: string[]): Reply {
    const receipts: Record<string, object> = {};
    for (const id of ids) {
      const token = tokensByReceiptId.get(id);
      if (token) receipts[id] = getTokenError(token) ?? { status: 'ok' };
    }
    return [200, { data: receipts }];
  }

  async function getReply(request: IncomingMessage): Promise<Reply | undefined> {
    const body = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    const faultName = fault.remainingCount-- > 0 ? fault.name : null;
    if (faultName === 'timeout') return undefined;
    if (faultName === 'rate_limit') return createErrorReply(429, 'TOO_MANY_REQUESTS');
    if (faultName === 'server_error') return createErrorReply(500, 'INTERNAL_SERVER_ERROR');
    if (
      faultName === 'unauthorized' ||
      request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`
    ) {
      return createErrorReply(401, 'UNAUTHORIZED');
    }
    if (request.url === '/--/api/v2/push/getReceipts')
      return getReceipts((body as { ids: string[] }).ids);
    if (request.url !== '/--/api/v2/push/send') return createErrorReply(404, 'NOT_FOUND');
    const reply = sendMessages(body as Message[]);
    return faultName === 'lost_response' ? undefined : reply;
  }

  const server = createServer((request, response) => {
    getReply(request).then(
      (reply) => reply && response.writeHead(reply[0]).end(JSON.stringify(reply[1])),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    /** The production server's variables for this server. */
    environment: {
      EXPO_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      EXPO_ACCESS_TOKEN: ACCESS_TOKEN,
    },
    /** Oldest first. */
    acceptedMessages,
    invalidateToken: (token: string) => void invalidTokens.add(token),
    /** Applies to the next `requestCount` requests. */
    setFault(name: PushFault | null, requestCount = Infinity) {
      fault = { name, remainingCount: requestCount };
    },
    async close() {
      const closing = once(server.close(), 'close');
      server.closeAllConnections();
      await closing;
    },
  };
}
