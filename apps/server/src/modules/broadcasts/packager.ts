import { once } from 'node:events';

import type { BroadcastHealth } from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';

import { startPolling } from '../../jobs/polling';
import type { ServerContext } from '../../server-context';
import type { StopFunction } from '../../server-module';
import { EncoderMonitor } from './encoder-monitor';
import { FeedTranscoder } from './feed-transcoder';
import { type LeasedBroadcast, LeaseLostError, releaseLease, renewLease } from './leases';
import { findEncoderConnection } from './mediamtx-api';
import { Recording } from './recording';
import { Slate } from './slate';

const POLL_INTERVAL_MS = 250;

/** Packages one broadcast: the encoder's feed while there is one, and the slate otherwise. */
export class Packager {
  private readonly controller = new AbortController();
  private readonly health: BroadcastHealth = { encoder: null, delaySec: null, problem: null };
  private readonly monitor = new EncoderMonitor();

  constructor(
    private readonly context: ServerContext,
    private readonly broadcast: LeasedBroadcast,
  ) {}

  /** Resolves after `stop`, or once the lease is lost. */
  async run(): Promise<void> {
    const { context, broadcast } = this;
    const { signal } = this.controller;
    const stopped = once(signal, 'abort');
    const recording = await Recording.open(context, broadcast, signal);
    const slate = new Slate(context, recording, signal);
    const feed = new FeedTranscoder(context.config, broadcast, recording, signal);

    slate.start();
    const stopFunctions = [
      this.startTask('Packaging', POLL_INTERVAL_MS, () => this.packageFeed(feed, recording, slate)),
      this.startTask('Ingest monitoring', POLL_INTERVAL_MS, () =>
        this.monitorEncoder(feed, recording),
      ),
      this.startTask('Lease renewal', SECOND_MS, () =>
        renewLease(context.database, broadcast, this.health),
      ),
    ];
    await stopped;
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
    await slate.stop();
    if (!(signal.reason instanceof LeaseLostError)) await releaseLease(context.database, broadcast);
  }

  stop(): void {
    this.controller.abort();
  }

  /** Repeats `task`. A failure is shown to staff, and reported once however often it recurs. */
  private startTask(name: string, intervalMs: number, task: () => Promise<void>): StopFunction {
    const { logger, errorReporter } = this.context;
    return startPolling({ logger, name, intervalMs }, () =>
      task().catch((error: Error) => {
        if (error instanceof LeaseLostError) this.controller.abort(error);
        if (this.controller.signal.aborted) return;
        const isRepeated = this.health.problem !== null;
        this.health.problem = error.message;
        if (isRepeated) return;
        errorReporter.reportError(error, { source: name });
        throw error;
      }),
    );
  }

  private async packageFeed(
    feed: FeedTranscoder,
    recording: Recording,
    slate: Slate,
  ): Promise<void> {
    const connection = this.monitor.activeConnection;
    if (!connection) return;
    try {
      let isFirst = true;
      for await (const { segment, startMs } of feed.transcodeFeed(connection)) {
        await slate.stop();
        // Time that the slate already covers would add to every viewer's latency.
        if (isFirst && startMs + segment.durationMs <= recording.endMs) continue;
        const discontinuityAtMs = isFirst ? startMs : undefined;
        await recording.appendSegment(segment, { source: 'feed', discontinuityAtMs });
        isFirst = false;
        this.health.problem = null;
      }
    } finally {
      slate.start();
    }
  }

  private async monitorEncoder(feed: FeedTranscoder, recording: Recording): Promise<void> {
    const connection = await findEncoderConnection(this.context.config, this.broadcast.id);
    this.monitor.addSample(connection, performance.now());
    feed.stopUnlessReading(this.monitor.activeConnection);
    this.health.encoder = this.monitor.statistics;
    this.health.delaySec =
      connection && recording.endMs > 0
        ? Math.max(0, Date.now() - recording.endMs) / SECOND_MS
        : null;
    if (!connection) this.health.problem = null;
  }
}
