import { getSpoilerSettings, savePlaybackProgress, updateSpoilerSettings } from '@combat/contract';
import { addMs, MINUTE_MS, SECOND_MS, toEpochMs } from '@combat/domain';
import type { Page } from '@playwright/test';

import { expect, signInToApp, test } from '../support/browser-fixtures';
import { setEntitlement } from '../support/factories/billing';
import { editBout, fetchEvent, postResult } from '../support/factories/events';
import { finishFightNight, startFightNight } from '../support/factories/spoilers';
import { advanceBroadcast, startBoutAsStaff } from '../support/factories/videos';
import { expectVideoToPlay, pressPlayerButton, readPlayerPositionSec } from '../support/playback';

/** The slider rounds, and a stream begins with its first whole media segment. */
const POSITION_TOLERANCE_SEC = 3;

// A service worker can take requests away from page.route.
test.use({ hasDemoData: false, serviceWorkers: 'block' });

function getBoutRows(page: Page) {
  return ['Abara', 'Adler'].map((name) => page.getByRole('group', { name }));
}

test('a guest hides results, also offline, and reveals them by tap, by watching and on another device', async ({
  page,
  server,
}) => {
  const fan = await server.createUser();
  await setEntitlement(server, fan.id, 'active');
  const night = await startFightNight(server, fan, addMs(Date.now(), -35 * MINUTE_MS));
  const { article, fightVideo } = await finishFightNight(server, night, 'red');
  const [mainRow, openingRow] = getBoutRows(page);
  const offerButton = page.getByRole('button', { name: 'Turn on spoiler mode' });
  const maskedHeadline = page.getByText('A story from Midnight Open');

  await test.step('nothing shows until the spoiler index has loaded', async () => {
    await page.goto('/');
    await expect(page.getByText(article.title)).toBeVisible();
    await page.route('**/v1/spoiler-index', (route) => route.abort());
    await offerButton.click();
    await expect(page.getByText('Couldn’t load this')).toBeVisible();
    await expect(page.getByText(article.title)).toBeHidden();
    await page.unrouteAll();
    await page.reload();
    await expect(maskedHeadline).toBeVisible();
    await expect(offerButton).toBeHidden();
  });

  await test.step('a restart without the server keeps the masks', async () => {
    await page.goto(`/events/${night.id}`);
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('query-cache')))
      .toMatch(/^(?=.*seasonIds)(?=.*redFighter)/);
    await page.route('**/v1/**', (route) => route.abort());
    await page.reload();
    await openingRow.getByRole('button', { name: 'Reveal result' }).click();
    await expect(openingRow).toContainText(/10-0-0.*Adler by KO\/TKO/);
    await expect(mainRow).toContainText(/9-0-0.*9-0-0.*Reveal result/);
    await page.unrouteAll();
  });

  await test.step('signing in moves the settings to the account', async () => {
    await signInToApp(page, server, fan.email);
    await expect
      .poll(() => fan.call(getSpoilerSettings))
      .toEqual({ isEnabled: true, revealedIds: [night.bouts[1].id] });
  });

  await test.step('a change on another device applies at once', async () => {
    await page.goto('/');
    for (const isEnabled of [false, true]) {
      await fan.call(updateSpoilerSettings, { body: { isEnabled } });
      await expect(isEnabled ? maskedHeadline : page.getByText(article.title)).toBeVisible();
    }
  });

  await test.step('an unsent change does not replace a later one after a restart', async () => {
    await page.goto('/spoilers');
    await page.route('**/v1/me/spoiler-settings', (route) => route.abort());
    await page.getByRole('switch', { name: 'Hide results' }).uncheck();
    await page.goto('about:blank');
    await page.unrouteAll();
    await server.advanceTime(MINUTE_MS);
    await fan.call(updateSpoilerSettings, { body: { isEnabled: true } });
    await page.clock.setSystemTime(Date.now());
    await page.goto('/spoilers');
    await expect(page.getByRole('switch', { name: 'Hide results' })).toBeChecked();
  });

  await test.step('watching a fight to its end reveals it', async () => {
    await fan.call(savePlaybackProgress, {
      params: { videoId: fightVideo.id },
      body: { positionSec: 55 },
    });
    await page.goto(`/videos/${fightVideo.id}`);
    await expectVideoToPlay(page);
    await expect(mainRow).toContainText('Reveal result');
    await expect(page.getByText('Length hidden')).toBeVisible();
    await expect(page.getByRole('slider')).toBeHidden();
    await pressPlayerButton(page, 'Skip 1 min');
    await expect(mainRow).toContainText('Abara by KO/TKO');
    await expect
      .poll(async () => (await fan.call(getSpoilerSettings)).revealedIds)
      .toContain(night.bouts[0].id);
  });
});

test('a viewer 60 s behind live sees the result when the playhead reaches it, and not before', async ({
  page,
  server,
}) => {
  const fan = await signInToApp(page, server);
  await setEntitlement(server, fan.id, 'active');
  const night = await startFightNight(server, fan, addMs(Date.now(), -MINUTE_MS));
  const [, openingBout] = night.bouts;
  const [, boutRow] = getBoutRows(page);
  await startBoutAsStaff(server, openingBout.id);
  await advanceBroadcast(server, 3 * MINUTE_MS);
  await page.goto(`/videos/${night.streams[2].id}`);
  await expectVideoToPlay(page);
  await pressPlayerButton(page, 'Pause');
  for (let pressCount = 0; pressCount < 6; pressCount++) await page.keyboard.press('ArrowLeft');

  await postResult(server, openingBout.id, { winnerId: openingBout.redFighterId });
  const { endedAt } = (await fetchEvent(server, night.id)).bouts[1];
  const boutEndSec = (toEpochMs(String(endedAt)) - toEpochMs(night.startsAt)) / SECOND_MS;
  const readRemainingSec = async () => boutEndSec - (await readPlayerPositionSec(page));
  // A card that has this later edit also has the result.
  await editBout(server, openingBout, { weightClass: 'Catchweight' });
  await expect(boutRow).toContainText('Catchweight');
  expect(await readRemainingSec()).toBeGreaterThanOrEqual(59);
  await expect(boutRow).toContainText(/^Fighting now.*9-0-0.*9-0-0/);
  await expect(boutRow).not.toContainText(/R1|pts/);

  while ((await readRemainingSec()) > 21) await page.keyboard.press('ArrowRight');
  await expect(boutRow).toContainText('Fighting now');
  await page.keyboard.press('k');
  const positionAtResult = await page.waitForFunction(
    () =>
      document.body.innerText.includes('R1 1:00') &&
      document.querySelector('[role=slider]')?.getAttribute('aria-valuenow'),
    undefined,
    { timeout: 60_000 },
  );

  const delaySec = Number(await positionAtResult.jsonValue()) - boutEndSec;
  expect(delaySec).toBeGreaterThan(-POSITION_TOLERANCE_SEC);
  expect(delaySec).toBeLessThan(10);
  await expect(boutRow).toContainText(/10-0-0.*9-1-0.*Adler by KO\/TKO.*\+15 pts/);
});
