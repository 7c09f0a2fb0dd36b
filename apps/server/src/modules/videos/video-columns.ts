import { foldText, type TimeRange, type VideoKind } from '@combat/domain';
import { uniq } from 'es-toolkit';

import type { Recording } from '../media';

interface StoredRange {
  rangeStartsAt: Date | null;
  rangeEndsAt: Date | null;
}

interface MediaColumns extends StoredRange {
  durationSec: number | null;
  isAvailable: boolean;
}

export function getStoredRange({ rangeStartsAt, rangeEndsAt }: StoredRange): TimeRange {
  return {
    startMs: rangeStartsAt?.getTime() ?? -Infinity,
    endMs: rangeEndsAt?.getTime() ?? Infinity,
  };
}

/** A live stream is announced before it has media. Any other video is available once it has some. */
export function getMediaColumns(
  { kind, range }: { kind: VideoKind; range: TimeRange },
  recording: Recording | undefined,
): MediaColumns {
  const toDate = (timeMs: number): Date | null =>
    Number.isFinite(timeMs) ? new Date(timeMs) : null;
  return {
    rangeStartsAt: toDate(range.startMs),
    rangeEndsAt: toDate(range.endMs),
    durationSec: recording && kind !== 'live' ? Math.ceil(recording.durationSec) : null,
    isAvailable: recording !== undefined || kind === 'live',
  };
}

export function getVideoSearchText(names: readonly (string | null)[]): string {
  return uniq(foldText(names.join(' ')).split(' ')).join(' ');
}
