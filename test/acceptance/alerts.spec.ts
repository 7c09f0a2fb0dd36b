import { addFavourites, getMyPrizes, type NotificationData } from '@combat/contract';
import {
  closeContest,
  getAlertRecipientCount,
  setEventStatus,
  startBout,
} from '@combat/contract/admin';
import { addMs, type AlertTopic, HOUR_MS } from '@combat/domain';
import type { Page } from '@playwright/test';

import { expect, signInToApp, submitSignInForm, test } from '../support/browser-fixtures';
import { recordNotifications } from '../support/browser-notifications';
import { publishBreakingNews, scheduleTicketSale } from '../support/factories/alerts';
import { createEventWithCard, editSegment, postResult } from '../support/factories/events';
import { createContest, submitPick } from '../support/factories/picks';
import type { TestServer } from '../support/test-server';

test.use({ hasDemoData: false });

async function expectRecipientCount(server: TestServer, topic: AlertTopic, recipientCount: number) {
  const editor = await server.createUser({ staffRole: 'editor' });
  await expect
    .poll(() => editor.call(getAlertRecipientCount, { query: { topic } }))
    .toEqual({ recipientCount });
}

/** Checks the newest push, taps its banner on Alerts, and returns there with one step back. */
async function expectPushToOpen(
  page: Page,
  expected: { title: string; data: NotificationData; path: string },
) {
  const banner = page
    .getByRole('region', { name: 'Push notifications' })
    .getByRole('button', { name: expected.title });
  await banner.click();
  await expect(page).toHaveURL(expected.path);

  const { items } = (await (await page.request.get('/dev/pushes')).json()) as {
    items: Record<string, unknown>[];
  };
  const { to, title, body, data } = items[0];
  expect({ to, title, body, data }).toEqual({
    to: expect.stringMatching(/^ExponentPushToken\[.+\]$/),
    title: expect.stringContaining(expected.title),
    body: expect.stringMatching(/\w/),
    data: expected.data,
  });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL('/alerts');
}

test('a guest opts into each topic, gets its push, and a tap opens its screen once', async ({
  page,
  server,
}) => {
  const { id: eventId, name, bouts } = await createEventWithCard(server);
  const editor = await server.createUser({ staffRole: 'editor' });
  await page.goto('/alerts');
  for (const topicName of ['Tune-in', 'Results', 'Breaking news', 'Ticket sales']) {
    await expect(page.getByRole('switch', { name: topicName })).not.toBeChecked();
    await page.getByRole('switch', { name: topicName }).click();
  }
  await expectRecipientCount(server, 'tickets', 1);

  const articleId = await publishBreakingNews(server);
  await expectPushToOpen(page, {
    title: 'Breaking news',
    data: { type: 'news', articleId },
    path: `/articles/${articleId}`,
  });

  const path = `/events/${eventId}`;
  await scheduleTicketSale(server, eventId, new Date());
  await expectPushToOpen(page, {
    title: 'Tickets are on sale',
    data: { type: 'tickets', eventId },
    path: `${path}/tickets`,
  });

  await editor.call(startBout, { params: { id: bouts[2].id } });
  await expectPushToOpen(page, { title: name, data: { type: 'tuneIn', eventId }, path });

  await postResult(server, bouts[2].id, { winnerId: bouts[2].redFighterId });
  await expectPushToOpen(page, { title: 'Result', data: { type: 'results', eventId }, path });

  await page.route('**/v1/me/alert-device', (route) => route.abort());
  await page.getByRole('switch', { name: 'Results' }).click();
  await expect(page.getByRole('alert')).toContainText('We can’t reach the server.');
  await expect(page.getByRole('switch', { name: 'Results' })).toBeChecked();
});

test('an account inherits a guest’s topics, and is alerted when a favourite is next until sign-out', async ({
  page,
  server,
}) => {
  const { id: eventId, bouts } = await createEventWithCard(server);
  const editor = await server.createUser({ staffRole: 'editor' });
  const fan = await server.createUser();
  await fan.call(addFavourites, { body: { fighterIds: [bouts[1].redFighterId] } });
  await page.goto('/alerts');
  await page.getByRole('switch', { name: 'Breaking news' }).click();
  await expectRecipientCount(server, 'news', 1);

  await page.getByRole('link', { name: 'Your fighter is next' }).click();
  await submitSignInForm(page, server, fan.email);
  await page.getByRole('switch', { name: 'Your fighter is next' }).click();
  await expectRecipientCount(server, 'fighterNext', 1);
  await expect(page.getByRole('switch', { name: 'Breaking news' })).toBeChecked();
  await editor.call(startBout, { params: { id: bouts[2].id } });
  await expectPushToOpen(page, {
    title: 'Your fighter is next',
    data: { type: 'fighterNext', eventId },
    path: `/events/${eventId}`,
  });

  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'You’re not signed in' })).toBeVisible();
  await page.goto('/alerts');
  await expect(page.getByRole('switch', { name: 'Breaking news' })).not.toBeChecked();
  await expectRecipientCount(server, 'news', 0);
});

test('a tap that starts the app navigates once, and a reminder subscribes to time changes', async ({
  page,
  server,
}) => {
  await recordNotifications(page);
  const { id: eventId, name, segments } = await createEventWithCard(server);
  const path = `/events/${eventId}`;
  await page.goto('/health/ready');
  // The fake device keeps a tap here until the app reads it.
  await page.evaluate((data) => localStorage.setItem('fake-push-last-tap', JSON.stringify(data)), {
    type: 'tuneIn',
    eventId,
  });

  await page.goto('/');
  await expect(page).toHaveURL(path);
  await Promise.all([
    page.waitForResponse('**/v1/me/alert-device'),
    page.getByRole('switch', { name: 'Remind me: Main card' }).click(),
  ]);
  await Promise.all([page.waitForResponse('**/v1/me/alert-device'), page.goto('/alerts')]);
  await expect(page).toHaveURL('/alerts');

  await editSegment(server, segments[0], {
    broadcastAt: addMs(segments[0].broadcastAt, HOUR_MS).toISOString(),
  });
  await expectPushToOpen(page, { title: name, data: { type: 'timeChange', eventId }, path });
});

test('closing a contest alerts its winner, and a tap opens My points', async ({ page, server }) => {
  const event = await createEventWithCard(server);
  const contest = await createContest(server, { eventId: event.id });
  const editor = await server.createUser({ staffRole: 'editor' });
  const fan = await signInToApp(page, server);
  await submitPick(fan, event.bouts[0]);
  for (const bout of event.bouts)
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await editor.call(setEventStatus, { params: event, body: { status: 'completed' } });
  // Leaving the app first keeps its registration at sign-in from ending the wait below.
  await page.goto('/health/ready');
  await Promise.all([page.waitForResponse('**/v1/me/alert-device'), page.goto('/alerts')]);

  await editor.call(closeContest, { params: contest });

  const { prizes } = await fan.call(getMyPrizes);
  await expectPushToOpen(page, {
    title: 'Your picks won a prize',
    data: { type: 'prize', prizeId: prizes[0].id },
    path: '/picks?tab=points',
  });
});
