import { ApiError } from '@combat/contract';
import type { Selectable } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import type { Bouts, Events, Segments } from '../../database/generated-types';
import { createNotFoundError } from '../../http/errors';

export type BoutRow = Selectable<Bouts>;
export type SegmentRow = Selectable<Segments>;

/** An event and its card, read under the lock that serializes all writes to them. */
export interface LockedEvent extends Selectable<Events> {
  segments: SegmentRow[];
  bouts: BoutRow[];
}

/** The update of `changeCount` takes the lock. */
export async function lockEvent(transaction: Transaction, eventId: string): Promise<LockedEvent> {
  const event = await transaction
    .updateTable('events')
    .set((builder) => ({ changeCount: builder('changeCount', '+', 1) }))
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  const segments = transaction.selectFrom('segments').selectAll().where('eventId', '=', eventId);
  const bouts = transaction.selectFrom('bouts').selectAll().where('eventId', '=', eventId);
  return { ...event, segments: await segments.execute(), bouts: await bouts.execute() };
}

export async function getParentEventId(
  database: Database,
  child: 'bout' | 'segment',
  childId: string,
): Promise<string> {
  const { eventId } = await database
    .selectFrom(`${child}s`)
    .select('eventId')
    .where('id', '=', childId)
    .executeTakeFirstOrThrow(() => createNotFoundError(child));
  return eventId;
}

export function getBout<Bout extends { id: string }>(bouts: Bout[], boutId: string): Bout {
  const bout = bouts.find(({ id }) => id === boutId);
  if (!bout) throw createNotFoundError('bout');
  return bout;
}

/** Throws a 409 with `message` when the event's state does not allow an operation. */
export function requireState(isAllowed: boolean, message: string): void {
  if (!isAllowed) throw new ApiError(409, 'invalid_state', message);
}
