import type { Bout, BoutResult, FightEvent, Segment } from '@combat/contract';
import {
  formatBoutResult,
  formatEventLocation,
  formatMatchup,
  formatSegmentChannel,
  joinDetails,
  SEGMENT_KIND_LABELS,
} from '@combat/domain';

import type { PushContent } from '../../interfaces/push-sender';
import type { ReminderSegment } from './reminder-segments';

/** Replaces the body of a push that gives away a hidden outcome. No title contains an outcome. */
export const HIDDEN_OUTCOME_BODY = 'Hidden by spoiler mode. Open the app to watch or reveal it.';

export function createTuneInMessage(event: FightEvent, segment: Segment): PushContent {
  return {
    title: event.name,
    body: joinDetails(
      `${SEGMENT_KIND_LABELS[segment.kind]} starting now`,
      formatSegmentChannel(segment),
    ),
    data: { type: 'tuneIn', eventId: event.id },
  };
}

export function createFighterNextMessage(event: FightEvent, bout: Bout): PushContent {
  return {
    title: 'Your fighter is next',
    body: `${formatBoutMatchup(bout)} is up next at ${event.name}.`,
    data: { type: 'fighterNext', eventId: event.id },
  };
}

export function createResultMessage(
  event: FightEvent,
  bout: Bout & { result: BoutResult },
  isCorrection: boolean,
): PushContent {
  return {
    title: `${isCorrection ? 'Correction' : 'Result'}: ${formatBoutMatchup(bout)}`,
    body: joinDetails(
      formatBoutResult(bout.result, [bout.redFighter, bout.blueFighter]),
      event.name,
    ),
    data: { type: 'results', eventId: event.id },
  };
}

export function createTicketsMessage(event: FightEvent): PushContent {
  return {
    title: 'Tickets are on sale',
    body: joinDetails(event.name, formatEventLocation(event)),
    data: { type: 'tickets', eventId: event.id },
  };
}

/** One text goes to fans in every zone, so it gives the time in the event's `timeZone`. */
export function createTimeChangeMessage(
  event: FightEvent,
  { kind, broadcastAt }: ReminderSegment,
  timeZone: string,
): PushContent {
  const newTime = broadcastAt?.toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const change = newTime
    ? `moved to ${newTime}. Tap to update your reminder.`
    : 'cancelled. Tap to remove your reminder.';
  return {
    title: event.name,
    body: `${SEGMENT_KIND_LABELS[kind]} ${change}`,
    data: { type: 'timeChange', eventId: event.id },
  };
}

export function createNewsMessage(article: { id: string; title: string }): PushContent {
  return {
    title: 'Breaking news',
    body: article.title,
    data: { type: 'news', articleId: article.id },
  };
}

export function createPrizeMessage(prizeId: string, prizeTitle: string): PushContent {
  return { title: 'Your picks won a prize', body: prizeTitle, data: { type: 'prize', prizeId } };
}

function formatBoutMatchup({ redFighter, blueFighter }: Bout): string {
  return formatMatchup(redFighter.name, blueFighter?.name);
}
