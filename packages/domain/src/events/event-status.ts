import type { EventStatus } from './event-types';

/** Every transition has its reverse, so that staff can undo it. */
const NEXT_STATUSES: Record<EventStatus, readonly EventStatus[]> = {
  scheduled: ['live', 'completed', 'cancelled'],
  live: ['scheduled', 'completed', 'cancelled'],
  completed: ['scheduled', 'live'],
  cancelled: ['scheduled', 'live'],
};

export function canChangeEventStatus(from: EventStatus, to: EventStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}
