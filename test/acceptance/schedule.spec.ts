import { readFile } from 'node:fs/promises';

import { setEventStatus } from '@combat/contract/admin';

import { expect, test } from '../support/browser-fixtures';
import {
  createEventWithCard,
  createFighter,
  editEvent,
  postResult,
} from '../support/factories/events';

test('a fan opens a fight card, adds it to a calendar and compares two fighters', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/schedule');
  await page.getByRole('button', { name: 'Subscribe to the calendar' }).click();
  await page.getByRole('button', { name: 'Copy the link' }).click();
  await expect(page.getByText('Calendar link copied')).toBeVisible();
  const feed = await server.fetch(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await feed.text()).toContain('SUMMARY:Ironclad 88: Volkova vs Reyes');

  // The event starts at 18:00 in Warsaw, which is also the browser's time zone.
  const scheduleEntry = page.getByRole('group', { name: 'Ironclad 88' });
  await expect(
    scheduleEntry.getByRole('link', { name: /Main card 21:00 CES?T Pay-per-view Locked/ }),
  ).toBeVisible();
  await scheduleEntry.getByRole('link', { name: 'Vistula Arena, Warsaw' }).click();
  await expect(page.getByRole('heading', { name: 'Volkova vs Reyes' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Early prelims' })).toContainText(
    /18:00 CES?T · Subscription/,
  );

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Ironclad 88');

  await page.getByRole('link', { name: /Flyweight title · 5 rounds Volkova/ }).click();
  await expect(page.getByRole('row', { name: 'C Rank #1' })).toBeVisible();
  await expect(page.getByRole('row', { name: /\d+" Reach \d+"/ })).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Daria Volkova' }).getByRole('img', { name: 'Win' }),
  ).toBeVisible();
});

test.describe('where 12:00 UTC is already the next day', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a date-only tournament keeps its date, and shows incomplete bouts and results', async ({
    page,
    server,
  }) => {
    const { id } = await createEventWithCard(server, { status: 'completed' });
    const [ames, bell, cole, dunn] = await Promise.all(
      ['Ames', 'Bell', 'Cole', 'Dunn'].map(
        async (name) => (await createFighter(server, { name })).id,
      ),
    );
    const { bouts } = await editEvent(server, id, () => ({
      name: 'Open 1: The Beginning',
      startsAt: '1993-11-12T12:00:00Z',
      hasStartTime: false,
      ppvProductId: null,
      segments: [],
      bouts: [
        { redFighterId: ames!, blueFighterId: bell },
        { redFighterId: ames!, blueFighterId: cole },
        { redFighterId: bell!, blueFighterId: dunn },
        { redFighterId: cole!, isCancelled: true },
      ],
    }));
    await postResult(server, bouts[0]!.id, { method: 'draw', round: null, time: '18:00' });
    await postResult(server, bouts[1]!.id, {
      winnerId: ames,
      method: null,
      round: null,
      time: null,
    });
    await postResult(server, bouts[2]!.id, { method: 'no_contest' });

    await page.goto(`/events/${id}`);
    await expect(page.getByText('12 Nov 1993')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Fight card' }).getByRole('group')).toHaveText([
      /Ames.*Bell.*Draw · 18:00$/,
      /Ames.*Cole.*Ames wins$/,
      /Bell.*Dunn.*No contest · R1 1:00$/,
      /^CancelledCole.*TBA$/,
    ]);
    await expect(page.getByText('Buy tickets')).toBeHidden();
  });
});

test('an open fight card follows the sandbox’s fight night and a cancellation', async ({
  page,
  secondPage: sandbox,
  server,
}) => {
  await page.goto('/schedule');
  await page.getByRole('link', { name: 'Moreira vs Okafor' }).click();
  const boutRows = page.getByRole('region', { name: 'Prelims', exact: true }).getByRole('group');
  await expect(boutRows).toHaveText([/^Up next/, /^Fighting now/, / · R\d/, / · R\d/]);

  await sandbox.goto('/dev');
  await sandbox.getByRole('button', { name: /^Post a result for/ }).click();
  await sandbox.getByRole('button', { name: /^Start .* vs / }).click();
  await expect(boutRows).toHaveText([/^Fighting now/, / · R\d/, / · R\d/, / · R\d/]);
  await sandbox.getByRole('button', { name: /^Post a result for/ }).click();
  await expect(boutRows.first()).toHaveText(/ · R\d/);

  const editor = await server.createUser({ staffRole: 'editor' });
  const params = { id: page.url().split('/').at(-1)! };
  await editor.call(setEventStatus, { params, body: { status: 'cancelled' } });
  await expect(page.getByText('This event is cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy tickets' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Make picks' })).toBeDisabled();
});

test.describe('without events', () => {
  test.use({ hasDemoData: false });

  test('Upcoming and Past each say that they are empty', async ({ page }) => {
    await page.goto('/schedule');
    await expect(page.getByRole('heading', { name: 'No upcoming events' })).toBeVisible();

    await page.getByRole('tab', { name: 'Past' }).click();
    await expect(page.getByRole('heading', { name: 'No past events' })).toBeVisible();
  });
});
