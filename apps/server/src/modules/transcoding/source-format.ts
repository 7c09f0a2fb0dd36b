import { minBy } from 'es-toolkit';
import { z } from 'zod';

const STANDARD_FRAME_RATES = [24_000 / 1001, 24, 25, 30_000 / 1001, 30, 50, 60_000 / 1001, 60];
const DEFAULT_FRAME_RATE = 30;
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const HDR_TRANSFER_FUNCTIONS = ['smpte2084', 'arib-std-b67'];
const MAX_STANDARD_DEFINITION_HEIGHT = 576;

/** These containers declare no duration, so ffprobe estimates one from the first and last packets. */
const HEADERLESS_FORMATS = ['mpegts', 'mpeg'];

export interface SourceFormat {
  videoStreamIndex: number;
  /** The size as displayed: in square pixels, and after rotation. */
  width: number;
  height: number;
  /** The nearest standard rate. For interlaced video it is the field rate. */
  frameRate: number;
  /** The `in_color_matrix` of ffmpeg's scale filter, whose `auto` reads untagged video as BT.601. */
  colorMatrix: 'auto' | 'bt709';
  isHdr: boolean;
  hasAudio: boolean;
  /** The time at which the picture ends. Absent for a live source. */
  durationSec?: number;
  isDurationExact: boolean;
}

/** ffprobe prints "30000/1001" or "8:9", with a zero term when the value is unknown. */
const ratioSchema = z.string().transform((text) => {
  const [numerator, denominator] = text.split(/[/:]/).map(Number);
  return numerator && denominator ? numerator / denominator : undefined;
});

/** Seconds, or "hours:minutes:seconds" in a Matroska tag. */
const secondsSchema = z
  .string()
  .transform((text) => text.split(':').reduce((total, part) => total * 60 + Number(part), 0));

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  channels: z.int().default(0),
  sample_aspect_ratio: ratioSchema.optional(),
  avg_frame_rate: ratioSchema.optional(),
  field_order: z.string().default('unknown'),
  color_space: z.string().optional(),
  color_transfer: z.string().default('unknown'),
  start_time: secondsSchema.default(0),
  duration: secondsSchema.optional(),
  disposition: z.object({ attached_pic: z.int() }).optional(),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
  tags: z.object({ DURATION: secondsSchema.optional() }).optional(),
});
type Stream = z.output<typeof streamSchema>;

const probeOutputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    start_time: secondsSchema.default(0),
    duration: secondsSchema.optional(),
  }),
});

/** Reads ffprobe's JSON output. Returns undefined when it lists no video other than cover art. */
export function parseSourceFormat(probeOutput: unknown): SourceFormat | undefined {
  const { streams, format } = probeOutputSchema.parse(probeOutput);
  const video = streams.find(
    ({ codec_type, width, disposition }) =>
      codec_type === 'video' && width > 0 && !disposition?.attached_pic,
  );
  if (!video) return undefined;

  const durationSec = video.duration
    ? video.start_time - format.start_time + video.duration
    : video.tags?.DURATION || format.duration;
  const isUntaggedHd = !video.color_space && video.height > MAX_STANDARD_DEFINITION_HEIGHT;
  return {
    videoStreamIndex: video.index,
    ...getDisplaySize(video),
    frameRate: getStandardFrameRate(video),
    colorMatrix: isUntaggedHd ? 'bt709' : 'auto',
    isHdr: HDR_TRANSFER_FUNCTIONS.includes(video.color_transfer),
    hasAudio: streams.some((stream) => stream.codec_type === 'audio' && stream.channels > 0),
    durationSec,
    isDurationExact: Boolean(durationSec) && !HEADERLESS_FORMATS.includes(format.format_name),
  };
}

function getDisplaySize(video: Stream): { width: number; height: number } {
  const width = Math.round(video.width * (video.sample_aspect_ratio ?? 1));
  const isRotated = video.side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isRotated ? { width: video.height, height: width } : { width, height: video.height };
}

function getStandardFrameRate(video: Stream): number {
  const frameRate = video.avg_frame_rate ?? DEFAULT_FRAME_RATE;
  // Some containers already report the field rate.
  const hasTwoFields = INTERLACED_FIELD_ORDERS.includes(video.field_order) && frameRate < 40;
  const pictureRate = hasTwoFields ? 2 * frameRate : frameRate;
  return minBy(STANDARD_FRAME_RATES, (rate) => Math.abs(rate - pictureRate)) ?? DEFAULT_FRAME_RATE;
}
