import { expect, type Page } from '@playwright/test';

const MIN_NEW_FRAME_COUNT = 10;

export function readVideoState(page: Page) {
  return page.locator('video:visible').evaluate((video: HTMLVideoElement) => ({
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    currentTime: video.currentTime,
    height: video.videoHeight,
    isPaused: video.paused,
  }));
}

/** Passes once the visible video has decoded new frames and its playhead has advanced. */
export async function expectVideoToPlay(page: Page, timeout = 30_000) {
  await expect(page.locator('video:visible')).toBeVisible({ timeout });
  let baseline = await readVideoState(page);
  await expect(async () => {
    const state = await readVideoState(page);
    // Both counters restart when the player loads another playlist or seeks backwards.
    if (state.frameCount < baseline.frameCount || state.currentTime < baseline.currentTime)
      baseline = state;
    expect(state.isPaused).toBe(false);
    expect(state.frameCount - baseline.frameCount).toBeGreaterThan(MIN_NEW_FRAME_COUNT);
    expect(state.currentTime).toBeGreaterThan(baseline.currentTime);
  }).toPass({ timeout, intervals: [100] });
}

/** Uses the keyboard, which also reaches a control that has faded out during playback. */
export function pressPlayerButton(page: Page, name: string) {
  const player = page.getByRole('region', { name: 'Player' });
  return player.getByRole('button', { name, exact: true }).press('Enter');
}

export async function readPlayerPositionSec(page: Page) {
  return Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));
}
