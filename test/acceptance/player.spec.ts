import { listVideos } from '@combat/contract';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@combat/domain';

import { expect, signInToApp, signInToConsole, test } from '../support/browser-fixtures';
import { setEntitlement } from '../support/factories/billing';
import { editSegment } from '../support/factories/events';
import {
  addCaptions,
  advanceBroadcast,
  createPlayableVideo,
  createStreamedEvent,
  startBoutAsStaff,
} from '../support/factories/videos';
import { startPlayback } from '../support/hls-client';
import {
  expectVideoToPlay,
  pressPlayerButton,
  readPlayerPositionSec,
  readVideoState,
} from '../support/playback';

test('a guest seeks and changes rendition after the URL has expired, and later resumes there', async ({
  page,
  server,
}) => {
  const video = await createPlayableVideo(server, { access: 'free', durationSec: 3600 });
  await addCaptions(server, video.assetId, 'Round one');
  await page.goto(`/videos/${video.id}`);
  await expectVideoToPlay(page);

  await page.keyboard.press('c');
  await expect(page.getByRole('button', { name: 'Captions: English' })).toBeVisible();
  const countActiveCues = (element: HTMLVideoElement) => element.textTracks[0]?.activeCues?.length;
  await expect.poll(() => page.locator('video').evaluate(countActiveCues)).toBe(1);

  await page.keyboard.press('k');
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await server.advanceTime(6 * MINUTE_MS);
  const { height } = await readVideoState(page);
  await page.route(`**/${height}p/*.ts`, (route) => route.fulfill({ status: 404 }));
  await page.getByRole('slider', { name: 'Position' }).click();
  await page.keyboard.press('k');
  await expectVideoToPlay(page);
  expect((await readVideoState(page)).height).not.toBe(height);
  expect(await readPlayerPositionSec(page)).toBeGreaterThan(1750);

  await pressPlayerButton(page, 'Back');
  await expect(page.locator('video')).toHaveCount(0);
  await page.unrouteAll();
  await page.goto('/watch');
  await page
    .getByRole('region', { name: 'Continue watching' })
    .getByRole('link', { name: /min left/ })
    .click();
  await expectVideoToPlay(page);
  expect((await readVideoState(page)).currentTime).toBeGreaterThan(1750);
});

test('a stream starts after its countdown, rewinds, and leads to the pay-per-view’s Paywall', async ({
  page,
  server,
  advanceTime,
}) => {
  const fan = await signInToApp(page, server);
  await setEntitlement(server, fan.id, 'active');
  const event = await createStreamedEvent(server, { elapsedMs: 2 * HOUR_MS - 5 * MINUTE_MS });
  await page.goto(`/videos/${event.streams[1].id}`);
  await expect(page.getByRole('timer')).toContainText('Starts in');

  await advanceTime(15 * MINUTE_MS);
  await expectVideoToPlay(page);
  const liveBadge = page.getByRole('region', { name: 'Player' }).getByText('Live', { exact: true });
  await expect(liveBadge).toBeVisible();

  await pressPlayerButton(page, 'Watch from the start');
  await expect(liveBadge).toBeHidden();
  await expectVideoToPlay(page);
  expect(await readPlayerPositionSec(page)).toBeLessThan(120);

  await startBoutAsStaff(server, event.bouts[1].id);
  await advanceTime(3 * MINUTE_MS);
  await page.getByRole('button', { name: /^Restart this fight/ }).click();
  await expect.poll(() => readPlayerPositionSec(page)).toBeGreaterThan(590);

  await pressPlayerButton(page, 'Back to live');
  await expect(liveBadge).toBeVisible();
  await editSegment(server, event.segments[0], { broadcastAt: new Date().toISOString() });
  await expect(page).toHaveURL(new RegExp(`/paywall\\?eventId=${event.id}`), { timeout: 60_000 });
});

test('a live player that falls 30 s behind returns to the live edge, unless the fan rewound it', async ({
  page,
  server,
}) => {
  const fan = await signInToApp(page, server);
  await setEntitlement(server, fan.id, 'active');
  const event = await createStreamedEvent(server, { elapsedMs: 5 * MINUTE_MS });
  await page.goto(`/videos/${event.streams[2].id}`);
  await expectVideoToPlay(page);
  const startPositionSec = await readPlayerPositionSec(page);

  await advanceBroadcast(server, 30 * SECOND_MS);
  await expect
    .poll(() => readPlayerPositionSec(page), { timeout: 20 * SECOND_MS })
    .toBeGreaterThan(startPositionSec + 27);

  await pressPlayerButton(page, 'Watch from the start');
  await advanceBroadcast(server, 30 * SECOND_MS);
  await expectVideoToPlay(page);
  expect(await readPlayerPositionSec(page)).toBeLessThan(60);
});

test('a fan takes over from another device, and recovers an ended playback session in place', async ({
  page,
  server,
  context,
}) => {
  const fan = await signInToApp(page, server);
  await setEntitlement(server, fan.id, 'active');
  const video = await createPlayableVideo(server, { durationSec: 3600 });
  for (let index = 0; index < server.context.config.PLAYBACK_DEVICE_LIMIT; index++)
    await startPlayback(await server.createUser({ email: fan.email }), video.id);

  await page.goto(`/videos/${video.id}`);
  await page.getByRole('button', { name: 'Watch here' }).click();
  await expectVideoToPlay(page);

  await pressPlayerButton(page, 'Pause');
  await context.setOffline(true);
  await page.getByRole('slider', { name: 'Position' }).click();
  await expect(page.getByText('The video plays when you’re back online')).toBeVisible();
  await page.keyboard.press('k');
  await server.database.deleteFrom('playbackSessions').execute();
  await context.setOffline(false);

  await expectVideoToPlay(page);
  expect((await readVideoState(page)).currentTime).toBeGreaterThan(1750);
});

test('an editor moves the boundaries of a fight in the console', async ({ page, server }) => {
  const query = { kind: 'fight', discipline: 'kickboxing', limit: 1 } as const;
  const fetchFight = async () => (await server.guest.call(listVideos, { query })).items[0];
  const fight = await fetchFight();
  await signInToConsole(page, server, 'editor');
  await page.goto(`/admin/#/videos/${fight.id}`);

  await page.getByRole('textbox', { name: 'Move the start' }).fill('-60');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await fetchFight()).durationSec)
    .toBe(Number(fight.durationSec) + 60);
});
