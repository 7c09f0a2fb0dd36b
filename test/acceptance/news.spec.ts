import { LIVE_SOCKET_PATH } from '@combat/contract';
import sharp from 'sharp';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { createArticle } from '../support/factories/content';
import { createEventWithCard, createFighter } from '../support/factories/events';

test('acceptance check 1: a fresh install shows the news, and a headline opens its article', async ({
  page,
  context,
  server,
}) => {
  await createArticle(server, { title: 'The oldest story', publishedAt: '2001-01-01T12:00Z' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await page.getByRole('link', { name: /^Breaking Volkova to defend/i }).click();
  await expect(page.getByRole('heading', { level: 1, name: /Volkova to defend/ })).toBeVisible();
  await expect(page.getByRole('article')).toContainText('Daria Volkova will face Marisol Reyes');

  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());

  await page
    .getByRole('region', { name: 'Related fighters' })
    .getByRole('link', { name: /Marisol Reyes/ })
    .click();
  await expect(page.getByRole('heading', { level: 1, name: 'Marisol Reyes' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('article')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await test.step('the live banner opens the Paywall for a guest', async () => {
    const banner = page.getByRole('region', { name: /^Live now/ });
    await expect(banner).toContainText(/Prelims · bout \d+ of 12/);
    await banner.getByRole('button', { name: 'Watch live' }).click();
    await expect(page).toHaveURL(/\/paywall/);
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('scrolling loads older pages, whose articles then open offline', async () => {
    const oldestStory = page.getByRole('link', { name: /The oldest story/ });
    await page.getByRole('heading', { name: 'Latest' }).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(oldestStory).toBeInViewport({ timeout: 300 });
    }).toPass();
    await context.setOffline(true);
    await oldestStory.click();
    await expect(page.getByRole('article')).toHaveText('Body');
  });
});

test.describe('from an empty database', () => {
  test.use({ hasDemoData: false });

  test('pulling the feed down in a phone’s browser refreshes it', async ({
    page,
    context,
    server,
  }) => {
    // Without the live socket, only the gesture can bring the second story.
    await page.routeWebSocket(`**${LIVE_SOCKET_PATH}`, () => undefined);
    await createArticle(server, { title: 'Card announced' });
    await page.goto('/');
    await expect(page.getByText('Card announced')).toBeVisible();
    await createArticle(server, { title: 'Champion injured' });

    const devtools = await context.newCDPSession(page);
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 200, y: 300 }],
    });
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: 200, y: 500 }],
    });
    await expect(page.getByRole('progressbar', { name: 'Refreshing' })).toBeVisible();
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(page.getByText('Champion injured')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
  });

  test('an editor previews and publishes breaking news, in which markup stays text', async ({
    page,
    secondPage: fanPage,
    server,
  }) => {
    const rawHtml = '<img src="x" onerror="throw new Error()">';
    const body = `## Terms\n\nSee [the rules](https://example.com/rules), not [this](javascript:void(0)). <pre>${rawHtml}\n\n${rawHtml}\n\n![Tracker](https://example.com/pixel.png)`;
    const image = sharp({ create: { width: 80, height: 40, channels: 3, background: 'red' } });
    await createFighter(server, { name: 'Vít Procházka' });
    await createEventWithCard(server, { name: 'Opening Night' });

    await fanPage.goto('/');
    await expect(fanPage.getByText('No news yet')).toBeVisible();
    await expect(fanPage.getByRole('region', { name: 'Next event: Opening Night' })).toBeVisible();

    await signInToConsole(page, server, 'editor');
    await page.goto('/admin/#/articles/create');
    await page.getByRole('textbox', { name: 'Headline' }).fill('Title fight signed');
    await page.getByRole('textbox', { name: 'Body' }).fill(body);
    await page.getByLabel('Add image to body').setInputFiles({
      name: 'cage.png',
      mimeType: 'image/png',
      buffer: await image.png().toBuffer(),
    });
    await expect(page.getByRole('textbox', { name: 'Body' })).toHaveValue(/!\[Caption]/);
    await page.getByRole('combobox', { name: 'Related fighters' }).fill('prochazka');
    await page.getByRole('option', { name: 'Vít Procházka' }).click();
    await page.getByRole('button', { name: 'Save draft' }).click();

    await page.getByRole('button', { name: 'Publish' }).click();
    await page.getByLabel('Send a breaking news alert').check();
    await expect(page.getByRole('dialog')).toContainText('will be sent to 0 devices');
    await page.getByRole('button', { name: 'Publish now with alert' }).click();
    await expect(page.getByText('Alert sent')).toBeVisible();

    await fanPage.getByRole('link', { name: /^Breaking Title fight signed/i }).click();
    await expect(fanPage.getByRole('link', { name: /Vít Procházka/ })).toBeVisible();
    for (const view of [
      page.getByRole('region', { name: 'Preview' }),
      fanPage.getByRole('article'),
    ]) {
      await expect(view.getByRole('heading', { name: 'Terms' })).toBeVisible();
      await expect(view.getByRole('link', { name: 'the rules' })).toHaveAttribute(
        'href',
        'https://example.com/rules',
      );
      await expect(view).toContainText(`not this. <pre>${rawHtml}`);
      await expect(view.getByText(rawHtml, { exact: true })).toBeVisible();
      await expect(view.getByRole('link', { name: 'this' })).toHaveCount(0);
      await expect(view.locator('img')).toHaveAttribute('src', /\/medium\.webp$/);
    }
  });
});
