import { SECOND_MS } from '@combat/domain';
import { once } from 'es-toolkit';
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';
import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config/parse-environment';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../interfaces/push-sender';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Any other token is invalid without asking Expo. */
const PUSH_TOKEN_PATTERN = /^Expo(nent)?PushToken\[[^\]]+\]$/;

const expoPushConfigSchema = z.object({
  /** Required if the Expo project has enhanced security for push notifications. */
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://exp.host'),
  /** Expo's limit for each project. */
  PUSH_MESSAGES_PER_SECOND: z.coerce.number().int().min(100).default(600),
  /** A batch is sent as parallel requests of 100 messages. The SDK makes six at a time. */
  PUSH_BATCH_SIZE: z.coerce.number().int().min(1).max(600).default(100),
});

/** `details` lists the request's tokens by project. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

type TicketEntry = [pushToken: string, ticket: PushTicket];

/** The service needs no credentials by default, so alerts are always enabled. */
export function createExpoPushSender(environment: Environment): PushSender {
  const config = parseEnvironment(expoPushConfigSchema, environment);
  // A process that only serves the API never loads the SDK.
  const loadClient = once(async () => {
    const [{ Expo }, { Pool }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
    return new Expo({
      accessToken: config.EXPO_ACCESS_TOKEN,
      // The SDK has no timeout option.
      httpAgent: new Pool(new URL(config.EXPO_BASE_URL).origin, {
        connectTimeout: REQUEST_TIMEOUT_MS,
        headersTimeout: REQUEST_TIMEOUT_MS,
        bodyTimeout: REQUEST_TIMEOUT_MS,
      }),
    });
  });

  return {
    batchSize: config.PUSH_BATCH_SIZE,
    messagesPerSecond: config.PUSH_MESSAGES_PER_SECOND,

    async sendMessages(messages) {
      const client = await loadClient();
      const chunks = client.chunkPushNotifications(
        messages.filter(({ to }) => PUSH_TOKEN_PATTERN.test(to)).map(toExpoMessage),
      );
      const entries = await Promise.all(chunks.map((chunk) => sendChunk(client, chunk)));
      const ticketsByToken = new Map(entries.flat());
      return messages.map(({ to }) => ticketsByToken.get(to) ?? { status: 'invalid_token' });
    },

    async getReceipts(receiptIds) {
      const client = await loadClient();
      const receipts = new Map<string, PushReceipt>();
      for (const chunk of client.chunkPushNotificationReceiptIds([...receiptIds])) {
        for (const [id, receipt] of Object.entries(
          await client.getPushNotificationReceiptsAsync(chunk),
        )) {
          receipts.set(id, receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt));
        }
      }
      return receipts;
    },
  };
}

/** Expo refuses a request that mixes projects, and anyone can register another project's token. */
async function sendChunk(client: Expo, messages: ExpoPushMessage[]): Promise<TicketEntry[]> {
  try {
    return await requestTickets(client, messages);
  } catch (error) {
    const tokensByProject = mixedProjectsErrorSchema.safeParse(error).data?.details;
    if (!tokensByProject) throw error;
    const entries: TicketEntry[] = [];
    for (const [project, tokens] of Object.entries(tokensByProject)) {
      const projectMessages = messages.filter(({ to }) => tokens.includes(String(to)));
      // Another project can refuse our credentials permanently. A retry would stall the fan-out.
      const failure: PushFailure = {
        status: 'failed',
        reason: `Request for project ${project} failed`,
      };
      entries.push(
        ...(await requestTickets(client, projectMessages).catch(() =>
          tokens.map((token): TicketEntry => [token, failure]),
        )),
      );
    }
    return entries;
  }
}

async function requestTickets(client: Expo, messages: ExpoPushMessage[]): Promise<TicketEntry[]> {
  const tickets = await client.sendPushNotificationsAsync(messages);
  return tickets.map((ticket, index) => [String(messages[index]?.to), toTicket(ticket)]);
}

function toExpoMessage({ expiresAt, ...message }: PushMessage): ExpoPushMessage {
  return {
    ...message,
    ttl: Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / SECOND_MS)),
    priority: 'high',
    sound: 'default',
    channelId: message.data.type,
  };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toFailure(ticket);
}

function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  return details?.error === 'DeviceNotRegistered'
    ? { status: 'invalid_token' }
    : { status: 'failed', reason: details?.error ?? 'UnknownError' };
}
