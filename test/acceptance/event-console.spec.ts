import { startBout } from '@combat/contract/admin';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import {
  chooseOption,
  confirmAction,
  openConsolePage,
  selectOption,
} from '../support/console-actions';
import {
  createEventWithCard,
  editEvent,
  fetchEvent,
  postResult,
} from '../support/factories/events';
import { submitPick } from '../support/factories/picks';

test('staff create an event, see what a replacement voids, and cannot overwrite a colleague', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server);
  await page.goto('/admin/#/events/create');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await nameField.fill('Ironclad 100');
  await chooseOption(page, page, 'Promotion', 'Ironclad');
  await chooseOption(page, page, 'Time zone', 'Asia/Tokyo');
  await page.getByLabel(/^Start/).fill('2099-03-07T18:00');
  await page.getByRole('button', { name: 'Add main card' }).click();
  await selectOption(page, 'Channel', 'Pay-per-view');
  const firstBout = page.getByRole('group', { name: 'Bout 1' });
  const secondBout = page.getByRole('group', { name: 'Bout 2' });
  await page.getByRole('button', { name: 'Add bout' }).click();
  await chooseOption(page, firstBout, 'Red corner', 'Ren Tanaka');
  await page.getByRole('button', { name: 'Add bout' }).click();
  await chooseOption(page, secondBout, 'Red corner', 'Samir Haddad');
  await chooseOption(page, secondBout, 'Blue corner', 'Oskar Lindqvist');
  await secondBout.getByRole('button', { name: 'Move up' }).click();
  await expect(page.getByRole('region', { name: 'Checklist' }).getByRole('note')).toHaveText([
    /pay-per-view product/,
    'Main card: choose a stream.',
    'Find an opponent for 1 bout.',
  ]);
  await saveButton.click();
  await expect(page.getByRole('link', { name: 'Open fight night' })).toBeVisible();

  const event = await fetchEvent(server, page.url().split('/').at(-1)!);
  expect(event).toMatchObject({
    segments: [{ broadcastAt: '2099-03-07T09:00:00.000Z', channel: 'ppv' }],
    mainBout: { redName: 'Samir Haddad', blueName: 'Oskar Lindqvist' },
  });
  await submitPick(await server.createUser(), event.bouts[0]!);
  await chooseOption(page, firstBout, 'Blue corner', 'Terrence Mabry');
  await firstBout.getByRole('button', { name: 'Swap corners' }).click();
  await saveButton.click();
  await expect(page.getByRole('dialog')).toContainText('This voids 1 pick on 1 bout.');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page.getByRole('cell', { name: 'Ironclad 100' }).click();
  await expect(firstBout.getByRole('combobox', { name: 'Red corner' })).toHaveValue(
    /Terrence Mabry/,
  );
  await nameField.fill('Ironclad 101');
  await editEvent(server, event.id, () => ({ city: 'Osaka' }));
  await saveButton.click();
  await expect(page.getByText('Someone else changed this record')).toBeVisible();
  await expect(nameField).toHaveValue('Ironclad 101');
  expect(await fetchEvent(server, event.id)).toMatchObject({ name: 'Ironclad 100', city: 'Osaka' });
});

test('an editor runs a fight night from the keyboard, corrects a result after a colleague and undoes each step', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server);
  await signInToConsole(page, server, 'editor');
  await openConsolePage(page, 'Fight night');
  await page.getByRole('cell', { name: event.name }).click();
  const earlyPrelims = page.getByRole('region', { name: 'Early prelims' });
  const prelims = page.getByRole('region', { name: 'Prelims', exact: true });

  await page.getByRole('button', { name: 'Start event' }).click();
  await expect(earlyPrelims.getByRole('button', { name: 'Start bout' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('combobox', { name: 'Winner' })).toBeFocused();
  for (const key of ['b', 'Tab', 's', 'Tab', '2', 'Tab', '3', '4', '1', 'Enter']) {
    await page.keyboard.press(key);
  }
  await expect(prelims.getByRole('button', { name: 'Start bout' })).toBeFocused();
  expect((await fetchEvent(server, event.id)).bouts[2]!.result).toMatchObject({
    winnerId: event.bouts[2]!.blueFighterId,
    method: 'submission',
    round: 2,
    time: '3:41',
  });

  await page.getByRole('button', { name: 'Correct result' }).click();
  await page.getByRole('combobox', { name: 'Winner' }).selectOption('No contest');
  await postResult(server, event.bouts[2]!.id, { winnerId: event.bouts[2]!.redFighterId });
  await page.getByRole('button', { name: 'Post result' }).click();
  await expect(earlyPrelims.getByRole('alert')).toContainText(/Someone else saved “.+ R1 1:00”/);
  await page.getByRole('button', { name: 'Replace result' }).click();
  await expect(earlyPrelims).toContainText('No contest · R2 3:41');

  await page.getByRole('button', { name: 'Finish event' }).click();
  await page.getByRole('button', { name: 'Undo finish' }).click();
  await expect(page.getByRole('button', { name: 'Finish event' })).toBeVisible();
  await confirmAction(page, 'Undo result');
  for (const name of ['Undo bout start', 'Undo segment start', 'Undo event start']) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByRole('button', { name: 'Start event' })).toBeVisible();
  await expect(page.getByRole('region', { name: /viewers|purchases|alert/i })).toHaveCount(3);
});

test('a colleague’s result that arrives during typing leaves the form its values and focus', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server);
  const bout = event.bouts[2]!;
  const editor = await signInToConsole(page, server, 'editor');
  await editor.call(startBout, { params: bout });
  await page.goto(`/admin/#/fight-night/${event.id}`);
  await page.getByRole('combobox', { name: 'Winner' }).selectOption('blue');
  await page.getByRole('textbox', { name: 'Time' }).fill('341');

  await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await expect(page.getByText('R1 1:00')).toBeVisible();
  await page.keyboard.press('Enter');

  await expect(page.getByText('Someone else changed this result first')).toBeVisible();
  expect((await fetchEvent(server, event.id)).bouts.slice(1)).toMatchObject([
    { status: 'scheduled' },
    { result: { winnerId: bout.redFighterId } },
  ]);
});
