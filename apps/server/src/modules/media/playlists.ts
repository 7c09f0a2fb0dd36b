import { SECOND_MS } from '@combat/domain';

import type { MediaSegment } from './media-segments';
import { getTimelineDurationMs, type MediaTimeline } from './media-timeline';

/** `live` is a sliding window that is cheap to reload every second; `full` lists the whole range. */
export const PLAYLIST_TYPES = ['live', 'full'] as const;
export type PlaylistType = (typeof PLAYLIST_TYPES)[number];

export const LIVE_WINDOW_SEGMENT_COUNT = 60;

const HEADER_LINES = ['#EXTM3U', '#EXT-X-VERSION:6'];
const CAPTIONS_GROUP = 'captions';

/** `pathPrefix` carries the viewer's token. Every other playlist has only relative URIs. */
export function formatMultivariantPlaylist(
  { renditions, captions }: Pick<MediaTimeline, 'renditions' | 'captions'>,
  type: PlaylistType,
  pathPrefix: string,
): string {
  const subtitlesAttribute = captions.length > 0 ? `,SUBTITLES="${CAPTIONS_GROUP}"` : '';
  return joinLines([
    ...HEADER_LINES,
    '#EXT-X-INDEPENDENT-SEGMENTS',
    ...captions.map(
      ({ language, label }) =>
        `#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="${CAPTIONS_GROUP}",` +
        `NAME="${label.replace(/["\r\n]/g, ' ')}",LANGUAGE="${language}",AUTOSELECT=YES,` +
        `URI="${pathPrefix}/captions/${language}.m3u8"`,
    ),
    ...renditions.flatMap(({ name, width, height, bandwidth, codecs }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${width}x${height},` +
        `CODECS="${codecs}",CLOSED-CAPTIONS=NONE${subtitlesAttribute}`,
      `${pathPrefix}/${name}/${type}.m3u8`,
    ]),
  ]);
}

/** The text is the same for every rendition and every viewer. */
export function formatMediaPlaylist(
  timeline: Pick<MediaTimeline, 'segments' | 'isComplete'>,
  type: PlaylistType,
): string {
  const segments =
    type === 'live' ? timeline.segments.slice(-LIVE_WINDOW_SEGMENT_COUNT) : timeline.segments;
  const maxDurationMs = segments.reduce((max, { durationMs }) => Math.max(max, durationMs), 0);
  return joinLines([
    ...HEADER_LINES,
    `#EXT-X-TARGETDURATION:${Math.max(1, Math.round(maxDurationMs / SECOND_MS))}`,
    `#EXT-X-MEDIA-SEQUENCE:${segments[0]?.sequence ?? 0}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${segments[0]?.discontinuitySequence ?? 0}`,
    // The type must not change between reloads, so a finished stream does not become VOD.
    ...(type === 'full' ? ['#EXT-X-PLAYLIST-TYPE:EVENT'] : []),
    ...segments.map((segment, index) => formatMediaSegment(segment, segments[index - 1])),
    ...(timeline.isComplete ? ['#EXT-X-ENDLIST'] : []),
  ]);
}

/** Lists the track's one WebVTT file, whose X-TIMESTAMP-MAP aligns it with any range. */
export function formatCaptionsPlaylist(timeline: MediaTimeline, language: string): string {
  const durationSec = getTimelineDurationMs(timeline) / SECOND_MS;
  return joinLines([
    ...HEADER_LINES,
    `#EXT-X-TARGETDURATION:${Math.ceil(durationSec)}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXTINF:${durationSec.toFixed(3)},`,
    `${language}.vtt`,
    '#EXT-X-ENDLIST',
  ]);
}

function formatMediaSegment(segment: MediaSegment, previous?: MediaSegment): string {
  const entry = `#EXTINF:${(segment.durationMs / SECOND_MS).toFixed(3)},\n${segment.sequence}.ts`;
  if (previous?.discontinuitySequence === segment.discontinuitySequence) return entry;
  const datedEntry = `#EXT-X-PROGRAM-DATE-TIME:${segment.startsAt.toISOString()}\n${entry}`;
  return previous ? `#EXT-X-DISCONTINUITY\n${datedEntry}` : datedEntry;
}

function joinLines(lines: string[]): string {
  return `${lines.join('\n')}\n`;
}
