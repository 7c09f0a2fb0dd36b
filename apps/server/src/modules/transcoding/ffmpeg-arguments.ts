import type { LadderRendition } from './ladder';
import type { SourceFormat } from './source-format';

/** ffmpeg's MPEG-TS muxer starts at 1.4 s, counted at 90 kHz. */
export const FIRST_FRAME_TIMESTAMP = 126_000;

const LIVE_SEGMENT_DURATION_SEC = 1;
const LIBRARY_SEGMENT_DURATION_SEC = 4;
const MAX_SINGLE_THREAD_PIXELS = 640 * 360;
const AUDIO_SAMPLE_RATE = 48_000;
const TONE_MAP_FILTERS =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv,format=yuv420p';

export interface EncodingOptions {
  /** ffmpeg's input options, ending with `-i <url>`. */
  inputArguments: readonly string[];
  source: SourceFormat;
  ladder: readonly LadderRendition[];
  /** Trades compression for latency: short media segments, no look-ahead and no B-frames. */
  isLive: boolean;
}

/** `{ f: 'flv' }` becomes `['-f', 'flv']`. */
export function formatOptions(options: Record<string, string | number>): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

/**
 * The command writes `<rendition index>-<media segment index>.ts` files to its working directory,
 * and prints `<file name>,<start>,<end>` for each once it is complete.
 */
export function buildFfmpegArguments(options: EncodingOptions): string[] {
  const { inputArguments, source, ladder } = options;
  const hasAudio = ladder.some(({ audioKbps }) => audioKbps > 0);
  const filterGraph = buildVideoFilters(source, ladder);
  if (hasAudio) filterGraph.push(buildAudioFilter(source, ladder));
  return [
    '-nostdin',
    ...formatOptions({ loglevel: 'error', filter_complex_threads: getThreadCount(ladder) }),
    ...inputArguments,
    ...formatOptions({ filter_complex: filterGraph.join(';') }),
    ...ladder.flatMap((rendition, index) => [
      ...['-map', `[video${index}]`],
      ...(hasAudio ? ['-map', `[audio${index}]`] : []),
      ...buildOutputOptions(rendition, options),
      `${index}-%d.ts`,
    ]),
    // This output fails on a closed stdout, so ffmpeg exits when its parent process is killed.
    ...formatOptions({ map: '[heartbeat]', f: 'framecrc', flush_packets: 1 }),
    'pipe:1',
  ];
}

function buildVideoFilters(source: SourceFormat, ladder: readonly LadderRendition[]): string[] {
  const sharedFilters = [
    'bwdif=deint=interlaced',
    ...(source.isHdr ? [TONE_MAP_FILTERS] : []),
    `split=${ladder.length + 1}`,
  ];
  return [
    `[0:${source.videoStreamIndex}]${sharedFilters.join(',')}${listLabels('source', ladder)}[sample]`,
    '[sample]fps=4,crop=2:2[heartbeat]',
    ...ladder.map(({ width, height, frameRate }, index) => {
      // A live source can change its shape, so the picture is fitted by its display aspect ratio.
      const fittedWidth = `'min(${width},2*ceil(${height}*dar/2))'`;
      const fittedHeight = `'min(${height},2*ceil(${width}/dar/2))'`;
      const filters = [
        `fps=${frameRate}:start_time=0`,
        `scale=${fittedWidth}:${fittedHeight}:in_color_matrix=${source.colorMatrix}:out_color_matrix=bt709:out_range=tv`,
        'format=yuv420p',
        `pad=${width}:${height}:-1:-1`,
        'setsar=1',
      ];
      return `[source${index}]${filters.join(',')}[video${index}]`;
    }),
  ];
}

/** For a live source without audio this generates endless silence, so the caller must stop ffmpeg. */
function buildAudioFilter(source: SourceFormat, ladder: readonly LadderRendition[]): string {
  const filters = [
    source.hasAudio
      ? `[0:a:0]aresample=${AUDIO_SAMPLE_RATE}:async=1:first_pts=0`
      : `anullsrc=r=${AUDIO_SAMPLE_RATE}`,
    'aformat=channel_layouts=stereo',
    // Players stall where one track ends before the other.
    ...(source.isDurationExact ? ['apad', `atrim=end=${source.durationSec}`] : []),
    `asplit=${ladder.length}`,
  ];
  return filters.join(',') + listLabels('audio', ladder);
}

/** 0 lets ffmpeg choose. Threads that share each small frame mostly wait for one another. */
function getThreadCount(renditions: readonly LadderRendition[]): number {
  return renditions.some(({ width, height }) => width * height > MAX_SINGLE_THREAD_PIXELS) ? 0 : 1;
}

function listLabels(prefix: string, ladder: readonly LadderRendition[]): string {
  return ladder.map((_, index) => `[${prefix}${index}]`).join('');
}

function buildOutputOptions(rendition: LadderRendition, { isLive }: EncodingOptions): string[] {
  const { frameRate, videoKbps, audioKbps, level } = rendition;
  const segmentDurationSec = isLive ? LIVE_SEGMENT_DURATION_SEC : LIBRARY_SEGMENT_DURATION_SEC;
  return formatOptions({
    map_metadata: -1,
    'c:v': 'libx264',
    preset: 'veryfast',
    ...(isLive && { tune: 'zerolatency', threads: getThreadCount([rendition]) }),
    'profile:v': 'high',
    'level:v': level,
    crf: 21,
    maxrate: `${videoKbps}k`,
    bufsize: `${videoKbps}k`,
    g: Math.round(frameRate) * segmentDurationSec,
    sc_threshold: 0,
    colorspace: 'bt709',
    color_primaries: 'bt709',
    color_trc: 'bt709',
    ...(audioKbps > 0 && { 'c:a': 'aac', 'b:a': `${audioKbps}k`, aac_coder: 'fast' }),
    // The default shifts each rendition by its own encoder delay.
    avoid_negative_ts: 'disabled',
    f: 'segment',
    // Shorter than the keyframe interval, so that every keyframe starts a media segment.
    segment_time: segmentDurationSec / 2,
    // One muxer for all files keeps the MPEG-TS continuity counters in sequence.
    individual_header_trailer: 0,
    // Packets are flushed because the muxer prints a file's name before it closes the file.
    segment_format_options: 'flush_packets=1:avoid_negative_ts=disabled',
    segment_list: 'pipe:1',
    segment_list_type: 'csv',
  });
}
