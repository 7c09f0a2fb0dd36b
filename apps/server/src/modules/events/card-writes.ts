import { randomUUID } from 'node:crypto';

import type { EventInput } from '@combat/contract/admin';
import { getDateOnlyInstant, isOpponentReplaced } from '@combat/domain';
import { omit } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { Bouts, Events } from '../../database/generated-types';
import { createFieldError } from '../../http/errors';
import { type BoutRow, type LockedEvent, requireState, type SegmentRow } from './event-rows';

type BoutInput = EventInput['bouts'][number];

/** Inserts the event without its card, and returns its id. */
export async function insertEvent(transaction: Transaction, input: EventInput): Promise<string> {
  const { id } = await transaction
    .insertInto('events')
    .values(toEventColumns(input))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Makes the event and its card equal to `input`, and returns the segments in the order of `input`. */
export async function replaceEvent(
  transaction: Transaction,
  event: LockedEvent,
  input: EventInput,
): Promise<SegmentRow[]> {
  await transaction
    .updateTable('events')
    .set({ ...toEventColumns(input), rowVersion: event.rowVersion + 1 })
    .where('id', '=', event.id)
    .execute();
  const segments = await replaceSegments(transaction, event.id, input.segments);
  await deleteBouts(transaction, getRemovedBouts(event, input));
  for (const [index, bout] of input.bouts.entries()) {
    const segmentId = segments.find(({ kind }) => kind === bout.segmentKind)?.id ?? null;
    const columns = { ...toBoutColumns(event, bout, index), segmentId };
    await transaction
      .insertInto('bouts')
      .values(columns)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(omit(columns, ['id'])))
      .execute();
  }
  return segments;
}

export function getRemovedBouts(event: LockedEvent, input: EventInput): BoutRow[] {
  return event.bouts.filter(({ id }) => input.bouts.every((bout) => bout.id !== id));
}

export async function deleteCancelledEvent(
  transaction: Transaction,
  event: LockedEvent,
): Promise<void> {
  requireState(event.status === 'cancelled', 'Cancel the event before deleting it.');
  await transaction.deleteFrom('events').where('id', '=', event.id).execute();
}

function toEventColumns(input: EventInput): Insertable<Events> {
  const startsAt = input.hasStartTime ? input.startsAt : getDateOnlyInstant(input.startsAt);
  return { ...omit(input, ['segments', 'bouts']), startsAt };
}

async function replaceSegments(
  transaction: Transaction,
  eventId: string,
  inputs: EventInput['segments'],
): Promise<SegmentRow[]> {
  await transaction
    .deleteFrom('segments')
    .where('eventId', '=', eventId)
    .where(sql<boolean>`kind <> all(${inputs.map(({ kind }) => kind)})`)
    .execute();
  const segments = [];
  for (const { kind, broadcastAt, channel, broadcasterName } of inputs) {
    const columns = { broadcastAt, channel, broadcasterName };
    segments.push(
      await transaction
        .insertInto('segments')
        .values({ eventId, kind, ...columns })
        .onConflict((conflict) => conflict.columns(['eventId', 'kind']).doUpdateSet(columns))
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  }
  return segments;
}

async function deleteBouts(transaction: Transaction, bouts: BoutRow[]): Promise<void> {
  for (const bout of bouts) {
    requireState(!hasStarted(bout), 'A bout that has started or has a result cannot be removed.');
    await transaction.deleteFrom('bouts').where('id', '=', bout.id).execute();
  }
}

function toBoutColumns(event: LockedEvent, input: BoutInput, index: number): Insertable<Bouts> {
  const columns = {
    ...omit(input, ['segmentKind', 'isCancelled']),
    id: input.id ?? randomUUID(),
    eventId: event.id,
    cardOrder: index + 1,
    status: input.isCancelled ? ('cancelled' as const) : ('scheduled' as const),
  };
  if (input.id === null) return columns;

  const saved = event.bouts.find(({ id }) => id === input.id);
  if (!saved) throw createFieldError(`bouts.${index}.id`, 'The event has no such bout');
  const isReplaced = isOpponentReplaced(saved, input);
  if (!hasStarted(saved))
    return { ...columns, matchupVersion: saved.matchupVersion + Number(isReplaced) };
  requireState(
    !isReplaced && !input.isCancelled,
    `Bout ${index + 1} has started or has a result. Undo that before you cancel it or replace a fighter.`,
  );
  return { ...columns, status: saved.status };
}

function hasStarted({ status }: BoutRow): boolean {
  return status === 'live' || status === 'completed';
}
