import { MINUTE_MS } from '@combat/domain';

import { expect, signInToApp, submitSignInForm, test } from '../support/browser-fixtures';
import { setEntitlement } from '../support/factories/billing';
import { postResult } from '../support/factories/events';
import { expectVideoToPlay } from '../support/playback';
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
