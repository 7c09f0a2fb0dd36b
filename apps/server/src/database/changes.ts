import type { CacheTag } from '@combat/contract';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from './connection';

export const CHANGE_CHANNEL = 'changes';

/** Keeps each payload under NOTIFY's limit of 8,000 bytes. */
const MAX_TAGS_PER_NOTIFICATION = 100;

export interface Change {
  tags: CacheTag[];
  /** Present when the change concerns one account only. */
  userId?: string;
}

/** On commit, every API process evicts `tags` and notifies its connected apps. */
export async function publishChange(
  transaction: Database,
  tags: readonly CacheTag[],
): Promise<void> {
  for (const tagChunk of chunk([...new Set(tags)], MAX_TAGS_PER_NOTIFICATION)) {
    await sendNotification(transaction, { tags: tagChunk });
  }
}

/** Like `publishChange`, but only the apps signed in as `userId` are told. */
export async function publishUserChange(
  transaction: Database,
  userId: string,
  tags: CacheTag[],
): Promise<void> {
  await sendNotification(transaction, { tags, userId });
}

async function sendNotification(transaction: Database, change: Change): Promise<void> {
  await sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify(change)})`.execute(transaction);
}
