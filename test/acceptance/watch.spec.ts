import { MINUTE_MS } from '@combat/domain';

import { expect, signInToApp, submitSignInForm, test } from '../support/browser-fixtures';
import { setEntitlement } from '../support/factories/billing';
import { postResult } from '../support/factories/events';
import { createSubscriber } from '../support/factories/videos';
import { expectVideoToPlay, pressPlayerButton } from '../support/playback';
import { confirmSandboxPurchase } from '../support/sandbox-store';

const PLAN_NAME = /^\d+ months?/;
const SUBSCRIPTION_LOCK = { name: 'Locked: subscription' };

test('acceptance checks 2 and 3: a locked stream opens the Paywall, and the monthly plan unlocks the library', async ({
  page,
  server,
}) => {
  await page.goto('/watch');
  await expect(page.getByRole('img', SUBSCRIPTION_LOCK).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Schedule' }).click();
  await page
    .getByRole('group', { name: 'Ironclad 88' })
    .getByRole('link', { name: /Early prelims/ })
    .click();
  await expect(page.getByRole('radio', { name: PLAN_NAME })).toHaveCount(3);

  await page.getByRole('radio', { name: /^1 month/ }).click();
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await submitSignInForm(page, server, 'fan@example.com');
  await confirmSandboxPurchase(page);
  await expect(page.getByRole('timer')).toContainText('Starts in');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Watch' }).click();
  await expect(page.getByRole('region', { name: 'Live now' })).toBeVisible();
  await expect(page.getByRole('img', SUBSCRIPTION_LOCK)).toHaveCount(0);

  await page.getByRole('radio', { name: 'Kickboxing' }).click();
  await page
    .getByRole('region', { name: /^North Kickboxing · / })
    .getByRole('link', { name: / vs / })
    .first()
    .click();
  await expectVideoToPlay(page);
});

test('acceptance check 4: after an expiry the bout in progress finishes, and the next play opens the Paywall', async ({
  page,
  server,
  advanceTime,
}) => {
  const fan = await signInToApp(page, server);
  await setEntitlement(server, fan.id, 'active');
  await page.goto('/watch');
  const liveStream = page.getByRole('region', { name: 'Live now' }).getByRole('link');
  await expect(liveStream).toHaveAttribute('href', /^\/videos\//);
  await liveStream.click();
  await expectVideoToPlay(page);

  await setEntitlement(server, fan.id, 'expired');
  await advanceTime(10 * MINUTE_MS);
  await expect(page.getByText('You can watch until this bout is over')).toBeVisible();
  await expectVideoToPlay(page);

  const bout = await server.database
    .selectFrom('bouts')
    .selectAll()
    .where('status', '=', 'live')
    .executeTakeFirstOrThrow();
  await postResult(server, bout.id, { winnerId: bout.redFighterId, method: 'decision' });
  await advanceTime(MINUTE_MS);
  await expect(page.getByRole('radio', { name: PLAN_NAME })).toHaveCount(3);

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(liveStream.getByRole('img', SUBSCRIPTION_LOCK)).toBeVisible();
  await liveStream.click();
  await expect(page.getByRole('radio', { name: PLAN_NAME })).toHaveCount(3);
});

test('a subscriber on a new device goes from a live card through sign-in to full screen and picture-in-picture', async ({
  page,
  server,
}) => {
  const { email } = await createSubscriber(server);
  await page.goto('/schedule');
  await page.getByRole('link', { name: 'Moreira vs Okafor' }).click();
  await page.getByRole('button', { name: 'Watch live' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignInForm(page, server, email);
  await expectVideoToPlay(page);

  await pressPlayerButton(page, 'Full screen');
  await expect.poll(() => page.evaluate(() => document.fullscreenElement !== null)).toBe(true);
  await pressPlayerButton(page, 'Picture-in-picture');
  await expect
    .poll(() => page.evaluate(() => document.pictureInPictureElement?.tagName))
    .toBe('VIDEO');
});

test('an old fight plays without its result until the fan reveals it', async ({ page, server }) => {
  const fan = await signInToApp(page, server);
  await setEntitlement(server, fan.id, 'active');
  const video = await server.database
    .selectFrom('videos')
    .select('id')
    .where('boutId', 'is not', null)
    .where('access', '=', 'subscription')
    .orderBy('startsAt')
    .executeTakeFirstOrThrow();
  await page.goto(`/videos/${video.id}`);
  const boutRow = page.getByRole('group', { name: / vs / });

  await expect(boutRow).toContainText('Reveal result');
  await expect(boutRow).not.toContainText(/R\d \d+:/);
  const readRecords = async () => (await boutRow.innerText()).match(/\d+[-–]\d+[-–]\d+/g);
  const recordsBeforeReveal = await readRecords();
  await boutRow.getByRole('button', { name: /^Reveal result/ }).click();
  await expect(boutRow).toContainText(/R\d \d+:/);
  expect(await readRecords()).not.toEqual(recordsBeforeReveal);
});

test('the library is searched by event, says when nothing matches, and is disabled offline', async ({
  page,
  context,
}) => {
  await page.goto('/library');
  const searchBox = page.getByRole('searchbox');

  await searchBox.fill('zzzz');
  await expect(page.getByRole('heading', { name: 'No videos found' })).toBeVisible();

  await searchBox.fill('merid main');
  const replay = { name: /Meridian Invitational \d+: Main card/ };
  await expect(page.getByRole('link', replay).first()).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('button', replay).first()).toBeDisabled();
});
