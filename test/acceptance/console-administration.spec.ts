import { createLeague, getMyLeagues } from '@combat/contract';
import { listUploads } from '@combat/contract/admin';
import { MINUTE_MS, SECOND_MS } from '@combat/domain';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { confirmAction, openConsolePage } from '../support/console-actions';
import { createNumberedFighters } from '../support/factories/content';
import { createPlayableVideo } from '../support/factories/videos';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

test.use({ hasDemoData: false });

test('input postpones the idle timeout, and a page that polls does not', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await signInToConsole(page, server);
  await openConsolePage(page, 'Uploads');
  async function getNextPollStatus() {
    const request = page.waitForRequest(`${listUploads.path}?*`);
    await page.clock.fastForward(POLL_INTERVAL_MS);
    return (await (await request).response())?.status();
  }
  /** The server's clock moves only after the last request that input caused has finished. */
  async function stayIdle(durationMs: number) {
    await page.clock.fastForward(durationMs);
    await getNextPollStatus();
    await server.advanceTime(durationMs);
  }

  await stayIdle(40 * MINUTE_MS);
  await page.getByRole('heading', { name: 'Uploads' }).click();
  await getNextPollStatus();
  await stayIdle(40 * MINUTE_MS);
  expect(await getNextPollStatus()).toBe(200);
  await stayIdle(25 * MINUTE_MS);

  await expect(page.getByText('You were inactive for too long.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('an editor renames and deletes a league', async ({ page, server }) => {
  const fan = await server.createUser();
  await fan.call(createLeague, { body: { name: 'Rude words' } });
  await signInToConsole(page, server, 'editor');
  await openConsolePage(page, 'Leagues');

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday sparring');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByRole('cell', { name: 'Sunday sparring' })).toBeVisible();

  await confirmAction(page, 'Delete league');
  await expect.poll(() => fan.call(getMyLeagues)).toEqual({ leagues: [] });
});

test('an admin previews a video, deletes it and then deletes its recording', async ({
  page,
  server,
}) => {
  const { id } = await createPlayableVideo(server);
  await signInToConsole(page, server);
  await page.goto(`/admin/#/videos/${id}`);
  await page.getByRole('button', { name: 'Play preview' }).click();
  await expect
    .poll(() => page.getByLabel('Preview').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL(/#\/videos$/);
  await openConsolePage(page, 'Recordings');
  await confirmAction(page, 'Delete recording');

  await expect(page.getByText('No recordings yet')).toBeVisible();
});

test('a search with over 200 matches pages on, and shows its total near the end', async ({
  page,
  server,
}) => {
  await createNumberedFighters(server, 230);
  await signInToConsole(page, server, 'editor');
  await openConsolePage(page, 'Fighters');
  await expect(page.getByText('1-25 of 230')).toBeVisible();

  await page.getByRole('textbox', { name: 'Search' }).fill('Fighter');
  for (const expectedLabel of ['1-25 of many', '26-50 of many']) {
    await expect(page.getByText(expectedLabel)).toBeVisible();
    await page.getByRole('button', { name: 'Go to next page' }).click();
  }

  await expect(page.getByText('51-75 of 230')).toBeVisible();
  await expect(page.getByRole('cell', { name: 'Fighter 00051' })).toBeVisible();
});
