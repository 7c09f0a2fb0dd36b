import type { NotificationData } from '@combat/contract';

export interface PushContent {
  title: string;
  body: string;
  data: NotificationData;
}

export interface PushMessage extends PushContent {
  /** The device's push token. */
  to: string;
  /** A device that is offline until this time never gets the message. */
  expiresAt: Date;
}

/** `invalid_token`: the token will never work again. `reason` contains no token. */
export type PushFailure = { status: 'invalid_token' } | { status: 'failed'; reason: string };

/** The push service's answer to one message. */
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

/** What Apple or Google later answered to the push service. */
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** The most messages that a caller passes to one `sendMessages` call. */
  batchSize: number;
  /** The rate that all processes together stay under. */
  messagesPerSecond: number;
  /** Resolves to one ticket for each message, in order. Rejects when a request as a whole fails. */
  sendMessages(messages: readonly PushMessage[]): Promise<PushTicket[]>;
  /** By receipt id. A receipt that is not ready, or no longer stored, is absent. */
  getReceipts(receiptIds: readonly string[]): Promise<Map<string, PushReceipt>>;
}
