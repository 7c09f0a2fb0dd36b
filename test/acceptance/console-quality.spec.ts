import type { Page } from '@playwright/test';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { checkScreen, collectConsoleErrors } from '../support/screen-checks';

test.describe.configure({ timeout: 600_000 });

async function checkConsolePage(page: Page, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await checkScreen(page, `console ${name}`);
  const overflowWidth = await page.locator('html').evaluate((root) => {
    root.style.fontSize = '200%';
    const { scrollWidth, clientWidth } = root;
    root.style.fontSize = '';
    return scrollWidth - clientWidth;
  });
  expect.soft(overflowWidth, `${name} fits with large text`).toBe(0);
}

test('every list and record page of the console fits each width, with no serious axe violation or console error', async ({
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
  const heading = page.getByRole('heading', { level: 1 });
  const firstRecordRow = page.locator('tr[tabindex="0"]').first();

  // In a narrow window an open menu is a drawer that covers the page.
  await page.getByRole('button', { name: 'Close menu' }).click();

  const recordPageLabels = [];
  for (const { href, label } of menuItems) {
    await page.goto(`/admin/${href}`);
    await expect(heading).toHaveText(label);
    await checkConsolePage(page, label);
    if (await firstRecordRow.isHidden()) continue;

    await firstRecordRow.press('Enter');
    await expect(heading).toHaveText(new RegExp(`^(?!${label}).+`));
    await checkConsolePage(page, `${label} record`);
    recordPageLabels.push(label);
  }
  expect(recordPageLabels).toEqual(
    expect.arrayContaining(['Events', 'Fight night', 'Videos', 'Ticket tiers', 'Fans']),
  );
  expect(errors).toEqual([]);
});
