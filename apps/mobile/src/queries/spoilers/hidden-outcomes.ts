import type { SpoilerEvent, SpoilerIndex } from '@combat/contract';
import {
  canRankingReflectEvent,
  hasPassed,
  isOutcomeHidden,
  type SpoilerSettings,
} from '@combat/domain';

/** `isHidden` marks a value from which an outcome was removed, so that a screen can offer it. */
export type Masked<Value> = Value & { isHidden?: boolean };

/** One bout, else the bouts of one segment, else the whole event. */
interface OutcomeSource {
  eventId: string | null;
  segmentId?: string | null;
  boutId?: string | null;
}

/** Applies the domain's rule to the ids that responses carry. An event outside `index` is old. */
export class HiddenOutcomes {
  constructor(
    private readonly settings: SpoilerSettings,
    readonly index: SpoilerIndex,
  ) {}

  includes({ eventId, segmentId, boutId }: OutcomeSource): boolean {
    const event = this.index.events.find(({ id }) => id === eventId);
    if (!event) return false;
    const boutIds = boutId
      ? [boutId]
      : event.bouts
          .filter((bout) => !segmentId || bout.segmentId === segmentId)
          .map(({ id }) => id);
    return this.includesBouts(event, boutIds);
  }

  /** For a response that has the event's start time, and so does not depend on the index. */
  includesBouts({ id, startsAt }: { id: string; startsAt: string }, boutIds: string[]): boolean {
    return isOutcomeHidden(this.settings, { eventId: id, startsAt, boutIds }, Date.now());
  }

  /** The events that have started and are not fully revealed, latest first. */
  listEvents(): SpoilerEvent[] {
    return this.index.events.filter(
      ({ id, hasStarted, startsAt }) =>
        (hasStarted || hasPassed(startsAt, Date.now())) && this.includes({ eventId: id }),
    );
  }

  includesRankingList({ publishedOn }: { publishedOn: string }): boolean {
    return this.listEvents().some(({ startsAt }) => canRankingReflectEvent(publishedOn, startsAt));
  }

  /** `leaderboardId` is an event or a season. Null stands for the points from all events. */
  includesPoints(leaderboardId: string | null): boolean {
    const spansEvents = leaderboardId === null || this.index.seasonIds.includes(leaderboardId);
    return this.listEvents().some(({ id }) => spansEvents || id === leaderboardId);
  }
}
