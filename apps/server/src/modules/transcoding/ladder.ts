import { sortBy, uniqBy } from 'es-toolkit';

import type { LadderStep } from '../../config/broadcast-config';
import type { SourceFormat } from './source-format';

const AUDIO_KBPS = 128;

/** Smaller renditions of a 50 or 60 fps source keep every second frame. */
const MIN_HIGH_FRAME_RATE_HEIGHT = 720;
const MAX_LOW_FRAME_RATE = 30;

/** Rate control and MPEG-TS framing make a media segment larger than its nominal bit rate. */
const PEAK_BIT_RATE_FACTOR = 1.2;

export interface LadderRendition {
  name: string;
  width: number;
  height: number;
  frameRate: number;
  videoKbps: number;
  /** 0 for no audio track. */
  audioKbps: number;
  /** H.264 `level_idc`: 31 is level 3.1. */
  level: number;
  /** Peak bits per second, audio included. */
  bandwidth: number;
  /** In the notation of RFC 6381. */
  codecs: string;
}

type LadderSource = Pick<SourceFormat, 'width' | 'height' | 'frameRate' | 'hasAudio'>;

/** Returns the renditions, smallest first. Steps above the source merge into one of its size. */
export function planLadder(steps: readonly LadderStep[], source: LadderSource): LadderRendition[] {
  const renditions = sortBy(steps, ['height']).map((step) => planRendition(step, source));
  return uniqBy(renditions, ({ name }) => name);
}

function planRendition(step: LadderStep, source: LadderSource): LadderRendition {
  const stepWidth = (step.height * 16) / 9;
  const scale = Math.min(
    stepWidth / Math.max(source.width, source.height),
    step.height / Math.min(source.width, source.height),
  );
  const width = scaleDimension(source.width, scale);
  const height = scaleDimension(source.height, scale);
  const isHalfRate =
    source.frameRate > MAX_LOW_FRAME_RATE && step.height < MIN_HIGH_FRAME_RATE_HEIGHT;
  const frameRate = isHalfRate ? source.frameRate / 2 : source.frameRate;
  // The bit rate for equal quality grows with about the 0.75th power of the pixel count.
  const pixelRatio = Math.min(1, (width * height) / (stepWidth * step.height));
  const videoKbps = Math.ceil(step.videoKbps * pixelRatio ** 0.75);
  const audioKbps = source.hasAudio ? AUDIO_KBPS : 0;
  const level = step.height <= 720 && frameRate <= MAX_LOW_FRAME_RATE ? 31 : 42;
  return {
    name: `${Math.min(width, height)}p`,
    width,
    height,
    frameRate,
    videoKbps,
    audioKbps,
    level,
    bandwidth: Math.round((videoKbps + audioKbps) * 1000 * PEAK_BIT_RATE_FACTOR),
    codecs: `avc1.6400${level.toString(16)}${source.hasAudio ? ',mp4a.40.2' : ''}`,
  };
}

/** Never exceeds `size`. 4:2:0 video needs even dimensions. */
function scaleDimension(size: number, scale: number): number {
  return 2 * Math.max(1, Math.min(Math.round((size * scale) / 2), Math.floor(size / 2)));
}
