import { maxBy } from 'es-toolkit/array/maxBy';

import { type Instant, toEpochMs } from '../time';
import type { BoutStatus } from './event-types';

export interface CardBout {
  segmentId: string | null;
  /** 1 is the main event, which is fought last. */
  order: number;
  status: BoutStatus | 'unknown';
  blueFighterId: string | null;
  startedAt: Instant | null;
}

export function findLiveBout<Bout extends CardBout>(bouts: readonly Bout[]): Bout | undefined {
  return bouts.find((bout) => bout.status === 'live');
}

/** The first bout in running order that has two fighters and has not started. */
export function findNextBout<Bout extends CardBout>(bouts: readonly Bout[]): Bout | undefined {
  const pendingBouts = bouts.filter(
    (bout) => bout.status === 'scheduled' && bout.startedAt === null && bout.blueFighterId !== null,
  );
  return maxBy(pendingBouts, (bout) => bout.order);
}

interface CardSection<Segment, Bout> {
  /** Null for the bouts that have no segment. */
  segment: Segment | null;
  bouts: Bout[];
}

/** Groups a card as posters print it: the last segment first, and bouts without a segment last. */
export function groupCardBySegment<
  Segment extends { id: string; broadcastAt: Instant },
  Bout extends Pick<CardBout, 'segmentId'>,
>(card: { segments: readonly Segment[]; bouts: readonly Bout[] }): CardSection<Segment, Bout>[] {
  const segments = [...card.segments].sort(
    (first, second) => toEpochMs(second.broadcastAt) - toEpochMs(first.broadcastAt),
  );
  return [...segments, null]
    .map((segment) => ({
      segment,
      bouts: card.bouts.filter((bout) => bout.segmentId === (segment?.id ?? null)),
    }))
    .filter(({ segment, bouts }) => segment !== null || bouts.length > 0);
}

interface Matchup {
  redFighterId: string | null;
  blueFighterId: string | null;
}

/** False when the corners are swapped, and when a missing opponent is announced. */
export function isOpponentReplaced(before: Matchup, after: Matchup): boolean {
  return [before.redFighterId, before.blueFighterId].some(
    (fighterId) => fighterId && ![after.redFighterId, after.blueFighterId].includes(fighterId),
  );
}
