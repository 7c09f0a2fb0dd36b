import { SECOND_MS } from '@combat/domain';

import type { ServerConfig } from '../../config/server-config';
import {
  type EncodedMediaSegment,
  encodeMediaSegments,
  formatOptions,
  type LadderRendition,
  probeSource,
  type SourceFormat,
} from '../transcoding';
import { getFeedUrl } from './ingest-access';
import type { LeasedBroadcast } from './leases';
import type { EncoderConnection } from './mediamtx-api';
import type { Recording } from './recording';

/** ffprobe and ffmpeg each wait for a keyframe, which some encoders send only every 10 s. */
const START_TIMEOUT_MS = 30 * SECOND_MS;
const SEGMENT_TIMEOUT_MS = 10 * SECOND_MS;

interface FeedSegment {
  segment: EncodedMediaSegment;
  /** The wall-clock time at which its first frame arrived. */
  startMs: number;
}

/** Runs and supervises ffmpeg on a broadcast's feed, for one encoder connection at a time. */
export class FeedTranscoder {
  private readonly feedUrl: string;
  private probed: Pick<LeasedBroadcast, 'feedTracks' | 'feedFormat'>;
  private current: { connectionId: string; controller: AbortController } | undefined;

  constructor(
    private readonly config: ServerConfig,
    broadcast: LeasedBroadcast,
    private readonly recording: Recording,
    private readonly signal: AbortSignal,
  ) {
    this.feedUrl = getFeedUrl(config, broadcast.id);
    this.probed = broadcast;
    signal.addEventListener('abort', () => this.current?.controller.abort());
  }

  /** Ends when the encoder disconnects or the run is stopped. Throws when ffmpeg fails or its output stops. */
  async *transcodeFeed(connection: EncoderConnection): AsyncGenerator<FeedSegment, void> {
    this.signal.throwIfAborted();
    const controller = new AbortController();
    const { signal } = controller;
    this.current = { connectionId: connection.id, controller };
    const timeoutError = new Error('The feed produced no video, so ffmpeg was restarted');
    const startWatchdog = (timeoutMs: number): NodeJS.Timeout =>
      setTimeout(() => controller.abort(timeoutError), timeoutMs);

    let watchdog = startWatchdog(START_TIMEOUT_MS);
    try {
      const options = {
        ...(await this.getEncodingPlan(connection, signal)),
        // The frame rate is known, so ffmpeg need not buffer frames to measure it.
        inputArguments: ['-fpsprobesize', '0', ...this.getInputArguments(connection)],
        isLive: true,
      };
      let startMs = Date.now();
      for await (const segment of encodeMediaSegments(this.config, options, signal)) {
        clearTimeout(watchdog);
        yield { segment, startMs };
        startMs += segment.durationMs;
        watchdog = startWatchdog(SEGMENT_TIMEOUT_MS);
      }
    } catch (error) {
      if (!signal.aborted || error === timeoutError) throw error;
    } finally {
      clearTimeout(watchdog);
    }
  }

  stopUnlessReading(connection: EncoderConnection | undefined): void {
    if (this.current?.connectionId !== connection?.id) this.current?.controller.abort();
  }

  /**
   * With audio, the analysis ends at the first keyframe. Without it, the feed starts at a keyframe
   * and the analysis waits for audio until `analyzeduration`, in microseconds, has passed.
   */
  private getInputArguments({ trackCount }: EncoderConnection): string[] {
    const analyzeduration = trackCount > 1 ? 12_000_000 : 1_000_000;
    return formatOptions({ analyzeduration, probesize: '50M', f: 'flv', i: this.feedUrl });
  }

  /** Probing costs a keyframe interval, so a feed with unchanged tracks is not probed again. */
  private async getEncodingPlan(
    connection: EncoderConnection,
    signal: AbortSignal,
  ): Promise<{ source: SourceFormat; ladder: LadderRendition[] }> {
    const { tracks } = connection;
    const { feedTracks, feedFormat } = this.probed;
    if (feedTracks === tracks && feedFormat && this.recording.ladder) {
      return { source: feedFormat, ladder: this.recording.ladder };
    }
    const source = await probeSource(this.config, this.getInputArguments(connection), signal);
    if (!source) throw new Error('The feed has no H.264 video track');
    const ladder = await this.recording.saveFeedFormat(tracks, source);
    this.probed = { feedTracks: tracks, feedFormat: source };
    return { source, ladder };
  }
}
