import { type Selectable, sql } from 'kysely';

import { upsertRows } from '../../database/bulk-upsert';
import type { Transaction } from '../../database/connection';
import type { Bouts, Events, Promotions } from '../../database/generated-types';

const EVENT_COLUMNS = [
  'id',
  'externalId',
  'name',
  'promotionId',
  'venue',
  'city',
  'startsAt',
  'hasStartTime',
  'timeZone',
  'status',
] as const;
export type ImportedEvent = Pick<Selectable<Events>, (typeof EVENT_COLUMNS)[number]> & {
  hasSegments: boolean;
};

const BOUT_COLUMNS = [
  'id',
  'externalId',
  'eventId',
  'segmentId',
  'cardOrder',
  'redFighterId',
  'blueFighterId',
  'matchupVersion',
  'weightClass',
  'isTitleBout',
  'rounds',
  'status',
  'winnerId',
  'method',
  'methodDetail',
  'resultRound',
  'resultTimeSec',
] as const;
export type ImportedBout = Pick<Selectable<Bouts>, (typeof BOUT_COLUMNS)[number]>;

export type ImportedPromotion = Pick<Selectable<Promotions>, 'id' | 'name'>;

export function listPromotionsForImport(transaction: Transaction): Promise<ImportedPromotion[]> {
  return transaction.selectFrom('promotions').select(['id', 'name']).execute();
}

export function saveImportedPromotions(
  transaction: Transaction,
  promotions: ImportedPromotion[],
): Promise<void> {
  return upsertRows(transaction, 'promotions', promotions);
}

export function listEventsForImport(transaction: Transaction): Promise<ImportedEvent[]> {
  return transaction
    .selectFrom('events')
    .select(EVENT_COLUMNS)
    .select(
      sql<boolean>`exists (select from segments where event_id = events.id)`.as('hasSegments'),
    )
    .execute();
}

/** Also call this for an event whose bouts change: its `row_version` covers the card. */
export function saveImportedEvents(
  transaction: Transaction,
  events: ImportedEvent[],
): Promise<void> {
  const rows = events.map(({ hasSegments, ...event }) => event);
  return upsertRows(transaction, 'events', rows, { isVersioned: true });
}

/** Returns the bouts of the events and those with one of the external ids, in card order. */
export function listBoutsForImport(
  transaction: Transaction,
  eventIds: string[],
  externalIds: string[],
): Promise<ImportedBout[]> {
  return transaction
    .selectFrom('bouts')
    .select(BOUT_COLUMNS)
    .where(sql<boolean>`event_id = any(${eventIds}) or external_id = any(${externalIds})`)
    .orderBy('cardOrder')
    .execute();
}

export function saveImportedBouts(transaction: Transaction, bouts: ImportedBout[]): Promise<void> {
  return upsertRows(transaction, 'bouts', bouts);
}
