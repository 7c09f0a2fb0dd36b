import { canChangeEventStatus, type EventStatus } from '@combat/domain';

import type { Transaction } from '../../database/connection';
import { type LockedEvent, requireState } from './event-rows';

export async function setEventStatus(
  transaction: Transaction,
  event: LockedEvent,
  status: EventStatus,
): Promise<void> {
  if (event.status === status) return;
  requireState(
    canChangeEventStatus(event.status, status),
    `A ${event.status} event cannot become ${status}.`,
  );
  requireState(
    status === 'live' || event.bouts.every((bout) => bout.status !== 'live'),
    'A bout is in progress. Post its result or undo its start first.',
  );
  // Calendars use rowVersion to notice a cancellation. Other steps must not conflict with an open editor.
  const isRevision = [event.status, status].includes('cancelled');
  await transaction
    .updateTable('events')
    .set({ status, rowVersion: event.rowVersion + Number(isRevision) })
    .where('id', '=', event.id)
    .execute();
}

/** Also starts the event. A null `segmentId` starts only the event. */
export async function startSegment(
  transaction: Transaction,
  event: LockedEvent,
  segmentId: string | null,
): Promise<void> {
  requireState(
    event.status === 'scheduled' || event.status === 'live',
    `The event is ${event.status}.`,
  );
  await setEventStatus(transaction, event, 'live');
  await transaction
    .updateTable('segments')
    .set({ startedAt: new Date() })
    .where('id', '=', segmentId)
    .where('startedAt', 'is', null)
    .execute();
}

export async function undoSegmentStart(
  transaction: Transaction,
  event: LockedEvent,
  segmentId: string,
): Promise<void> {
  requireState(
    event.bouts.every((bout) => bout.segmentId !== segmentId || bout.startedAt === null),
    'A bout of this segment has started. Undo its start first.',
  );
  await transaction
    .updateTable('segments')
    .set({ startedAt: null })
    .where('id', '=', segmentId)
    .execute();
}
