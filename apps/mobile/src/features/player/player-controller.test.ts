import { ApiError, NetworkError, type PlaybackSession } from '@combat/contract';
import { MINUTE_MS, SECOND_MS } from '@combat/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { MediaEngine } from './engine/media-engine';
import { MAX_CONSECUTIVE_MEDIA_ERRORS, PlayerController } from './player-controller';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** The video has 600 s, and a live one keeps growing. */
async function startPlayer({ isLive = false } = {}) {
  const originMs = Date.now() - 10 * MINUTE_MS;
  const openSession = vi.fn(async (): Promise<PlaybackSession> => ({
    id: 'session',
    hlsUrl: 'https://example.com/signed.m3u8',
    expiresAt: new Date().toISOString(),
    durationSec: isLive ? (Date.now() - originMs) / SECOND_MS : 600,
    liveOriginAt: isLive ? new Date(originMs).toISOString() : null,
  }));
  const reportError = vi.fn();
  const engine = { load: vi.fn(), unload: vi.fn(), seekTo: vi.fn(), play: vi.fn() };
  const player = new PlayerController({
    openSession,
    reportError,
    loadResumePosition: async () => 42,
  });
  const detachEngine = player.attachEngine(engine as Partial<MediaEngine> as MediaEngine);
  await vi.advanceTimersByTimeAsync(0);
  const getStartPositions = () => engine.load.mock.calls.map(([source]) => source.startPositionSec);
  return { player, engine, openSession, reportError, detachEngine, getStartPositions };
}

test('after a network loss it retries until the server answers, and resumes at the same position', async () => {
  const { player, openSession, getStartPositions } = await startPlayer();
  player.onTimeUpdate(130, null);
  openSession
    .mockRejectedValueOnce(new NetworkError())
    .mockRejectedValueOnce(new ApiError(503, 'unavailable', ''));

  player.onError({ description: 'fragLoadError' });
  expect(player.state.phase).toBe('reconnecting');
  await vi.runAllTimersAsync();

  expect(getStartPositions()).toEqual([42, 130]);
  expect(openSession).toHaveBeenLastCalledWith(
    expect.objectContaining({ previousSessionId: 'session' }),
  );
});

test.each([
  [0, null],
  [30, 597],
])(
  'a live viewer who stalled for %i s restarts at position %s',
  async (stallSec, expectedPosition) => {
    const { player, getStartPositions } = await startPlayer({ isLive: true });
    player.onTimeUpdate(57, Date.now() - 3 * SECOND_MS);

    await vi.advanceTimersByTimeAsync(stallSec * SECOND_MS);
    player.onError({ description: 'levelLoadError', isForbidden: true });
    await vi.runAllTimersAsync();

    expect(getStartPositions()).toEqual([null, expectedPosition]);
  },
);

test('rewinding a live stream loads all of it once, and the live edge loads the window again', async () => {
  const { player, engine, getStartPositions } = await startPlayer({ isLive: true });

  for (const positionSec of [0, 200, Infinity]) {
    player.seekTo(positionSec);
    await vi.runAllTimersAsync();
    player.onStatusChange({ isBuffering: false });
  }

  expect(getStartPositions()).toEqual([null, 0, null]);
  expect(engine.seekTo.mock.calls).toEqual([[200]]);
});

test('a seek while the source is loading becomes its start position', async () => {
  const { player, getStartPositions } = await startPlayer({ isLive: true });

  for (const offsetSec of [-10, -10]) {
    player.seekBy(offsetSec);
    await vi.runAllTimersAsync();
  }

  expect(getStartPositions()).toEqual([null, 590, 580]);
});

test('Play during a change of source applies to the new source', async () => {
  const { player, engine } = await startPlayer({ isLive: true });
  player.onStatusChange({ isPaused: true });

  player.seekTo(0);
  player.togglePlayback();
  await vi.runAllTimersAsync();

  expect(engine.load.mock.lastCall).toMatchObject([{ startPositionSec: 0, shouldPlay: true }]);
});

test('a paused live stream resumes where it was paused', async () => {
  const { player, getStartPositions } = await startPlayer({ isLive: true });

  player.onStatusChange({ isPaused: true });
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
  player.onStatusChange({ isPaused: false });
  await vi.runAllTimersAsync();

  expect(getStartPositions()).toEqual([null, 600]);
});

test('a video that keeps failing stops retrying, and its reports contain no token', async () => {
  const { player, reportError } = await startPlayer();

  for (let errorCount = 0; errorCount <= MAX_CONSECUTIVE_MEDIA_ERRORS; errorCount++) {
    player.onError({ description: 'Cannot decode /media/secret.token/1/720p/3.ts' });
    await vi.runAllTimersAsync();
  }

  expect(player.state.phase).toBe('failed');
  expect(reportError).toHaveBeenLastCalledWith(new Error('Playback failed: Cannot decode [url]'));
});

test('a device that was taken over does not take the stream back by itself', async () => {
  const { player, openSession, reportError } = await startPlayer();
  openSession.mockRejectedValue(new ApiError(409, 'device_limit', ''));

  player.onError({ description: 'fragLoadError', isForbidden: true });
  await vi.runAllTimersAsync();

  expect(player.state.phase).toBe('device_limit');
  expect(openSession).toHaveBeenCalledTimes(2);
  expect(reportError).not.toHaveBeenCalled();
});

test('leaving the screen cancels a pending retry', async () => {
  const { player, openSession, detachEngine } = await startPlayer();

  player.onError({ description: 'fragLoadError' });
  detachEngine();
  await vi.runAllTimersAsync();

  expect(openSession).toHaveBeenCalledOnce();
});
