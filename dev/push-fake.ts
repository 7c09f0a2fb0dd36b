import type {
  PushContent,
  PushReceipt,
  PushSender,
  PushTicket,
} from '@combat/server/interfaces/push-sender';
import type pg from 'pg';

const MAX_LISTED_PUSH_COUNT = 1000;

const SCHEMA = /* sql */ `
  create table if not exists dev.pushes (
    id bigint generated always as identity primary key,
    push_token text not null,
    title text not null,
    body text not null,
    data json not null,
    sent_at timestamptz not null
  );
  create index if not exists pushes_by_token on dev.pushes (push_token, id);
  create table if not exists dev.invalid_push_tokens (push_token text primary key);
`;

export interface LoggedPush extends PushContent {
  id: number;
  to: string;
  sentAt: Date;
}

export interface PushFake extends PushSender {
  /** Newest first. */
  listPushes(to?: string): Promise<LoggedPush[]>;
  /** As if the app were uninstalled: later tickets and receipts report the token as invalid. */
  invalidateToken(pushToken: string): Promise<void>;
}

/** Logs messages in the `dev` schema instead of sending them. */
export async function createPushFake(pool: pg.Pool): Promise<PushFake> {
  await pool.query(SCHEMA);
  return {
    batchSize: 100,
    messagesPerSecond: 600,

    async sendMessages(messages) {
      const { rows } = await pool.query<{ id: number; to: string }>(
        `insert into dev.pushes (push_token, title, body, data, sent_at)
         select "to", title, body, data, $2
         from json_to_recordset($1) as message ("to" text, title text, body text, data json)
         where "to" not in (select push_token from dev.invalid_push_tokens)
         returning id, push_token as "to"`,
        [JSON.stringify(messages), new Date()],
      );
      return messages.map((message): PushTicket => {
        const push = rows.find(({ to }) => to === message.to);
        return push
          ? { status: 'accepted', receiptId: String(push.id) }
          : { status: 'invalid_token' };
      });
    },

    async getReceipts(receiptIds) {
      const { rows } = await pool.query<{ id: string; isInvalid: boolean }>(
        `select id::text, push_token in (select push_token from dev.invalid_push_tokens) as "isInvalid"
         from dev.pushes where id::text = any($1)`,
        [receiptIds],
      );
      return new Map<string, PushReceipt>(
        rows.map(({ id, isInvalid }) => [
          id,
          { status: isInvalid ? 'invalid_token' : 'delivered' },
        ]),
      );
    },

    async listPushes(to) {
      const { rows } = await pool.query<LoggedPush>(
        `select id, push_token as "to", title, body, data, sent_at as "sentAt" from dev.pushes
         where $1::text is null or push_token = $1 order by id desc limit $2`,
        [to, MAX_LISTED_PUSH_COUNT],
      );
      return rows;
    },

    async invalidateToken(pushToken) {
      await pool.query('insert into dev.invalid_push_tokens values ($1) on conflict do nothing', [
        pushToken,
      ]);
    },
  };
}
