import { setEventStatus } from '@combat/contract/admin';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@combat/domain';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser-fixtures';
import { recordNotifications } from '../support/browser-notifications';
import { createEventWithCard, editSegment } from '../support/factories/events';

test.use({ hasDemoData: false });

function getToggle(page: Page, segmentName: string) {
  return page.getByRole('switch', { name: `: ${segmentName}` });
}

test('acceptance check 5: a reminder arrives 15 minutes before the broadcast, also a month ahead', async ({
  page,
  server,
}) => {
  const notifications = await recordNotifications(page);
  const event = await createEventWithCard(server, { startsAt: addMs(Date.now(), 30 * DAY_MS) });
  const fireAt = addMs(event.segments[0].broadcastAt, -15 * MINUTE_MS);
  await page.clock.install();
  await page.goto(`/events/${event.id}`);

  await getToggle(page, 'Main card').click();
  await expect(getToggle(page, 'Main card')).toHaveText('Reminder set');
  await page.goto('/alerts');
  const reminderList = page.getByRole('region', { name: 'Reminders' });
  await expect(reminderList).toContainText(`${event.name} · Main card`);
  await expect(reminderList).toContainText('while this tab is open');

  await page.clock.pauseAt(addMs(fireAt, -1000));
  expect(await notifications.listTexts()).toEqual([]);
  await page.clock.runFor(1000);
  expect(await notifications.listTexts()).toEqual([
    `${event.name}: Main card starting in 15 minutes.`,
  ]);

  await page.clock.resume();
  await notifications.clickLatest();
  await expect(page).toHaveURL(`/events/${event.id}`);
});

test('acceptance check 6: without the permission the toggle says so, and no reminder is stored', async ({
  page,
  server,
}) => {
  const event = await createEventWithCard(server);
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);
  await page.goto(`/events/${event.id}`);

  await getToggle(page, 'Main card').click();

  await expect(getToggle(page, 'Main card')).toHaveText('Enable notifications in settings');
  await expect(getToggle(page, 'Main card')).not.toBeChecked();
  await page.goto('/alerts');
  await expect(page.getByRole('region', { name: 'Reminders' })).toContainText('No reminders yet');
});

test('a reminder fires at once when set late, follows a time change, and ends with a cancellation', async ({
  page,
  server,
  advanceTime,
}) => {
  const notifications = await recordNotifications(page);
  const event = await createEventWithCard(server, {
    startsAt: addMs(Date.now(), 10 * MINUTE_MS - 2 * HOUR_MS),
  });
  const [mainCard, prelims] = event.segments;
  await page.goto(`/events/${event.id}`);
  await expect(getToggle(page, 'Early prelims')).toBeDisabled();

  await getToggle(page, 'Prelims').click();
  await expect
    .poll(notifications.listTexts)
    .toEqual([expect.stringContaining('Prelims starting in')]);
  await getToggle(page, 'Main card').click();
  await expect(getToggle(page, 'Main card')).toBeChecked();
  await page.goto('/alerts');
  const prelimsReminder = page.getByRole('link', { name: `${event.name} · Prelims` });
  const previousText = await prelimsReminder.innerText();

  await editSegment(server, prelims, {
    broadcastAt: addMs(mainCard.broadcastAt, -HOUR_MS).toISOString(),
  });
  await expect.poll(() => prelimsReminder.innerText()).not.toBe(previousText);
  expect(await notifications.listTexts()).toEqual([]);
  await advanceTime(55 * MINUTE_MS);
  const expectedTexts = [`${event.name}: Prelims starting in 15 minutes.`];
  await expect.poll(notifications.listTexts).toEqual(expectedTexts);

  const admin = await server.createUser({ staffRole: 'admin' });
  await admin.call(setEventStatus, { params: { id: event.id }, body: { status: 'cancelled' } });
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await advanceTime(HOUR_MS);
  expect(await notifications.listTexts()).toEqual(expectedTexts);
});
