import { HOUR_MS, MINUTE_MS } from '@combat/domain';
import type { Page, Route } from '@playwright/test';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { createArticle } from '../support/factories/content';
import { createEventWithCard } from '../support/factories/events';
import { readSignInCode } from '../support/sign-in-code';

const COVER_FILE = { name: 'cover.png', mimeType: 'image/png', buffer: Buffer.from('image') };

test.use({ hasDemoData: false });

async function writeArticle(page: Page) {
  await page.goto('/admin/#/articles/create');
  await page.getByRole('textbox', { name: 'Headline' }).fill('A long read');
  await page.getByRole('textbox', { name: 'Body' }).fill('An hour of work');
}

async function expectUnsavedChangesWarning(page: Page) {
  const messages: string[] = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => messages.push(dialog.message())));
  await page.getByRole('menuitem', { name: 'Venues' }).click();
  await expect.poll(() => messages).toEqual([expect.stringContaining("weren't saved")]);
}

test('an editor whose session ends signs in again and saves the same form', async ({
  page,
  server,
}) => {
  const { email } = await signInToConsole(page, server, 'editor');
  await writeArticle(page);
  // A picker's request after the timeout would open the dialog before Save is clicked.
  await expect(page.getByRole('button', { name: 'Refresh' })).toBeVisible();
  await server.advanceTime(HOUR_MS + MINUTE_MS);

  await page.getByRole('button', { name: 'Save draft' }).click();
  const dialog = page.getByRole('dialog', { name: 'Sign in again' });
  await dialog.getByRole('button', { name: 'Send code' }).click();
  const codeField = dialog.getByRole('textbox', { name: 'Six-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(readSignInCode(server.email, email));
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  expect(await server.database.selectFrom('articles').select('body').execute()).toEqual([
    { body: 'An hour of work' },
  ]);
});

test('an upload after the session has ended asks the editor to sign in again', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server, 'editor');
  await writeArticle(page);
  await expect(page.getByRole('button', { name: 'Refresh' })).toBeVisible();
  await server.advanceTime(HOUR_MS + MINUTE_MS);

  await page.getByLabel('Upload cover image').setInputFiles(COVER_FILE);

  await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
});

test('a form shows that its second save failed, and still warns of unsaved changes', async ({
  page,
  server,
}) => {
  const article = await createArticle(server);
  await signInToConsole(page, server, 'editor');
  await page.goto(`/admin/#/articles/${article.id}`);
  const headlineField = page.getByRole('textbox', { name: 'Headline' });
  await expect(headlineField).toHaveValue(article.title);
  await headlineField.fill('First change');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('First change');
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
  await headlineField.fill('Second change');
  await page.route(`/v1/admin/articles/${article.id}`, (route) => route.abort());

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await expectUnsavedChangesWarning(page);
});

test('the event form warns of unsaved changes after its confirmation is declined', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server);
  await signInToConsole(page, server, 'editor');
  await page.goto(`/admin/#/events/${event.id}`);
  await page.getByRole('button', { name: 'Remove bout' }).first().click();

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Go back' }).click();

  await expectUnsavedChangesWarning(page);
});

test('a form cannot be saved during an upload, and states why a proxy refused the file', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server, 'editor');
  await writeArticle(page);
  const saveButton = page.getByRole('button', { name: 'Save draft' });
  const uploadRoutes: Route[] = [];
  await page.route('/v1/admin/images', (route) => uploadRoutes.push(route));

  await page.getByLabel('Upload cover image').setInputFiles(COVER_FILE);
  await expect.poll(() => uploadRoutes.length).toBe(1);
  await expect(saveButton).toBeDisabled();
  await uploadRoutes[0]!.fulfill({ status: 413, body: '<html>' });

  await expect(page.getByRole('alert')).toHaveText('This is too large to send.');
  await expect(saveButton).toBeEnabled();
});
