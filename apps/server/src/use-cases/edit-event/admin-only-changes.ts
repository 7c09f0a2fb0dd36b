import { ApiError } from '@combat/contract';
import {
  addMs,
  getSegmentStartMs,
  hasPassed,
  MINUTE_MS,
  SEGMENT_KINDS,
  type SegmentChannel,
  type SegmentKind,
} from '@combat/domain';
import { findKey, isEqual } from 'es-toolkit';

import type { Session } from '../../http/access-control';
import type { LockedEvent } from '../../modules/events';

/** Long enough to undo a wrong click. Subscribers gain at most this much restricted media. */
const START_UNDO_PERIOD_MS = MINUTE_MS;

/** The part of an event that decides who pays for what. */
interface AccessSettings {
  ppvProductId: string | null;
  libraryReleaseAt: Date | null;
  segments: { kind: SegmentKind; channel: SegmentChannel; broadcastAt: Date }[];
}

const NEW_EVENT_SETTINGS: AccessSettings = {
  ppvProductId: null,
  libraryReleaseAt: null,
  segments: [],
};

/** Throws a 403 when a role other than admin changes an access setting. */
export function checkAdminOnlyFields(
  session: Session,
  input: AccessSettings,
  saved?: LockedEvent,
): void {
  if (session.staffRole === 'admin') return;
  const hasAired = (saved?.segments ?? []).some(
    (segment) =>
      segment.channel !== 'subscription' && hasPassed(getSegmentStartMs(segment), Date.now()),
  );
  const savedValues = getAdminOnlyValues(saved ?? NEW_EVENT_SETTINGS, hasAired);
  const field = findKey(
    getAdminOnlyValues(input, hasAired),
    (value, key) => !isEqual(value, savedValues[key]),
  );
  if (field) throw new ApiError(403, 'forbidden', `${field}: Only an admin can change this field.`);
}

/**
 * Undoing the early start of a restricted segment gives its media so far to the previous segment.
 * After `START_UNDO_PERIOD_MS`, this throws a 403 for a role other than admin.
 */
export function checkSegmentStartUndo(
  session: Session,
  event: LockedEvent,
  segmentId: string,
): void {
  const segment = event.segments.find(({ id }) => id === segmentId);
  if (session.staffRole === 'admin' || !segment?.startedAt) return;
  const { channel, startedAt, broadcastAt } = segment;
  if (channel === 'subscription' || startedAt >= broadcastAt) return;
  if (hasPassed(addMs(startedAt, START_UNDO_PERIOD_MS), Date.now()))
    throw new ApiError(
      403,
      'forbidden',
      'This segment is on air. Only an admin can undo its start.',
    );
}

/** `hasAired`: the times divide a recording, so a change would give restricted media to subscribers. */
function getAdminOnlyValues(settings: AccessSettings, hasAired: boolean): Record<string, unknown> {
  const segments = SEGMENT_KINDS.map((kind) =>
    settings.segments.find((segment) => segment.kind === kind),
  );
  return {
    ppvProductId: settings.ppvProductId,
    libraryReleaseAt: settings.libraryReleaseAt,
    // An absent segment counts as `subscription`, so an editor adds and removes only such segments.
    channel: segments.map((segment) => segment?.channel ?? 'subscription'),
    broadcastAt: hasAired && segments.map((segment) => segment?.broadcastAt),
  };
}
