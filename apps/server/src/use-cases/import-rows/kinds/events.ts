import type { ImportField } from '@combat/contract/admin';

import { type ImportedEvent, saveImportedEvents } from '../../../modules/events';
import { attributeErrors } from '../errors';
import { applyValues, type Importer } from '../import-plan';
import type { CellParser, ImportRow } from '../import-row';
import { createDateParser, type ImportedDate } from '../values/dates';
import { parseExternalId, parseLongText, parseShortText } from '../values/text';
import {
  type EventDirectory,
  getSchedule,
  isEventOnDate,
  loadEventDirectory,
} from './event-directory';
import {
  findUniqueNameMatch,
  getRowIdentity,
  listChangedRecords,
  type NamedRow,
} from './named-rows';

interface EventRow extends NamedRow<ImportedEvent> {
  start: ImportedDate;
}

export const eventImporter: Importer<'events'> = {
  tables: ['events'],
  tags: ['events', 'promotions', 'fighters', 'videos'],

  async buildPlan({ transaction, table, options, plan }) {
    table.requireColumns(['name', 'startsAt']);
    const parseDate = createDateParser(
      'startsAt',
      table.getDistinctValues('startsAt'),
      options.dateOrder,
    );
    const events = await loadEventDirectory(transaction);
    const rows = await table.parseRows(
      (row) => parseRow(row, events, parseDate),
      (row) => getRowIdentity(row, row.start.date),
    );
    const changedEvents = listChangedRecords(plan, events.index, rows, (row) =>
      buildEvent(row, events),
    );
    events.planNewPromotions(plan, changedEvents);
    plan.addWrites(changedEvents, saveImportedEvents);
    for (const { id } of changedEvents) {
      if (events.index.findById(id)) plan.changedEventIds.add(id);
    }
    events.planVideoUpdates(plan);
  },
};

function parseRow(
  row: ImportRow<ImportField<'events'>>,
  events: EventDirectory,
  parseDate: CellParser<ImportedDate>,
): EventRow {
  const externalId = row.read('externalId', parseExternalId) ?? undefined;
  const name = row.readRequired('name', parseLongText);
  const start = row.readRequired('startsAt', parseDate);
  const storedRecord =
    externalId === undefined
      ? attributeErrors('name', () => events.findByName(name, start))
      : events.index.findById(externalId);

  const candidate = storedRecord ?? findUniqueNameMatch(events.index, { name, externalId });
  if (candidate?.hasSegments && !hasStart(candidate, start)) {
    row.reject('startsAt', 'The event has broadcast times. Change them in the event editor.');
  }
  return {
    externalId,
    name,
    start,
    storedRecord,
    values: {
      name,
      venue: row.read('venue', parseLongText),
      city: row.read('city', parseLongText),
      promotionId:
        row.read('promotion', (text) => events.resolvePromotionId(parseShortText(text))) ??
        undefined,
    },
  };
}

function buildEvent(
  { storedRecord, name, start, values }: EventRow,
  events: EventDirectory,
): ImportedEvent {
  const event = applyValues(storedRecord ?? events.createEvent(name, start), values);
  // Staff run the status of an event that they broadcast or have cancelled.
  if (event.hasSegments) return event;
  const keepsStartTime = event.hasStartTime && hasStart(event, start);
  const { status, ...times } = getSchedule(
    keepsStartTime ? { ...start, instant: event.startsAt } : start,
  );
  const keepsStatus = event.status === 'live' || event.status === 'cancelled';
  return { ...event, ...times, status: keepsStatus ? event.status : status };
}

/** A date without a time agrees with any start time on that date. */
function hasStart(event: ImportedEvent, start: ImportedDate): boolean {
  return start.instant
    ? start.instant.getTime() === event.startsAt.getTime()
    : isEventOnDate(event, start);
}
