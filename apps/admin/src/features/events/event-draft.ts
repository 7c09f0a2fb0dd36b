import type { AdminEvent } from '@combat/contract/admin';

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
