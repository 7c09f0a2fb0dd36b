import { type EventSummary, type FightEvent, getEvent, listEvents } from '@combat/contract';
import type { EventPeriod } from '@combat/domain';

import { useApiPagedQuery, useApiQuery } from './api';
import type { PagedQueryResult, QueryResult } from './results';

export function useEvents(period: EventPeriod): PagedQueryResult<EventSummary> {
  return useApiPagedQuery(listEvents, { query: { period } }, { isPersisted: true });
}

/** Disabled without an `eventId`. */
export function useEvent(eventId: string | null | undefined): QueryResult<FightEvent> {
  return useApiQuery(
    getEvent,
    { params: { id: eventId ?? '' } },
    { enabled: Boolean(eventId), isPersisted: true },
  );
}
