import { foldText, type TimeRange, type VideoKind } from '@combat/domain';
import { uniq } from 'es-toolkit';

import type { Database } from '../../database/connection';
import { measureRangeSec } from '../media';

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
export async function getMediaColumns(
  database: Database,
  { kind, assetId, range }: { kind: VideoKind; assetId: string | null; range: TimeRange },
): Promise<MediaColumns> {
  const toDate = (timeMs: number): Date | null =>
    Number.isFinite(timeMs) ? new Date(timeMs) : null;
  const durationSec =
    kind === 'live' || assetId === null
      ? null
      : Math.ceil(await measureRangeSec(database, assetId, range));
  return {
    rangeStartsAt: toDate(range.startMs),
    rangeEndsAt: toDate(range.endMs),
    durationSec,
    isAvailable: kind === 'live' || Boolean(durationSec),
  };
}

export function getVideoSearchText(names: readonly (string | null)[]): string {
  return uniq(foldText(names.join(' ')).split(' ')).join(' ');
}
