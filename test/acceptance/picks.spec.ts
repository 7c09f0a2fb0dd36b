import { setEventStatus } from '@combat/contract/admin';
import { addMs, HOUR_MS } from '@combat/domain';
import type { Locator, Page } from '@playwright/test';

import { expect, signInToApp, submitSignInForm, test } from '../support/browser-fixtures';
import {
  createEventWithCard,
  createFighter,
  editBout,
  postResult,
} from '../support/factories/events';
import { submitPick } from '../support/factories/picks';
import type { TestServer } from '../support/test-server';

test.use({ hasDemoData: false });

/** Creates an event in an hour. Its early prelim is Castro vs Novak, and its main event Volkova vs Reyes. */
async function createNamedCard(page: Page, server: TestServer) {
  const event = await createEventWithCard(server, {
    name: 'Ironclad 88',
    startsAt: addMs(Date.now(), HOUR_MS),
  });
  const [mainBout, , earlyBout] = event.bouts;
  for (const [id, name] of [
    [mainBout.redFighterId, 'Irina Volkova'],
    [mainBout.blueFighterId, 'Lucia Reyes'],
    [earlyBout.redFighterId, 'Diego Castro'],
    [earlyBout.blueFighterId, 'Petr Novak'],
  ]) {
    await server.database.updateTable('fighters').set({ name }).where('id', '=', id).execute();
  }
  return {
    event,
    mainBout,
    earlyBout,
    mainCard: page.getByRole('group', { name: /^Volkova vs/ }),
    earlyCard: page.getByRole('group', { name: 'Castro vs Novak' }),
  };
}

async function selectOptions(card: Locator, ...names: string[]) {
  for (const name of names) await card.getByRole('radio', { name }).click();
}

test('acceptance check 8: a pick of the winner by submission shows 15 in My points', async ({
  page,
  server,
}) => {
  const { mainBout, mainCard } = await createNamedCard(page, server);
  await submitPick(await server.createUser({ displayName: 'Rival' }), mainBout, 'red', 'decision');
  await page.goto('/more');
  await page.getByRole('link', { name: /Pick game/ }).click();

  await selectOptions(mainCard, 'Irina Volkova', 'Submission');
  await page.getByRole('button', { name: 'Save 1 pick' }).click();
  await submitSignInForm(page, server, 'fan@example.com');
  await expect(mainCard.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'My points' }).click();
  await expect(page.getByText('Waiting for the result')).toBeVisible();
  await postResult(server, mainBout.id, { winnerId: mainBout.redFighterId, method: 'submission' });

  await expect(page.getByRole('group', { name: 'Total points' })).toHaveText(/^15\D/);
  await expect(page.getByRole('region', { name: 'Ironclad 88' })).toContainText(
    'Right winner +10, right method +5',
  );
  await page.getByRole('tab', { name: 'Leaderboard' }).click();
  await expect(page.getByRole('region', { name: 'Your rank' })).toHaveText(
    /^1Fan \w{4}Your rank among 2 fans15 pts/,
  );
  await expect(page.getByRole('group', { name: 'Rival' })).toHaveText('2Rival10 pts');
});

test('acceptance check 9: when a segment starts, its pick controls are disabled with "Locked"', async ({
  page,
  server,
  advanceTime,
}) => {
  const { event, earlyBout, earlyCard, mainCard } = await createNamedCard(page, server);
  await editBout(server, earlyBout, { weightClass: 'Bantamweight' });
  await submitPick(await server.createUser(), earlyBout, 'red');
  await submitPick(await signInToApp(page, server), earlyBout, 'blue', 'decision');
  await page.goto(`/picks?eventId=${event.id}`);
  await expect(page.getByRole('region', { name: /Early prelims/ })).toContainText(/Locks .+ CES?T/);
  await selectOptions(earlyCard, 'Diego Castro');

  await advanceTime(HOUR_MS);

  await expect(earlyCard.getByText('Locked', { exact: true })).toBeVisible();
  await expect(earlyCard.getByRole('radio', { disabled: true })).toHaveCount(5);
  await expect(mainCard.getByRole('radio', { disabled: false })).toHaveCount(5);
  await expect(earlyCard).toContainText('before your selection was saved');
  await expect(earlyCard).toContainText('Your pick: Novak by decision · 50% of fans agree');
});

test('selections survive a failed save and a restart, and card changes say why a pick is void', async ({
  page,
  server,
  context,
}) => {
  const { event, mainBout, mainCard } = await createNamedCard(page, server);
  const saveButton = page.getByRole('button', { name: 'Save 1 pick' });
  await signInToApp(page, server);
  await page.goto(`/picks?eventId=${event.id}`);
  await selectOptions(mainCard, 'Lucia Reyes');
  await expect(mainCard).toContainText('Choose a method');
  await selectOptions(mainCard, 'KO/TKO');

  await page.route('**/pick', (route) => route.abort(), { times: 1 });
  await saveButton.click();
  await expect(mainCard.getByRole('alert')).toContainText('We can’t reach the server');
  await page.reload();
  await expect(mainCard).toContainText('Not saved');
  await context.setOffline(true);
  await expect(saveButton).toBeDisabled();
  await expect(mainCard.getByRole('radio', { disabled: true })).toHaveCount(5);
  await context.setOffline(false);
  await saveButton.click();
  await expect(mainCard.getByText('Saved', { exact: true })).toBeVisible();

  await editBout(server, mainBout, {
    blueFighterId: (await createFighter(server, { name: 'Mei Chen' })).id,
  });
  await expect(mainCard).toContainText('Reyes by KO/TKO · Void: a fighter was replaced');
  await expect(mainCard.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(mainCard.getByRole('radio', { name: 'Mei Chen' })).toBeEnabled();

  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(setEventStatus, { params: event, body: { status: 'cancelled' } });
  await expect(mainCard).toContainText('Void: the event was cancelled');
  await expect(mainCard.getByRole('radio', { disabled: true })).toHaveCount(5);
});

test('switching to another event warns about the selections that are not saved', async ({
  page,
  server,
}) => {
  const { event, mainCard } = await createNamedCard(page, server);
  await createEventWithCard(server, { name: 'Ironclad 89' });
  await page.goto(`/picks?eventId=${event.id}`);
  await selectOptions(mainCard, 'Lucia Reyes', 'KO/TKO');

  await page.getByRole('radio', { name: 'Ironclad 89' }).click();

  await expect(page.getByRole('alert')).toContainText('1 pick for Ironclad 88 not saved yet');
});
