import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { expect, signInToApp, signInToConsole, test } from '../support/browser-fixtures';
import { createScreenCatalog, listAppRoutes } from '../support/screen-catalog';

const WIDTHS = [320, 1280, 390];

test.describe.configure({ timeout: 600_000 });

function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      errors.push(`${page.url()}: ${message.text()} ${message.location().url}`),
  );
  return errors;
}

/** With SCREENSHOT_DIRECTORY set, also saves a picture of the screen at each width. */
async function checkScreen(page: Page, name: string) {
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 844 });
    await expect
      .configure({ soft: true })
      .poll(
        () => page.evaluate(() => document.documentElement.scrollWidth),
        `${name} fits ${width} px`,
      )
      .toBeLessThanOrEqual(width);
    if (process.env.SCREENSHOT_DIRECTORY)
      await page.screenshot({
        path: `${process.env.SCREENSHOT_DIRECTORY}/${width}-${kebabCase(name)}.png`,
        animations: 'disabled',
      });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}

test('every screen of the app fits each width, with no serious axe violation or console error', async ({
  page,
  server,
}) => {
  const errors = collectConsoleErrors(page);
  await page.goto('/sign-in');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await checkScreen(page, 'app sign-in');
  const screens = await createScreenCatalog(server, await signInToApp(page, server));

  for (const route of listAppRoutes().filter((name) => name !== 'sign-in')) {
    await page.goto(screens[route].url);
    await expect(page.getByText(screens[route].text).first(), route).toBeVisible();
    await checkScreen(page, `app ${route}`);
  }
  expect(errors).toEqual([]);
});

test('every page of the console fits each width, with no serious axe violation or console error', async ({
  page,
  server,
}) => {
  const errors = collectConsoleErrors(page);
  await signInToConsole(page, server);
  await expect(page.getByRole('menuitem', { name: 'Audit log' })).toBeVisible();
  const menuItems = await page
    .getByRole('menuitem')
    .evaluateAll((items) =>
      items.map((item) => ({ href: item.getAttribute('href'), label: item.textContent })),
    );

  // In a narrow window an open menu is a drawer that covers the page.
  await page.getByRole('button', { name: 'Close menu' }).click();

  for (const { href, label } of menuItems) {
    await page.goto(`/admin/${href}`);
    await expect(page.getByRole('banner')).toContainText(label);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await checkScreen(page, `console ${label}`);
  }
  expect(errors).toEqual([]);
});
