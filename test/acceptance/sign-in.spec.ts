import { requestSignInCode } from '@combat/contract';

import { expect, signInToApp, submitSignInForm, test } from '../support/browser-fixtures';

test('cancelling sign-in returns to the same screen as a guest', async ({ page }) => {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('fan@example.com');
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'You’re not signed in' })).toBeVisible();
});

test('finishing sign-in returns to the same screen, and the session survives a restart', async ({
  page,
  server,
}) => {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignInForm(page, server, 'fan@example.com');
  await expect(page.getByRole('region', { name: 'Profile' })).toContainText('fan@example.com');

  await page.reload();

  await expect(page.getByRole('region', { name: 'Profile' })).toContainText('fan@example.com');
});

test('a bad address, a failed resend and a wrong code each show their error beside the field', async ({
  page,
  server,
}) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill('fan.example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a valid email address.');

  await page.getByRole('textbox', { name: 'Email' }).fill('fan@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await expect(codeField).toBeVisible();
  await page.route(`**${requestSignInCode.path}`, (route) => route.abort());
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByRole('alert')).toContainText('We can’t reach the server');

  await codeField.fill(server.email.listEmails()[0].text.includes('000000') ? '000001' : '000000');

  await expect(page.getByRole('alert')).toHaveText('That code is not right. 4 tries left.');
});

test('after sign-out no data of the user remains on the device', async ({ page, server }) => {
  const fan = await signInToApp(page, server);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/account');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Southpaw Sam');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect.poll(readStorage).toContain('Southpaw Sam');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(readStorage).not.toMatch(new RegExp(`Southpaw Sam|${fan.email}|${fan.id}`));
});
