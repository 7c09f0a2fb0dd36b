import { SECOND_MS } from '@combat/domain';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser-fixtures';
import { createEventWithCard } from '../support/factories/events';
import { createTier } from '../support/factories/tickets';

const EVENT_NAME = 'Airplane Mode Classic';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

async function waitUntilSaved(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache') ?? ''))
    .toContain(text);
}

/** A phone has the app's code on the device, so only that is still served after the restart. */
async function restartInAirplaneMode(page: Page, path: string) {
  await page.route(/\/(v1|images)\//, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/v1\//, (socket) => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
}

test('acceptance check 11: airplane mode shows cached events under the Offline banner, and disables buying', async ({
  page,
  server,
  context,
}) => {
  const event = await createEventWithCard(server, { name: EVENT_NAME });
  await createTier(server.database, { eventId: event.id });
  await page.goto('/schedule');
  await page.getByRole('link', { name: EVENT_NAME }).first().click();
  await expect(page.getByRole('button', { name: 'Buy tickets' })).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);

  await expect(page.getByRole('alert')).toContainText('Offline');
  await page.getByRole('link', { name: EVENT_NAME }).first().click();
  for (const name of ['Buy tickets', 'Make picks', 'Buy pay-per-view'])
    await expect(page.getByRole('button', { name })).toBeDisabled();

  await context.setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Buy tickets' })).toBeEnabled();
});

test('news, schedule, fighters and rankings survive a failed refetch and an offline restart', async ({
  page,
  server,
}) => {
  await createEventWithCard(server, { name: EVENT_NAME });
  const [article] = (await (await server.fetch('/v1/articles')).json()).items;
  const [fighter] = (await (await server.fetch('/v1/fighters')).json()).items;
  async function expectAllContent() {
    await expect(page.getByRole('link', { name: article.title })).toBeVisible();
    await openTab(page, 'Schedule');
    await expect(page.getByRole('link', { name: EVENT_NAME }).first()).toBeVisible();
    await openTab(page, 'Fighters');
    await expect(page.getByRole('link', { name: fighter.name })).toBeVisible();
    await openTab(page, 'Rankings');
    await expect(page.getByRole('link', { name: /^Champion/ })).toBeVisible();
  }
  await page.goto('/');
  await expectAllContent();
  await waitUntilSaved(page, '/v1/rankings');

  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('query-cache'));
  await expectAllContent();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await waitUntilSaved(page, '/v1/rankings');

  await restartInAirplaneMode(page, '/');
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expectAllContent();
});

test('a request that gets no answer fails after 10 seconds, and Retry loads it', async ({
  page,
}) => {
  // A message on the live socket would restart the request.
  await page.routeWebSocket(/\/v1\//, () => undefined);
  await page.route('**/v1/presenters*', () => undefined);
  await page.clock.install();
  const [request] = await Promise.all([
    page.waitForRequest('**/v1/presenters*', { timeout: 0 }),
    page.goto('/presenters'),
  ]);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10 * SECOND_MS);
  await expect.poll(() => request.failure()).not.toBeNull();
  await page.clock.resume();
  await expect(page.getByRole('heading', { name: 'Couldn’t load this' })).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('link', { name: 'Zofia Lis' })).toBeVisible();
});
