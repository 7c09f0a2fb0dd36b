import { text } from 'node:stream/consumers';

import { setEventStatus } from '@combat/contract/admin';

import { expect, signInToApp, signInToConsole, test } from '../support/browser-fixtures';
import { createEventWithCard, postResult } from '../support/factories/events';
import { submitPick } from '../support/factories/picks';

test.use({ hasDemoData: false });

test('staff run a season and a contest, and the winner sees the prize and the rules', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server, { name: 'Ironclad 88' });
  const fan = await server.createUser({ email: 'fan@example.com', displayName: 'Southpaw Sam' });
  await submitPick(fan, event.bouts[0]);
  const admin = await signInToConsole(page, server);
  for (const bout of event.bouts)
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await admin.call(setEventStatus, { params: event, body: { status: 'completed' } });

  await page.goto('/admin/#/seasons/create');
  await page.getByRole('textbox', { name: 'Name' }).fill('Opening season');
  await page.getByLabel('First day').fill('2000-01-01');
  await page.getByLabel('Last day').fill('2199-12-31');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('cell', { name: 'Opening season' })).toBeVisible();

  await page.goto('/admin/#/contests/create');
  await page.getByRole('textbox', { name: 'Name' }).fill('Card challenge');
  await page.getByRole('combobox', { name: 'Event' }).click();
  await page.getByRole('option', { name: /Ironclad 88/ }).click();
  await page.getByRole('button', { name: 'Add' }).click();
  await page.getByRole('textbox', { name: 'Prize' }).fill('Signed gloves');
  await page.getByRole('textbox', { name: 'Terms' }).fill('Adults only.');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('cell', { name: 'Ironclad 88' }).click();
  await page.getByRole('button', { name: 'Close contest' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close contest' }).click();
  await expect(page.getByRole('table', { name: 'Winners' })).toContainText(fan.email);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export winners as CSV' }).click();
  expect(await text(await (await download).createReadStream())).toContain(
    `Southpaw Sam,${fan.email},15`,
  );

  await expect.poll(() => server.email.listEmails(fan.email)).toHaveLength(1);
  await signInToApp(page, server, fan.email);
  await page.goto('/picks?tab=points');
  await expect(page.getByText('You won a prize in Card challenge: Signed gloves')).toBeVisible();
  await page.getByRole('button', { name: '15 pts · #1' }).click();
  await expect(page.getByRole('radio', { name: 'Opening season' })).toBeChecked();
  await page.getByRole('link', { name: /Prizes and rules/ }).click();
  await expect(page.getByRole('region', { name: 'Card challenge' })).toContainText(
    'Won by Southpaw Sam',
  );
  await page.getByRole('tab', { name: 'Rules' }).click();
  await expect(page.getByText('Picks are free')).toBeVisible();
  await expect(page.getByText('Apple is not a sponsor')).toBeVisible();
});
