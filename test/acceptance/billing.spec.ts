import { getMyBilling, listVideos, LIVE_SOCKET_PATH, reportCheckout } from '@combat/contract';
import { HOUR_MS } from '@combat/domain';
import type { Page } from '@playwright/test';
import { sql } from 'kysely';

import {
  expect,
  signInToApp,
  signInToConsole,
  submitSignInForm,
  test,
} from '../support/browser-fixtures';
import { grantPpv, setEntitlement } from '../support/factories/billing';
import { createEventWithCard, postResult } from '../support/factories/events';
import { expectVideoToPlay } from '../support/playback';
import {
  answerSandboxSheet,
  buyPpv,
  buySubscription,
  confirmSandboxPurchase,
} from '../support/sandbox-store';

const getBuyButton = (page: Page) => page.getByRole('button', { name: 'Buy now · €24.99' });
const getPpvButton = (page: Page) =>
  page.getByRole('button', { name: 'Buy pay-per-view · €24.99' });
const getSubscribeButton = (page: Page) => page.getByRole('button', { name: /^Subscribe ·/ });
const getNotice = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });

test('a guest buys a pay-per-view, watches the replay, and loses it after a refund', async ({
  page,
  server,
}) => {
  const query = { access: 'ppv', kind: 'replay' } as const;
  const [replay] = (await server.guest.call(listVideos, { query })).items;
  await page.goto(`/videos/${replay.id}`);
  await getBuyButton(page).click();
  await submitSignInForm(page, server, 'fan@example.com');
  await confirmSandboxPurchase(page);
  await expectVideoToPlay(page);

  await page.goto(`/events/${replay.eventId}`);
  await expect(getNotice(page, 'You own this pay-per-view')).toBeVisible();

  await page.goto('/dev');
  await page
    .getByRole('row', { name: /fan@example.com ppv_/ })
    .getByText('Refund')
    .click();
  await expect(page.getByRole('cell', { name: 'Refunded' })).toBeVisible();

  await page.goto(`/videos/${replay.id}`);
  await expect(getBuyButton(page)).toBeVisible();
});

test.describe('on an empty database', () => {
  test.use({ hasDemoData: false });

  test('a paid item is confirmed across a restart, even when the server missed the payment', async ({
    page,
    server,
  }) => {
    const event = await createEventWithCard(server);
    const fan = await signInToApp(page, server);
    await page.goto(`/events/${event.id}`);
    await getPpvButton(page).click();

    await test.step('a restart at the open sheet offers the item again', async () => {
      await getBuyButton(page).click();
      await expect(page.getByRole('dialog', { name: 'Sandbox store' })).toBeVisible();
      await page.reload();
      await expect(getBuyButton(page)).toBeVisible();
    });

    await server.billing.provider.updateSettings({
      areWebhooksDelayed: true,
      apiFailure: 'server_error',
    });
    await page.route(`**${reportCheckout.path}`, (route) => route.abort());
    await buyPpv(page);
    await expect(getNotice(page, 'Confirming your purchase')).toBeVisible();

    await page.goto(`/events/${event.id}`);
    await expect(getNotice(page, 'Confirming your purchase')).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await expect.poll(async () => (await fan.call(getMyBilling)).checkouts).toHaveLength(1);
    await expect(getNotice(page, 'Confirming your purchase')).toBeVisible();
    await expect(getPpvButton(page)).toBeHidden();

    await server.billing.provider.updateSettings({ areWebhooksDelayed: false });
    await expect(getNotice(page, 'You own this pay-per-view')).toBeVisible();
  });

  test('a replay’s paywall gives no result away in a record, rank or link', async ({
    page,
    server,
  }) => {
    const { database } = server;
    const event = await createEventWithCard(server);
    const [bout] = event.bouts;
    await database
      .updateTable('fighters')
      .set({ weightClass: 'Lightweight', baseWins: 5, baseLosses: 2 })
      .execute();
    await sql`
      with list as (
        insert into ranking_lists (division_id, published_on)
        select id, '2020-01-01' from divisions where name = 'Lightweight' returning id
      )
      insert into ranking_entries select id, ${bout.redFighterId}, 0 from list
    `.execute(database);
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
    await database.updateTable('events').set({ status: 'completed' }).execute();
    await page.goto(`/events/${event.id}`);
    await expect(page.getByRole('link', { name: /C ·.*6-2-0.*5-3-0/ })).toBeVisible();

    await page.goto(`/paywall?eventId=${event.id}`);

    const card = page.getByRole('region', { name: 'On the card' });
    await expect(card).toHaveText(/5-2-0.*5-2-0$/);
    await expect(card).not.toContainText('C ·');
    await expect(card.getByRole('link')).toHaveCount(0);
  });

  test('each outcome of a purchase has its own message', async ({ page, context, server }) => {
    const event = await createEventWithCard(server);
    await signInToApp(page, server);
    await page.goto(`/paywall?eventId=${event.id}`);

    await getBuyButton(page).click();
    await answerSandboxSheet(page, 'Close');
    await expect(getNotice(page, 'Purchase cancelled')).toBeVisible();

    await context.setOffline(true);
    await expect(getBuyButton(page)).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    await context.setOffline(false);

    await getBuyButton(page).click();
    await answerSandboxSheet(page, 'Fail the payment');
    await expect(page.getByRole('alert')).toHaveText('The store couldn’t take your payment.');

    await getBuyButton(page).click();
    await answerSandboxSheet(page, 'Ask a parent to approve');
    await expect(getNotice(page, 'waiting for approval')).toBeVisible();

    // Unannounced, so that only the check before the purchase can notice.
    await server.database.updateTable('events').set({ status: 'cancelled' }).execute();
    await page.getByRole('button', { name: 'Pay another way' }).click();
    await expect(page.getByRole('alert')).toContainText('This event was cancelled');
  });

  test('a restore moves a subscription to another account on the same device', async ({
    page,
    server,
  }) => {
    const firstAccount = await signInToApp(page, server, 'first@example.com');
    await page.goto('/account');
    const subscription = page.getByRole('region', { name: 'Subscription' });
    await subscription.getByText('See plans').click();
    await buySubscription(page, '6 months');
    await expect(subscription).toContainText('Renews on');

    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Sign in' }).click();
    await submitSignInForm(page, server, 'second@example.com');
    await subscription.getByText('See plans').click();
    await buySubscription(page, '6 months');
    await expect(getNotice(page, 'Your store account already has this')).toBeVisible();
    await page.getByRole('button', { name: 'Restore purchases' }).click();

    await expect(subscription).toContainText('Renews on');
    await expect(subscription.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
    expect((await firstAccount.call(getMyBilling)).entitlement).toBe('none');
  });

  test('the last known entitlement holds for 24 hours while the server is unreachable', async ({
    page,
    server,
  }) => {
    await page.clock.install();
    await setEntitlement(server, (await signInToApp(page, server)).id, 'active');
    await page.goto('/account');
    await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
    await page.route('**/v1/**', (route) => route.abort());
    // The live socket also carries the entitlement. Its route applies from the next page load.
    await page.routeWebSocket(`**${LIVE_SOCKET_PATH}`, (socket) => socket.close());
    await page.reload();

    await page.clock.fastForward(23 * HOUR_MS);
    await page.goto('/paywall');
    await expect(getNotice(page, 'You’re subscribed')).toBeVisible();

    await page.clock.fastForward(2 * HOUR_MS);
    await expect(getSubscribeButton(page)).toBeVisible();
  });

  test('an admin helps buyers through an outage and an unmapped product', async ({
    page,
    server,
  }) => {
    const event = await createEventWithCard(server, { name: 'Ironclad 90' });
    const fan = await server.createUser({ email: 'fan@example.com' });
    await server.billing.provider.updateSettings({ areWebhooksDelayed: true });
    await grantPpv(server, fan.id, { ppvProductId: 'ppv_90_web' });
    await signInToConsole(page, server);
    await fan.call(reportCheckout, { body: { eventId: null, status: 'confirming' } });

    await page.getByRole('menuitem', { name: 'Pending buyers' }).click();
    await page.getByRole('button', { name: 'Grant access to all' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Grant access to all' }).click();
    await expect(page.getByRole('row', { name: /fan@example.com/ })).toContainText('Until');

    await page.getByRole('link', { name: fan.email }).click();
    const panel = page.getByRole('region', { name: 'Purchases' });
    await expect(panel).toContainText('temporary access until');
    await panel.getByRole('button', { name: 'Refresh from the store' }).click();
    await expect(panel).toContainText('Unmapped');

    await page.getByRole('menuitem', { name: 'Unmapped products' }).click();
    await page.getByRole('button', { name: 'Map to event' }).click();
    await page.getByRole('combobox', { name: 'Event' }).click();
    await page.getByRole('option', { name: event.name }).click();
    await page.getByRole('button', { name: 'Map product' }).click();

    await page.getByRole('menuitem', { name: 'Purchases' }).click();
    await expect(page.getByRole('row', { name: /fan@example.com Ironclad 90/ })).toContainText(
      'Granted',
    );
    expect((await fan.call(getMyBilling)).ppvEventIds).toEqual([event.id]);
  });
});
