import type { BroadcastHealth } from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';

import type { EncoderConnection } from './mediamtx-api';

/** MediaMTX keeps a dead connection for 10 s, which is longer than a viewer's buffer lasts. */
export const IDLE_TIMEOUT_MS = 1500;

/** A multiple of the usual keyframe intervals, over which a bit rate is steady. */
const BIT_RATE_WINDOW_MS = 4 * SECOND_MS;

interface Sample {
  connection: EncoderConnection;
  timeMs: number;
}

/** Derives the state of a feed from successive readings of its connection's byte count. */
export class EncoderMonitor {
  /** The connection, unless it has stopped sending. */
  activeConnection: EncoderConnection | undefined;
  statistics: BroadcastHealth['encoder'] = null;
  private samples: Sample[] = [];

  addSample(connection: EncoderConnection | undefined, timeMs: number): void {
    this.samples = this.samples.filter(
      (sample) =>
        sample.connection.id === connection?.id && timeMs - sample.timeMs <= BIT_RATE_WINDOW_MS,
    );
    if (!connection) {
      this.activeConnection = undefined;
      this.statistics = null;
      return;
    }
    const countBytesSince = (sample: Sample): number =>
      connection.receivedBytes - sample.connection.receivedBytes;
    const isIdle = this.samples.some(
      (sample) => countBytesSince(sample) === 0 && timeMs - sample.timeMs >= IDLE_TIMEOUT_MS,
    );
    const [oldest] = this.samples;
    const inputKbps = oldest ? (8 * countBytesSince(oldest)) / (timeMs - oldest.timeMs) : 0;
    this.activeConnection = isIdle ? undefined : connection;
    this.statistics = { protocol: connection.protocol, inputKbps: Math.round(inputKbps) };
    this.samples.push({ connection, timeMs });
  }
}
