import { EventEmitter } from 'node:events';

import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createNativeEngine, STALL_TIMEOUT_MS } from './native-engine';

const SOURCE = { url: 'https://example.com/full.m3u8', startPositionSec: 75, shouldPlay: true };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function loadSource() {
  const player = Object.assign(new EventEmitter(), {
    status: 'idle',
    currentTime: 0,
    play: vi.fn(),
    pause: vi.fn(),
    replaceAsync: vi.fn(async () => undefined),
  });
  const listener = {
    onStatusChange: vi.fn(),
    onTimeUpdate: vi.fn(),
    onEnd: vi.fn(),
    onError: vi.fn(),
  };
  function setStatus(status: VideoPlayerStatus) {
    player.status = status;
    player.emit('statusChange', { status });
  }
  const engine = createNativeEngine(player as unknown as VideoPlayer, listener);
  engine.load(SOURCE);
  setStatus('loading');
  return { engine, player, listener, setStatus };
}

test('the start position is applied once, when the source becomes ready', () => {
  const { player, listener, setStatus } = loadSource();
  player.emit('timeUpdate', { currentTime: 0, currentLiveTimestamp: null });
  expect(player.replaceAsync).toHaveBeenCalledWith({ uri: SOURCE.url, contentType: 'hls' });
  expect(listener.onTimeUpdate).not.toHaveBeenCalled();

  setStatus('readyToPlay');
  expect(player.currentTime).toBe(75);

  player.currentTime = 90;
  setStatus('loading');
  setStatus('readyToPlay');
  expect(player.currentTime).toBe(90);
  expect(player.play).toHaveBeenCalledOnce();
});

test('buffering is not reported as a pause, and becomes an error when it does not end', () => {
  const { player, listener, setStatus } = loadSource();
  setStatus('readyToPlay');
  vi.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(listener.onError).not.toHaveBeenCalled();

  setStatus('loading');
  player.emit('playingChange', { isPlaying: false });
  vi.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(listener.onStatusChange).not.toHaveBeenCalledWith({ isPaused: true });
  expect(listener.onError).toHaveBeenCalledOnce();
});

test('a seek and a pause while the source loads apply when it becomes ready', () => {
  const { engine, player, setStatus } = loadSource();
  engine.seekTo(300);
  engine.pause();

  setStatus('readyToPlay');

  expect(player.currentTime).toBe(300);
  expect(player.play).not.toHaveBeenCalled();
});

test('a source that replaces a buffering one also becomes an error when it does not load', () => {
  const { engine, listener } = loadSource();
  engine.load(SOURCE);

  vi.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(listener.onError).toHaveBeenCalledOnce();
});
