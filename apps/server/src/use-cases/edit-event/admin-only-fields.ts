import { ApiError } from '@combat/contract';
import { SEGMENT_KINDS, type SegmentChannel, type SegmentKind } from '@combat/domain';
import { findKey, isEqual } from 'es-toolkit';

import type { Session } from '../../http/access-control';

/** The part of an event that decides who pays for what. */
interface AccessSettings {
  ppvProductId: string | null;
  libraryReleaseAt: Date | null;
  segments: { kind: SegmentKind; channel: SegmentChannel }[];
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
  const savedValues = getAdminOnlyValues(saved);
  const field = findKey(
    getAdminOnlyValues(input),
    (value, key) => !isEqual(value, savedValues[key]),
  );
  if (field) throw new ApiError(403, 'forbidden', `${field}: Only an admin can change this field.`);
}

/** An absent segment counts as `subscription`, so an editor adds and removes only such segments. */
function getAdminOnlyValues(settings: AccessSettings): Record<string, unknown> {
  const { ppvProductId, libraryReleaseAt, segments } = settings;
  const channel = SEGMENT_KINDS.map(
    (kind) => segments.find((segment) => segment.kind === kind)?.channel ?? 'subscription',
  );
  return { ppvProductId, libraryReleaseAt, channel };
}
