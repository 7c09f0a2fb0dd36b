import {
  addMs,
  type Discipline,
  hasPassed,
  MINUTE_MS,
  parseRoundTime,
  SECOND_MS,
} from '@combat/domain';
import type { Bouts, Events, Segments } from '@combat/server/database/generated-types';
import { toResultColumns } from '@combat/server/modules/events';
import { range } from 'es-toolkit';
import type { Insertable, Selectable } from 'kysely';

import type { Matchup } from './matchmaking';
import { createDemoResult, ROUND_DURATIONS_SEC } from './results';
import type { Series } from './series';

/** Broadcast time for one bout. It covers three rounds; only a segment's last bout has five. */
const SLOT_DURATION_MS = 20 * MINUTE_MS;
const WALKOUT_DURATION_MS = 2 * MINUTE_MS;
const ROUND_BREAK_SEC = 60;

interface DemoCard {
  event: Selectable<Events>;
  series: Series;
  segments: Selectable<Segments>[];
  /** Main event first. */
  matchups: Matchup[];
  now: Date;
}

/** A bout is live during its slot, and has a result after it. */
export function createBoutRows(card: DemoCard): Insertable<Bouts>[] {
  const { event, matchups, now } = card;
  const slots = listSlots(card);
  return matchups.map(([red, blue], index) => {
    const slot = slots.at(-1 - index);
    const bout = {
      eventId: event.id,
      segmentId: slot?.segmentId,
      cardOrder: index + 1,
      redFighterId: red.id,
      blueFighterId: !slot && index === matchups.length - 1 ? null : blue.id,
      weightClass: red.weightClass ?? 'Openweight',
      rounds: getRoundCount(event.discipline, index === 0),
      isTitleBout: red.isChampion,
    };
    if (!slot || !hasPassed(slot.startsAt, now)) return bout;
    const startedAt = addMs(slot.startsAt, WALKOUT_DURATION_MS);
    if (!hasPassed(addMs(slot.startsAt, SLOT_DURATION_MS), now))
      return { ...bout, status: 'live', startedAt };

    const result = createDemoResult(
      bout,
      event.discipline,
      `${event.name}, bout ${bout.cardOrder}`,
    );
    const durationSec =
      (result.round - 1) * (ROUND_DURATIONS_SEC[event.discipline] + ROUND_BREAK_SEC) +
      parseRoundTime(result.time);
    const endedAt = addMs(startedAt, durationSec * SECOND_MS);
    return { ...bout, ...toResultColumns(result), status: 'completed', startedAt, endedAt };
  });
}

/** In running order. */
function listSlots({ series, segments }: DemoCard): { segmentId: string; startsAt: Date }[] {
  return segments.flatMap((segment, segmentIndex) =>
    range(series.segments[segmentIndex]?.boutCount ?? 0).map((slotIndex) => ({
      segmentId: segment.id,
      startsAt: addMs(segment.broadcastAt, slotIndex * SLOT_DURATION_MS),
    })),
  );
}

function getRoundCount(discipline: Discipline, isMainEvent: boolean): number | null {
  if (discipline === 'grappling') return null;
  return isMainEvent ? 5 : 3;
}
