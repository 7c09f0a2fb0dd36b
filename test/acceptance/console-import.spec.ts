import { listFighters } from '@combat/contract';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { openConsolePage, selectOption } from '../support/console-actions';
import { createWorkbook, formatSheetRows, importFile } from '../support/factories/imports';

test.use({ hasDemoData: false });

test('staff map the columns of a workbook, resolve a shared name and apply the import', async ({
  page,
  server,
}) => {
  await importFile(server, 'fighters', [
    'externalId,name,nickname',
    '1,Bruno Costa,Bulldog',
    '2,Bruno Costa,Armour',
  ]);
  const workbook = createWorkbook(
    formatSheetRows([
      ['Results of 2019'],
      ['Event', 'Date', 'Fight', 'Winner', 'Method'],
      ['Spring Night', '03/04/2019', 'Bruno Costa vs. Jiří Novák', 'red', 'TKO (Punches)'],
      ['Spring Night', '03/04/2019', 'Ana Souza vs. Mei Lin', 'blue', 'Magic'],
    ]),
  );
  const uploadFile = (name: string, buffer: Buffer) =>
    page
      .getByLabel('Choose file')
      .setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await signInToConsole(page, server, 'editor');
  await openConsolePage(page, 'Import');
  await page.getByRole('radio', { name: /^Bouts/ }).check();

  await uploadFile('huge.csv', Buffer.alloc(10 * 1024 ** 2 + 1));
  await expect(page.getByText('The limit is 10 MB')).toBeVisible();

  await uploadFile('results.xlsx', workbook);
  await expect(page.getByText('Map a column to red and blue (or to matchup)')).toBeVisible();
  await selectOption(page, 'Matchup', 'Fight');
  await expect(page.getByText('Day and month are ambiguous in the whole file')).toBeVisible();
  await selectOption(page, 'Date order', 'Day, month, year');

  const invalidRows = page.getByRole('region', { name: 'Invalid rows' });
  await expect(invalidRows.getByRole('row', { name: /^4 Method .* found "Magic"/ })).toBeVisible();
  await invalidRows.getByRole('button', { name: 'Choose fighter' }).click();
  await page.getByRole('button', { name: 'Armour' }).click();
  await expect(
    page.getByText('Preview: 1 created, 0 updated, 0 unchanged, 1 invalid'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply import' })).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Skip 1 invalid row' }).check();
  await page.getByRole('button', { name: 'Apply import' }).click();
  await expect(page.getByText('Imported: 1 created')).toBeVisible();
  await expect(page.getByText('New fighters named by rows (1): Jiří Novák')).toBeVisible();
  expect(
    (await server.guest.call(listFighters, { query: { query: 'armour' } })).items,
  ).toMatchObject([{ wins: 1 }]);
});
