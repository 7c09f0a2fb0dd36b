import type { AdminEvent } from '@combat/contract/admin';
import { getDateOnlyInstant } from '@combat/domain';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

export type SegmentDraft = Omit<AdminEvent['segments'][number], 'broadcastAt'> & {
  broadcastAt: string | null;
};

export type BoutDraft = Omit<AdminEvent['bouts'][number], 'id' | 'redFighterId'> & {
  id: string | null;
  redFighterId: string | null;
};

/** The editor's form values, in which a required field can still be empty. */
export type EventDraft = Pick<
  AdminEvent,
  'hasStartTime' | 'timeZone' | 'ppvProductId' | 'libraryReleaseAt'
> & {
  startsAt: string | null;
  segments: SegmentDraft[];
  bouts: BoutDraft[];
};

/** The `startsAt` of `draft` without its time. It keeps the venue's date, which can differ from UTC's. */
export function getDateOnlyStart(draft: Pick<EventDraft, 'startsAt' | 'timeZone'>): string | null {
  const { startsAt, timeZone } = draft;
  if (startsAt === null || startsAt === getDateOnlyInstant(startsAt).toISOString()) return startsAt;
  return getDateOnlyInstant(format(startsAt, 'yyyy-MM-dd', { in: tz(timeZone) })).toISOString();
}

/** Keeps a save from detaching a broadcast that a colleague connected while the form was open. */
export function omitUnchangedStreams(
  draft: EventDraft,
  saved: AdminEvent | undefined,
): Partial<SegmentDraft>[] {
  return draft.segments.map(({ streamAssetId, ...segment }) => {
    const savedId =
      saved?.segments.find(({ kind }) => kind === segment.kind)?.streamAssetId ?? null;
    return streamAssetId === savedId ? segment : { ...segment, streamAssetId };
  });
}
