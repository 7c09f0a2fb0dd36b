import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { brand, MINUTE_MS, SECOND_MS } from '@combat/domain';

import type { ServerConfig } from '../../config/server-config';
import { startPolling } from '../../jobs/polling';
import type { ServerContext } from '../../server-context';
import type { StopFunction } from '../../server-module';
import {
  type EncodedMediaSegment,
  encodeMediaSegments,
  formatOptions,
  type LadderRendition,
  type SourceFormat,
} from '../transcoding';
import type { Recording } from './recording';

const POLL_INTERVAL_MS = 200;

/** An encoder that is switched off after a rehearsal must not fill the store with slate. */
const MAX_SLATE_DURATION_MS = 30 * MINUTE_MS;

/** After a longer interruption the slate resumes at the current time and leaves a gap. */
const MAX_BACKFILL_MS = 30 * SECOND_MS;

const SLATE_FORMAT = {
  videoStreamIndex: 0,
  width: 1280,
  height: 720,
  frameRate: 1,
  colorMatrix: 'auto',
  isHdr: false,
  hasAudio: false,
  durationSec: 4,
  isDurationExact: true,
} satisfies SourceFormat;

const DEFAULT_SLATE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" font-family="sans-serif" text-anchor="middle">
  <rect width="1280" height="720"/>
  <svg x="580" y="190" width="120" height="120" viewBox="${brand.logoViewBox}">
    <path d="${brand.logoPath}" fill="${brand.accentColor}"/>
  </svg>
  <text x="640" y="420" font-size="60" font-weight="bold" fill="white">WE’LL BE RIGHT BACK</text>
  <text x="640" y="480" font-size="32" fill="darkgray">The stream will resume automatically</text>
</svg>`;

/** While it runs, it keeps the recording level with the clock by appending a still picture. */
export class Slate {
  private segments: EncodedMediaSegment[] | undefined;
  private stopPolling: StopFunction | undefined;
  private nextIndex = 0;

  constructor(
    private readonly context: ServerContext,
    private readonly recording: Recording,
    private readonly signal: AbortSignal,
  ) {}

  start(): void {
    if (this.stopPolling) return;
    this.nextIndex = 0;
    const options = { logger: this.context.logger, name: 'Slate', intervalMs: POLL_INTERVAL_MS };
    this.stopPolling = startPolling(options, () => this.appendDueSegments());
  }

  /** Resolves once no slate segment can follow. */
  async stop(): Promise<void> {
    await this.stopPolling?.();
    this.stopPolling = undefined;
  }

  private async appendDueSegments(): Promise<void> {
    const { ladder, feedReceivedAt } = this.recording;
    if (!ladder || this.signal.aborted) return;
    // Encoded as soon as the ladder is known, so that an outage finds it ready.
    this.segments ??= await encodeSlate(this.context.config, ladder, this.signal);
    if (!feedReceivedAt || Date.now() - feedReceivedAt.getTime() > MAX_SLATE_DURATION_MS) return;

    for (;;) {
      const gapMs = Date.now() - this.recording.endMs;
      if (gapMs > MAX_BACKFILL_MS) this.nextIndex = 0;
      const segment = this.segments[this.nextIndex];
      if (!segment || gapMs < segment.durationMs) return;
      const startMs = Date.now() - (gapMs > MAX_BACKFILL_MS ? segment.durationMs : gapMs);
      await this.recording.appendSegment(segment, {
        source: 'slate',
        discontinuityAtMs: this.nextIndex === 0 ? startMs : undefined,
      });
      this.nextIndex = (this.nextIndex + 1) % this.segments.length;
    }
  }
}

async function encodeSlate(
  config: ServerConfig,
  ladder: readonly LadderRendition[],
  signal: AbortSignal,
): Promise<EncodedMediaSegment[]> {
  const { default: sharp } = await import('sharp');
  const { width, height, frameRate, durationSec } = SLATE_FORMAT;
  const directory = await mkdtemp(path.join(tmpdir(), 'combat-slate-'));
  try {
    const imagePath = path.join(directory, 'slate.png');
    await sharp(config.SLATE_IMAGE_PATH ?? Buffer.from(DEFAULT_SLATE_SVG))
      .resize(width, height, { fit: 'contain' })
      .toFile(imagePath);
    const input = { loop: 1, framerate: frameRate, t: durationSec, i: imagePath };
    const options = { inputArguments: formatOptions(input), source: SLATE_FORMAT, ladder };
    const segments = [];
    for await (const segment of encodeMediaSegments(config, { ...options, isLive: true }, signal)) {
      segments.push(segment);
    }
    return segments;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
