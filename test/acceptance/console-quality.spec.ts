import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { checkScreen, collectConsoleErrors } from '../support/screen-checks';

test.describe.configure({ timeout: 600_000 });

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
