import { ApiError } from '@combat/contract';
import {
  addMs,
  hasPassed,
  MINUTE_MS,
  SEGMENT_KINDS,
  type SegmentChannel,
  type SegmentKind,
} from '@combat/domain';
import { findKey, isEqual } from 'es-toolkit';

import type { Session } from '../../http/access-control';

/** For this long after a restricted segment's time, an editor can delay it for an overrun. */
const OVERRUN_PERIOD_MS = 30 * MINUTE_MS;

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
  saved = NEW_EVENT_SETTINGS,
): void {
  if (session.staffRole === 'admin') return;
  const hasAired = saved.segments.some(
    ({ channel, broadcastAt }) =>
      channel !== 'subscription' && hasPassed(addMs(broadcastAt, OVERRUN_PERIOD_MS), Date.now()),
  );
  const savedValues = getAdminOnlyValues(saved, hasAired);
  const field = findKey(
    getAdminOnlyValues(input, hasAired),
    (value, key) => !isEqual(value, savedValues[key]),
  );
  if (field) throw new ApiError(403, 'forbidden', `${field}: Only an admin can change this field.`);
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
