import { randomUUID } from 'node:crypto';

import { brand, hasPassed } from '@combat/domain';
import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

import type { Transaction } from '../../../database/connection';
import {
  type ImportedEvent,
  type ImportedPromotion,
  listEventsForImport,
  listPromotionsForImport,
  saveImportedPromotions,
} from '../../../modules/events';
import { syncEventVideos } from '../../../modules/videos';
import type { ImportPlan } from '../import-plan';
import { createSharedNameError, RecordIndex } from '../record-index';
import { getUtcDate, type ImportedDate } from '../values/dates';

export interface EventDirectory {
  index: RecordIndex<ImportedEvent>;
  /** Refuses a name that several events share, unless `date` selects one. */
  findByName(name: string, date: ImportedDate | null | undefined): ImportedEvent | undefined;
  /** An unknown name becomes a new promotion. */
  resolvePromotionId(name: string): string;
  /** Returns an event of the app's own promotion. */
  createEvent(name: string, date: ImportedDate): ImportedEvent;
  /** Creates the new promotions among those of `events`. */
  planNewPromotions(plan: ImportPlan, events: ImportedEvent[]): void;
  /** Updates the streams and fight videos of the plan's changed events. Call it after their writes. */
  planVideoUpdates(plan: ImportPlan): void;
}

export async function loadEventDirectory(transaction: Transaction): Promise<EventDirectory> {
  const index = new RecordIndex(await listEventsForImport(transaction));
  const promotionIndex = new RecordIndex(await listPromotionsForImport(transaction));
  const newPromotions: ImportedPromotion[] = [];

  function resolvePromotionId(name: string): string {
    const [storedPromotion] = promotionIndex.findByName(name);
    if (storedPromotion) return storedPromotion.id;
    const promotion = promotionIndex.add({ id: randomUUID(), name });
    newPromotions.push(promotion);
    return promotion.id;
  }

  return {
    index,
    resolvePromotionId,
    findByName(name, date) {
      const events = index.findByName(name).filter((event) => !date || isEventOnDate(event, date));
      if (events.length > 1) throw createSharedNameError(name, 'events', events);
      return events[0];
    },
    createEvent: (name, date) => ({
      id: randomUUID(),
      externalId: null,
      name,
      promotionId: resolvePromotionId(brand.name),
      venue: null,
      city: null,
      timeZone: 'UTC',
      hasSegments: false,
      ...getSchedule(date),
    }),
    planNewPromotions(plan, events) {
      const usedIds = new Set(events.map((event) => event.promotionId));
      plan.addNamedRecords(
        'promotions',
        newPromotions.filter(({ id }) => usedIds.has(id)),
        saveImportedPromotions,
      );
    },
    planVideoUpdates(plan) {
      for (const eventId of plan.changedEventIds) {
        if (index.findById(eventId)?.hasSegments)
          plan.writes.push(() => syncEventVideos(transaction, eventId));
      }
    },
  };
}

export function getSchedule({
  date,
  instant,
}: ImportedDate): Pick<ImportedEvent, 'startsAt' | 'hasStartTime' | 'status'> {
  const now = new Date();
  const isPast = instant ? hasPassed(instant, now) : date < getUtcDate(now);
  return {
    startsAt: instant ?? new Date(`${date}T12:00:00Z`),
    hasStartTime: instant !== null,
    status: isPast ? 'completed' : 'scheduled',
  };
}

/** A file can give the date at the arena or in UTC, which differ for an evening in the Americas. */
export function isEventOnDate(event: ImportedEvent, { date, instant }: ImportedDate): boolean {
  const utcDate = getUtcDate(event.startsAt);
  return (
    utcDate === (instant ? getUtcDate(instant) : date) ||
    lightFormat(new TZDate(event.startsAt, event.timeZone), 'yyyy-MM-dd') === date
  );
}
