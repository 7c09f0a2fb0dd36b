import { expect, test } from 'vitest';

import { EncoderMonitor, IDLE_TIMEOUT_MS } from './encoder-monitor';

function createConnection(id: string, receivedBytes: number) {
  return { id, receivedBytes, protocol: 'srt', tracks: '[]', trackCount: 0 };
}

test('a connection is active while bytes arrive', () => {
  const monitor = new EncoderMonitor();
  const isActiveAfter = (timeMs: number, receivedBytes: number) => {
    monitor.addSample(createConnection('a', receivedBytes), timeMs);
    return monitor.activeConnection !== undefined;
  };
  expect(isActiveAfter(0, 100)).toBe(true);
  expect(isActiveAfter(IDLE_TIMEOUT_MS - 1, 100)).toBe(true);
  expect(isActiveAfter(IDLE_TIMEOUT_MS, 100)).toBe(false);
  expect(isActiveAfter(IDLE_TIMEOUT_MS + 1, 101)).toBe(true);
});

test('the bit rate covers only the current connection', () => {
  const monitor = new EncoderMonitor();
  monitor.addSample(createConnection('a', 9_000_000), 0);
  monitor.addSample(createConnection('b', 0), 1000);
  monitor.addSample(createConnection('b', 1_500_000), 3000);
  expect(monitor.statistics).toEqual({ protocol: 'srt', inputKbps: 6000 });

  monitor.addSample(undefined, 4000);
  expect(monitor).toMatchObject({ statistics: null, activeConnection: undefined });
});
