import { SECOND_MS } from '@combat/domain';
import pRetry from 'p-retry';

import type { ServerContext } from '../../server-context';
import {
  appendMediaSegments,
  findLastMediaSegment,
  getMediaSegmentEndMs,
  setRenditions,
} from '../media';
import {
  type EncodedMediaSegment,
  type LadderRendition,
  planLadder,
  type SourceFormat,
  storeMediaSegment,
} from '../transcoding';
import { type LeasedBroadcast, LeaseLostError, updateLeasedBroadcast } from './leases';

export interface AppendOptions {
  source: 'feed' | 'slate';
  /** Starts a discontinuity at this time, or at the end of the recording if that is later. */
  discontinuityAtMs?: number;
}

/** Writes a broadcast's media asset. Every write fails with `LeaseLostError` after a takeover. */
export class Recording {
  /** Null until the first feed has been probed. */
  ladder: LadderRendition[] | null;
  feedReceivedAt: Date | null;

  private constructor(
    private readonly context: ServerContext,
    private readonly broadcast: LeasedBroadcast,
    private readonly signal: AbortSignal,
    /** The wall-clock time at which the last media segment ends, or 0 before the first. */
    public endMs: number,
  ) {
    this.ladder = broadcast.ladder;
    this.feedReceivedAt = broadcast.feedReceivedAt;
  }

  static async open(
    context: ServerContext,
    broadcast: LeasedBroadcast,
    signal: AbortSignal,
  ): Promise<Recording> {
    const lastSegment = await findLastMediaSegment(context.database, broadcast.assetId);
    const endMs = lastSegment ? getMediaSegmentEndMs(lastSegment) : 0;
    return new Recording(context, broadcast, signal, endMs);
  }

  /** The first feed determines the ladder. It always has audio, since a later feed may. */
  async saveFeedFormat(feedTracks: string, feedFormat: SourceFormat): Promise<LadderRendition[]> {
    const { config, database } = this.context;
    const ladder =
      this.ladder ?? planLadder(config.VIDEO_LADDER, { ...feedFormat, hasAudio: true });
    await database.transaction().execute(async (transaction) => {
      await updateLeasedBroadcast(transaction, this.broadcast, {
        feedTracks,
        feedFormat: JSON.stringify(feedFormat),
        ladder: JSON.stringify(ladder),
      });
      if (!this.ladder) await setRenditions(transaction, this.broadcast.assetId, ladder);
    });
    this.ladder = ladder;
    return ladder;
  }

  /** Retries through an outage of the store or the database, while ffmpeg's output waits on disk. */
  async appendSegment(
    segment: EncodedMediaSegment,
    { source, discontinuityAtMs }: AppendOptions,
  ): Promise<void> {
    const { database, mediaStore } = this.context;
    const { assetId } = this.broadcast;
    const { durationMs } = segment;
    const startsAt = new Date(Math.max(this.endMs, discontinuityAtMs ?? 0));
    const isDiscontinuity = discontinuityAtMs !== undefined;
    if (source === 'feed') this.feedReceivedAt = new Date();

    const fileName = await this.retryWrite(() => storeMediaSegment(mediaStore, assetId, segment));
    await this.retryWrite(() =>
      database.transaction().execute(async (transaction) => {
        const { feedReceivedAt } = this;
        await updateLeasedBroadcast(transaction, this.broadcast, { feedReceivedAt });
        // The previous attempt may have committed before its connection failed.
        if ((await findLastMediaSegment(transaction, assetId))?.fileName === fileName) return;
        await appendMediaSegments(transaction, assetId, [
          { fileName, startsAt, durationMs, isDiscontinuity },
        ]);
      }),
    );
    this.endMs = startsAt.getTime() + durationMs;
  }

  private retryWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return pRetry(write, {
      forever: true,
      minTimeout: 100,
      maxTimeout: SECOND_MS,
      signal: this.signal,
      onFailedAttempt: (error) => {
        if (error instanceof LeaseLostError) throw error;
        this.context.logger.warn({ err: error }, 'Storing a live media segment failed');
      },
    });
  }
}
