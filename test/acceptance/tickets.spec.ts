import { setEventStatus } from '@combat/contract/admin';
import { MINUTE_MS } from '@combat/domain';
import type { Page } from '@playwright/test';

import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../payment-fake';
import { expect, signInToApp, submitSignInForm, test } from '../support/browser-fixtures';
import { createEventWithCard } from '../support/factories/events';
import { buyTickets, createTier, getAvailableCount } from '../support/factories/tickets';

async function payWithCard(page: Page, cardNumber: string, total: string) {
  await page.getByRole('textbox', { name: 'Card number' }).fill(cardNumber);
  await page.getByRole('button', { name: `Pay ${total}` }).click();
}

test('acceptance check 12: 2 tickets bought with a test card are confirmed and listed, also offline', async ({
  page,
  server,
  context,
}) => {
  const tier = await createTier(server.database);
  await page.goto(`/events/${tier.eventId}`);
  await page.getByRole('button', { name: 'Buy tickets' }).click();
  await page.getByRole('button', { name: 'More tickets' }).click();
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await submitSignInForm(page, server, 'fan@example.com');

  await payWithCard(page, APPROVED_CARD_NUMBER, '€90.00');

  await expect(page.getByRole('img', { name: 'QR code of the order' })).toBeVisible();
  const { code } = await server.database
    .selectFrom('ticketOrders')
    .select('code')
    .executeTakeFirstOrThrow();
  await expect(page.getByText(code)).toBeVisible();
  await expect.poll(() => server.email.listEmails('fan@example.com')[0].text).toContain(code);

  await page.getByRole('button', { name: 'My tickets' }).click();
  const orderLink = page.getByRole('link', { name: new RegExp(`2 × Floor ${code} Confirmed`) });
  await expect(orderLink).toBeVisible();
  await context.setOffline(true);
  await orderLink.click();
  await expect(page.getByRole('img', { name: 'QR code of the order' })).toBeVisible();
});

test('a declined card frees the seats, and a retry succeeds', async ({ page, server }) => {
  const tier = await createTier(server.database);
  await signInToApp(page, server);
  await page.goto(`/events/${tier.eventId}/tickets`);
  await page.getByRole('button', { name: 'Continue to payment' }).click();

  await payWithCard(page, DECLINED_CARD_NUMBER, '€45.00');

  await expect(page.getByRole('alert')).toHaveText(
    'Your card was declined. The seats were released.',
  );
  expect(await getAvailableCount(server.database, tier.id)).toBe(10);

  await page.getByRole('button', { name: 'Try again' }).click();
  await payWithCard(page, APPROVED_CARD_NUMBER, '€45.00');
  await expect(page.getByText('You’re going!')).toBeVisible();
  expect(await getAvailableCount(server.database, tier.id)).toBe(9);
});

test('a reservation counts down, survives a restart and ends after 10 minutes', async ({
  page,
  server,
  advanceTime,
}) => {
  const tier = await createTier(server.database);
  await signInToApp(page, server);
  await page.goto(`/events/${tier.eventId}/tickets`);
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await expect(page.getByRole('textbox', { name: 'Card number' })).toBeVisible();

  await advanceTime(4 * MINUTE_MS);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/Reserved for0[56]:\d\d/);
  await advanceTime(6 * MINUTE_MS);

  await expect(page.getByRole('alert')).toHaveText(
    'Your reservation has ended. The seats were released.',
  );
  await page.goto('/tickets');
  await expect(page.getByRole('heading', { name: 'No tickets yet' })).toBeVisible();
});

test('an open ticket shows the cancellation of its event without a reload', async ({
  page,
  server,
}) => {
  const tier = await createTier(server.database);
  const admin = await server.createUser({ staffRole: 'admin' });
  const order = await buyTickets(
    server.payments.gateway,
    await signInToApp(page, server),
    tier.id,
    1,
  );
  await page.goto(`/tickets/${order.id}`);
  await expect(page.getByRole('img', { name: 'QR code of the order' })).toBeVisible();

  await admin.call(setEventStatus, { params: { id: tier.eventId }, body: { status: 'cancelled' } });
  await expect(page.getByText('Event cancelled')).toBeVisible();

  // The catch-up after the socket opens can deliver one change, but not both.
  await admin.call(setEventStatus, { params: { id: tier.eventId }, body: { status: 'scheduled' } });
  await expect(page.getByRole('img', { name: 'QR code of the order' })).toBeVisible();
});

test('an event that has started offers tickets only while they are on sale', async ({
  page,
  server,
}) => {
  const eventWithoutTiers = await createEventWithCard(server, { status: 'live' });
  const params = { id: (await createTier(server.database)).eventId };
  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(setEventStatus, { params, body: { status: 'live' } });
  const buyButton = page.getByRole('button', { name: 'Buy tickets' });

  await page.goto(`/events/${eventWithoutTiers.id}`);
  await expect(page.getByRole('button', { name: 'Make picks' })).toBeVisible();
  await expect(buyButton).toBeHidden();
  await page.goto(`/events/${eventWithoutTiers.id}/tickets`);
  await expect(page.getByText('This event has started.')).toBeVisible();

  await page.goto(`/events/${params.id}`);
  await buyButton.click();
  await expect(page.getByRole('button', { name: 'Continue to payment' })).toBeEnabled();
  await editor.call(setEventStatus, { params, body: { status: 'completed' } });
  await expect(page.getByText('This event is over.')).toBeVisible();
});
