import type { BoutStatus, EventStatus } from '../events';
import { hasPassed, type Instant, toEpochMs } from '../time';

/** A bout is `unannounced` while it lacks an opponent or its event lacks a start time. */
export const PICK_WINDOW_STATUSES = ['open', 'locked', 'cancelled', 'unannounced'] as const;

export type PickWindow =
  | { status: 'open' | 'locked'; locksAt: Date }
  | { status: 'cancelled' | 'unannounced'; locksAt: null };

export interface PickWindowInput {
  eventStatus: EventStatus;
  startsAt: Date;
  hasStartTime: boolean;
  /** Null for a bout without a segment. */
  broadcastAt: Date | null;
  status: BoutStatus;
  blueFighterId: string | null;
  /** When staff started the bout or its segment, whichever came first. */
  startedAt: Date | null;
  /** When an earlier state of the card locked the bout. */
  lockedAt: Date | null;
}

export function getPickWindow(bout: PickWindowInput, now: Instant): PickWindow {
  if (bout.eventStatus === 'cancelled' || bout.status === 'cancelled')
    return { status: 'cancelled', locksAt: null };
  if (bout.lockedAt) return { status: 'locked', locksAt: bout.lockedAt };

  const deadline = bout.broadcastAt ?? bout.startsAt;
  if (bout.startedAt || bout.status !== 'scheduled' || bout.eventStatus === 'completed') {
    const earliestMs = Math.min(toEpochMs(deadline), toEpochMs(bout.startedAt ?? now));
    return { status: 'locked', locksAt: new Date(earliestMs) };
  }
  if (!bout.hasStartTime || bout.blueFighterId === null)
    return { status: 'unannounced', locksAt: null };
  return { status: hasPassed(deadline, now) ? 'locked' : 'open', locksAt: deadline };
}
