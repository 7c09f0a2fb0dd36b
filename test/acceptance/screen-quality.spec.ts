import { expect, signInToApp, test } from '../support/browser-fixtures';
import { createScreenCatalog, listAppRoutes } from '../support/screen-catalog';
import { checkScreen, collectConsoleErrors } from '../support/screen-checks';

test.describe.configure({ timeout: 600_000 });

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
