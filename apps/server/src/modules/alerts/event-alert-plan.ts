import type { FightEvent } from '@combat/contract';
import {
  addMs,
  DAY_MS,
  findNextBout,
  hasPassed,
  type Instant,
  isEventOver,
  toEpochMs,
} from '@combat/domain';

import { getAlertWindow, type NewAlert } from './alert-queue';
import * as messages from './messages';
import type { ReminderSegment } from './reminder-segments';

/** A result that staff enter later than this after an event's start is history, not news. */
const MAX_RESULT_AGE_MS = 2 * DAY_MS;

export interface EventState {
  event: FightEvent;
  timeZone: string;
  /** When the first ticket tier goes on sale. */
  onSaleAt: Date | null;
  reminderSegments: readonly ReminderSegment[];
  /** Bouts for which a result alert was sent. */
  announcedBoutIds: readonly string[];
  now: Date;
}

export type PlannedAlert = NewAlert & { revision: string };

/**
 * The alerts that the event's current state calls for, now or later. A result that no worker saw in
 * time is included, so that it is counted as expired.
 */
export function planEventAlerts(state: EventState): PlannedAlert[] {
  return [planTuneIn, planFighterNext, planResults, planTickets, planTimeChanges]
    .flatMap((planAlerts) => planAlerts(state))
    .filter((alert) => alert.type === 'results' || !hasPassed(alert.expiresAt, state.now))
    .map((alert) => ({ ...alert, eventId: state.event.id }));
}

function planTuneIn({ event }: EventState): PlannedAlert[] {
  if (isEventOver(event)) return [];
  return event.segments.map((segment) => {
    const { broadcastAt, startedAt } = segment;
    return {
      ...getAlertWindow(
        'tuneIn',
        Math.min(toEpochMs(broadcastAt), toEpochMs(startedAt ?? broadcastAt)),
      ),
      ...messages.createTuneInMessage(event, segment),
      subjectId: segment.id,
      revision: getDateRevision(event.startsAt),
    };
  });
}

function planFighterNext({ event, now }: EventState): PlannedAlert[] {
  const bout = findNextBout(event.bouts);
  if (event.status !== 'live' || !bout) return [];
  return [
    {
      ...getAlertWindow('fighterNext', now),
      ...messages.createFighterNextMessage(event, bout),
      subjectId: bout.id,
      revision: String(bout.matchupVersion),
    },
  ];
}

/** An imported result has no `endedAt`. A corrected round or time is not announced. */
function planResults({ event, announcedBoutIds, now }: EventState): PlannedAlert[] {
  const isHistory = hasPassed(addMs(event.startsAt, MAX_RESULT_AGE_MS), now);
  if (event.status === 'cancelled' || isHistory) return [];
  return event.bouts.flatMap((bout) => {
    const { id, result, endedAt } = bout;
    if (!result || !endedAt) return [];
    const isCorrection = announcedBoutIds.includes(id);
    return {
      ...getAlertWindow('results', isCorrection ? now : endedAt),
      ...messages.createResultMessage(event, { ...bout, result }, isCorrection),
      subjectId: id,
      revision: `${result.winnerId}:${result.method}`,
    };
  });
}

function planTickets({ event, onSaleAt }: EventState): PlannedAlert[] {
  if (isEventOver(event) || !onSaleAt) return [];
  return [
    {
      ...getAlertWindow('tickets', onSaleAt),
      ...messages.createTicketsMessage(event),
      subjectId: event.id,
      revision: getDateRevision(onSaleAt),
    },
  ];
}

function planTimeChanges({ event, reminderSegments, timeZone, now }: EventState): PlannedAlert[] {
  return reminderSegments.flatMap((segment) => {
    const { segmentId, broadcastAt, changedAt } = segment;
    if (!changedAt || (broadcastAt && hasPassed(broadcastAt, now))) return [];
    return {
      ...getAlertWindow('timeChange', changedAt),
      ...messages.createTimeChangeMessage(event, segment, timeZone),
      subjectId: segmentId,
      revision: changedAt.toISOString(),
    };
  });
}

/** A short delay does not repeat an alert that was sent; a postponement to another day does. */
function getDateRevision(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
