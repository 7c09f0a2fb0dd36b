import type { BoutResultInput, ResultPrecondition } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';

import type { Transaction } from '../../database/connection';
import { createFieldError } from '../../http/errors';
import { assertResultUnchanged, toResultColumns } from './bout-results';
import { type BoutRow, getBout, type LockedEvent, requireState } from './event-rows';
import { startSegment } from './event-steps';

/** Also starts the bout's segment and event. */
export async function startBout(
  transaction: Transaction,
  event: LockedEvent,
  boutId: string,
): Promise<void> {
  const bout = getContestableBout(event, boutId);
  if (bout.status === 'live') return;
  requireState(bout.status === 'scheduled', 'The bout has a result. Remove it first.');
  requireState(!hasLiveBout(event), 'Another bout is in progress. Post its result first.');
  await startSegment(transaction, event, bout.segmentId);
  await updateBout(transaction, boutId, { status: 'live', startedAt: new Date(), endedAt: null });
}

export async function undoBoutStart(
  transaction: Transaction,
  event: LockedEvent,
  boutId: string,
): Promise<void> {
  const bout = getContestableBout(event, boutId);
  requireState(bout.status !== 'completed', 'The bout has a result. Remove it first.');
  await updateBout(transaction, boutId, { status: 'scheduled', startedAt: null, endedAt: null });
}

export async function postBoutResult(
  transaction: Transaction,
  event: LockedEvent,
  boutId: string,
  result: BoutResultInput & ResultPrecondition,
): Promise<void> {
  const bout = getContestableBout(event, boutId);
  if (![null, bout.redFighterId, bout.blueFighterId].includes(result.winnerId))
    throw createFieldError('winnerId', 'Expected one of the two fighters of the bout');
  if (result.round !== null && bout.rounds !== null && result.round > bout.rounds)
    throw createFieldError('round', `The bout has ${formatCount(bout.rounds, 'round')}`);
  assertResultUnchanged(bout, result.expectedResult, result);
  await updateBout(transaction, boutId, {
    ...toResultColumns(result),
    status: 'completed',
    // endedAt bounds the fight's video, so neither a correction nor a late entry sets it.
    endedAt: bout.endedAt ?? (event.status === 'completed' ? null : new Date()),
  });
}

/** The latest bout of a live event resumes. Any other keeps its times for its next result. */
export async function removeBoutResult(
  transaction: Transaction,
  event: LockedEvent,
  boutId: string,
  expectedResult: ResultPrecondition['expectedResult'],
): Promise<void> {
  const { status, startedAt, ...resultColumns } = getBout(event.bouts, boutId);
  if (status !== 'completed') return;
  assertResultUnchanged(resultColumns, expectedResult, null);
  const isResumed =
    event.status === 'live' &&
    startedAt !== null &&
    !hasLiveBout(event) &&
    event.bouts.every((bout) => bout.startedAt === null || bout.startedAt <= startedAt);
  await updateBout(transaction, boutId, {
    ...toResultColumns(null),
    ...(isResumed ? { status: 'live', endedAt: null } : { status: 'scheduled' }),
  });
}

function getContestableBout(event: LockedEvent, boutId: string): BoutRow {
  const bout = getBout(event.bouts, boutId);
  requireState(event.status !== 'cancelled', 'The event is cancelled.');
  requireState(bout.status !== 'cancelled', 'The bout is cancelled.');
  requireState(bout.blueFighterId !== null, 'The bout has no opponent yet.');
  return bout;
}

function hasLiveBout(event: LockedEvent): boolean {
  return event.bouts.some((bout) => bout.status === 'live');
}

async function updateBout(
  transaction: Transaction,
  boutId: string,
  columns: Partial<BoutRow>,
): Promise<void> {
  await transaction.updateTable('bouts').set(columns).where('id', '=', boutId).execute();
}
