import type { AdminListQuery, Broadcast, BroadcastHealth } from '@combat/contract/admin';
import { addMs, DAY_MS, hasPassed, SECOND_MS } from '@combat/domain';
import { type Selectable, sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database, Transaction } from '../../database/connection';
import type { Broadcasts } from '../../database/generated-types';
import { matchSubstring } from '../../database/like-pattern';
import { createFieldError, createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { createMediaAsset, endMediaAsset } from '../media';
import type { LadderRendition, SourceFormat } from '../transcoding';
import { setEventStream } from '../videos';

const SIGNAL_TIMEOUT_MS = 3 * SECOND_MS;
const ABANDONMENT_TIMEOUT_MS = DAY_MS;

/** A late retry would disconnect the encoder that has the new key. */
const MAX_DISCONNECT_ATTEMPTS = 4;

interface JsonColumns {
  ladder: LadderRendition[] | null;
  feedFormat: SourceFormat | null;
  health: BroadcastHealth | null;
}
export type BroadcastRow = Omit<Selectable<Broadcasts>, keyof JsonColumns> & JsonColumns;

export function getBroadcastStatus(broadcast: BroadcastRow, nowMs: number): Broadcast['status'] {
  const { endedAt, leaseExpiresAt, feedReceivedAt } = broadcast;
  if (endedAt) return 'ended';
  if (hasPassed(addMs(leaseExpiresAt, SIGNAL_TIMEOUT_MS), nowMs)) return 'no_worker';
  if (!feedReceivedAt) return 'waiting';
  return hasPassed(addMs(feedReceivedAt, SIGNAL_TIMEOUT_MS), nowMs) ? 'signal_lost' : 'receiving';
}

export function selectBroadcasts(
  database: Database,
  query: AdminListQuery,
): Promise<{ items: BroadcastRow[]; total: number }> {
  const selection = database
    .selectFrom('broadcasts')
    .selectAll()
    .where(matchSubstring('name', query.q));
  return selectAdminList(database, selection.$castTo<BroadcastRow>(), query);
}

export function loadBroadcast(database: Database, id: string): Promise<BroadcastRow> {
  return database
    .selectFrom('broadcasts')
    .selectAll()
    .where('id', '=', id)
    .$castTo<BroadcastRow>()
    .executeTakeFirstOrThrow(() => createNotFoundError('broadcast'));
}

export async function insertBroadcast(
  transaction: Transaction,
  { eventId, ...input }: { eventId: string | null; name: string | null },
): Promise<BroadcastRow> {
  const eventName = eventId && (await lockEventWithoutBroadcast(transaction, eventId)).name;
  const name = input.name ?? eventName;
  if (!name) throw createFieldError('name', 'Choose an event or enter a name');

  const { id: assetId } = await createMediaAsset(transaction, { name, source: 'broadcast' });
  if (eventId) await setEventStream(transaction, eventId, assetId);
  const createdAt = new Date();
  return transaction
    .insertInto('broadcasts')
    .values({ name, eventId, assetId, createdAt, leaseExpiresAt: createdAt })
    .returningAll()
    .$castTo<BroadcastRow>()
    .executeTakeFirstOrThrow();
}

export async function incrementKeyVersion(
  transaction: Transaction,
  id: string,
): Promise<BroadcastRow> {
  await enqueueDisconnection(transaction, id);
  return transaction
    .updateTable('broadcasts')
    .set({ keyVersion: sql`key_version + 1` })
    .where('id', '=', id)
    .returningAll()
    .$castTo<BroadcastRow>()
    .executeTakeFirstOrThrow(() => createNotFoundError('broadcast'));
}

/** Revokes the lease, so no media segment follows the end of the recording. Idempotent. */
export async function closeBroadcast(transaction: Transaction, id: string): Promise<void> {
  const { assetId, endedAt } = await loadBroadcast(transaction, id);
  if (endedAt) return;
  await transaction
    .updateTable('broadcasts')
    .set({ endedAt: new Date(), leaseId: null, health: null })
    .where('id', '=', id)
    .execute();
  await endMediaAsset(transaction, assetId);
  await enqueueDisconnection(transaction, id);
}

/** Ends each broadcast whose last signal and last video start are both more than a day old. */
export async function closeAbandonedBroadcasts(database: Database): Promise<void> {
  const cutoff = addMs(Date.now(), -ABANDONMENT_TIMEOUT_MS);
  const lastActivityAt = sql<Date>`
    greatest(feed_received_at, (select max(starts_at) from videos where asset_id = broadcasts.asset_id))
  `;
  const broadcasts = await database
    .selectFrom('broadcasts')
    .select('id')
    .where('endedAt', 'is', null)
    .where(lastActivityAt, '<', cutoff)
    .execute();
  for (const { id } of broadcasts) {
    await database.transaction().execute((transaction) => closeBroadcast(transaction, id));
  }
}

async function lockEventWithoutBroadcast(
  transaction: Transaction,
  eventId: string,
): Promise<{ name: string }> {
  const event = await transaction
    .selectFrom('events')
    .leftJoin('broadcasts', (join) =>
      join.onRef('eventId', '=', 'events.id').on('endedAt', 'is', null),
    )
    .select(['events.name', 'broadcasts.id as openBroadcastId'])
    .where('events.id', '=', eventId)
    .forNoKeyUpdate('events')
    .executeTakeFirstOrThrow(() => createFieldError('eventId', 'This event does not exist'));
  if (event.openBroadcastId) {
    throw createFieldError('eventId', 'This event already has a broadcast that has not ended');
  }
  return event;
}

function enqueueDisconnection(transaction: Transaction, broadcastId: string): Promise<void> {
  const options = { maxAttempts: MAX_DISCONNECT_ATTEMPTS };
  return enqueueJob(transaction, 'disconnectEncoder', { broadcastId }, options);
}
