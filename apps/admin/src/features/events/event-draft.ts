import type { AdminEvent } from '@combat/contract/admin';

export type SegmentDraft = Omit<AdminEvent['segments'][number], 'broadcastAt'> & {
  broadcastAt: string | null;
};

export type BoutDraft = Omit<AdminEvent['bouts'][number], 'id' | 'redFighterId'> & {
  id: string | null;
  redFighterId: string | null;
};

/** The editor's form values, in which a required field can still be empty. */
export type EventDraft = Pick<AdminEvent, 'hasStartTime' | 'timeZone' | 'ppvProductId'> & {
  startsAt: string | null;
  segments: SegmentDraft[];
  bouts: BoutDraft[];
};
