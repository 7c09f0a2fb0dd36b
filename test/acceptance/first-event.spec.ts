import { listCheckInEvents } from '@combat/contract/admin';
import { addMs, DAY_MS } from '@combat/domain';
import type { Page } from '@playwright/test';

import { expect, signInToConsole, submitSignInForm, test } from '../support/browser-fixtures';
import {
  chooseOption,
  confirmAction,
  openConsolePage,
  selectOption,
} from '../support/console-actions';
import { buyPpv } from '../support/sandbox-store';

/** Markup and a spreadsheet formula, which must stay text everywhere. */
const EVENT_NAME = '=1+1 <b>Opening Night</b>';

test.use({ hasDemoData: false });
test.describe.configure({ timeout: 240_000 });

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function saveNamedRecord(staffPage: Page, name: string) {
  await staffPage.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await pressButton(staffPage, 'Save');
  await expect(staffPage.getByRole('cell', { name })).toBeVisible();
}

async function savePick(fanPage: Page) {
  await fanPage.getByRole('radio', { name: 'Irina Volkova' }).click();
  await fanPage.getByRole('radio', { name: 'Submission' }).click();
  await pressButton(fanPage, 'Save 1 pick');
}

async function postResult(staffPage: Page, winner: 'Red' | 'Blue') {
  await staffPage.getByRole('combobox', { name: 'Winner' }).press(winner[0]);
  await staffPage.getByRole('combobox', { name: 'Method' }).selectOption('Submission');
  await pressButton(staffPage, 'Post result');
}

test('from an empty database, staff run a first event in the console while a fan follows it in the open app', async ({
  page: staffPage,
  secondPage: fanPage,
  server,
}) => {
  await fanPage.goto('/');
  await expect(fanPage.getByText('No news yet')).toBeVisible();
  await signInToConsole(staffPage, server);
  const boutEditor = staffPage.getByRole('group', { name: 'Bout 1' });

  const eventEditorUrl =
    await test.step('staff create fighters, an event and tickets', async () => {
      await staffPage.goto('/admin/#/events/create');
      const promotionLink = staffPage.getByRole('link', { name: 'Add your promotion first' });
      await promotionLink.click();
      await expect(promotionLink).toBeHidden();
      await saveNamedRecord(staffPage, 'Northern Lights');
      for (const name of ['Irina Volkova', 'Lucia Reyes', 'Mei Chen']) {
        await staffPage.goto('/admin/#/fighters/create');
        await saveNamedRecord(staffPage, name);
      }

      await staffPage.goto('/admin/#/events/create');
      await staffPage.getByRole('textbox', { name: 'Name' }).fill(EVENT_NAME);
      await chooseOption(staffPage, staffPage, 'Promotion', 'Northern Lights');
      await staffPage.getByLabel(/^Start/).fill(
        addMs(Date.now(), 2 * DAY_MS)
          .toISOString()
          .slice(0, 16),
      );
      await staffPage
        .getByRole('textbox', { name: 'Pay-per-view product' })
        .fill('ppv_opening_night');
      await pressButton(staffPage, 'Add main card');
      await selectOption(staffPage, 'Channel', 'Pay-per-view');
      await pressButton(staffPage, 'Add bout');
      await chooseOption(staffPage, boutEditor, 'Red corner', 'Irina Volkova');
      await chooseOption(staffPage, boutEditor, 'Blue corner', 'Lucia Reyes');
      await pressButton(staffPage, 'Save');
      await expect(staffPage.getByRole('link', { name: 'Open fight night' })).toBeVisible();
      const editorUrl = staffPage.url();
      await expect(
        fanPage.getByRole('region', { name: `Next event: ${EVENT_NAME}` }),
      ).toBeVisible();

      await staffPage.goto('/admin/#/ticket-tiers/create');
      await chooseOption(staffPage, staffPage, 'Event', EVENT_NAME);
      await staffPage.getByRole('textbox', { name: 'Name' }).fill('Floor');
      const priceField = staffPage.getByRole('textbox', { name: 'Price' });
      await priceField.fill('5000');
      for (const currency of ['JPY', 'EUR']) {
        await selectOption(staffPage, 'Currency', currency);
        await expect(priceField).toHaveValue('5000');
      }
      await priceField.fill('49.50');
      await staffPage.getByRole('textbox', { name: 'Capacity' }).fill('100');
      await pressButton(staffPage, 'Save');
      await expect(
        staffPage.getByRole('row', { name: `${EVENT_NAME} Floor €49.50` }),
      ).toBeVisible();
      return editorUrl;
    });

  await test.step('staff publish breaking news', async () => {
    await staffPage.goto('/admin/#/articles/create');
    await staffPage.getByRole('textbox', { name: 'Headline' }).fill('Volkova headlines');
    await staffPage.getByRole('textbox', { name: 'Body' }).fill('Tickets are on sale now.');
    await pressButton(staffPage, 'Save draft');
    await pressButton(staffPage, /^Publish/);
    await staffPage.getByLabel('Send a breaking news alert').check();
    await pressButton(staffPage, 'Publish now with alert');
    await expect(fanPage.getByRole('link', { name: /^Breaking Volkova headlines/i })).toBeVisible();
  });

  const orderCode =
    await test.step('the fan buys a ticket and the pay-per-view, and picks', async () => {
      await fanPage.getByRole('tab', { name: 'Schedule' }).click();
      await fanPage.getByRole('link', { name: EVENT_NAME }).first().click();
      await pressButton(fanPage, 'Buy tickets');
      await pressButton(fanPage, 'Continue to payment');
      await submitSignInForm(fanPage, server, 'fan@example.com');
      await pressButton(fanPage, 'Pay €49.50');
      const code = await fanPage.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
      await pressButton(fanPage, 'Back');

      await pressButton(fanPage, /^Buy pay-per-view/);
      await buyPpv(fanPage);
      await expect(
        fanPage.getByRole('status').getByText('You own this pay-per-view.'),
      ).toBeVisible();

      await pressButton(fanPage, 'Make picks');
      await savePick(fanPage);
      await expect(fanPage.getByText('Saved', { exact: true })).toBeVisible();
      return code;
    });

  await test.step('staff replace an opponent, and the fan picks again', async () => {
    await staffPage.goto(eventEditorUrl);
    await expect(boutEditor.getByRole('combobox', { name: 'Blue corner' })).toHaveValue(
      /Lucia Reyes/,
    );
    await chooseOption(staffPage, boutEditor, 'Blue corner', 'Mei Chen');
    await pressButton(staffPage, 'Save');
    await expect(staffPage.getByRole('dialog')).toContainText('voids 1 pick');
    await pressButton(staffPage, 'Save changes');
    await expect(fanPage.getByRole('group', { name: 'Volkova vs Chen' })).toContainText(
      'Void: a fighter was replaced',
    );
    await savePick(fanPage);
    await expect(fanPage.getByText('Saved', { exact: true })).toBeVisible();
    await fanPage.getByRole('tab', { name: 'My points' }).click();
  });

  await test.step('staff post and correct the result', async () => {
    await openConsolePage(staffPage, 'Fight night');
    await staffPage.getByRole('cell', { name: EVENT_NAME }).click();
    await pressButton(staffPage, 'Start event');
    await pressButton(staffPage, 'Start bout');
    await postResult(staffPage, 'Blue');
    await expect(fanPage.getByRole('region', { name: EVENT_NAME })).toContainText('Wrong winner');
    await pressButton(staffPage, 'Correct result');
    await postResult(staffPage, 'Red');
    await expect(fanPage.getByRole('group', { name: 'Total points' })).toHaveText(/^15\D/);
  });

  await test.step('staff check the ticket in, once', async () => {
    await pressButton(fanPage, 'Back');
    await expect(fanPage.getByRole('region', { name: 'Main card' })).toContainText(
      'Volkova by submission',
    );
    await pressButton(fanPage, 'Back');
    await fanPage.getByRole('tab', { name: 'More' }).click();
    await fanPage.getByRole('link', { name: 'My tickets' }).click();
    await staffPage.route(`${listCheckInEvents.path}*`, (route) => route.abort());
    await openConsolePage(staffPage, 'Check-in');
    await expect(staffPage.getByText('The server did not answer.')).toBeVisible();
    await staffPage.unroute(`${listCheckInEvents.path}*`);
    await pressButton(staffPage, 'Try again');
    for (const expectedOutcome of ['Admit 1', 'Already used']) {
      await staffPage.getByRole('textbox', { name: 'Order code' }).fill(orderCode);
      await pressButton(staffPage, 'Check in');
      await expect(staffPage.getByText(expectedOutcome)).toBeVisible();
    }
    await expect(fanPage.getByRole('link', { name: `${orderCode} Checked in` })).toBeVisible();
  });

  await test.step('support finds the fan and refunds the order', async () => {
    await openConsolePage(staffPage, 'Fans');
    await staffPage.getByRole('cell', { name: 'fan@example.com' }).click();
    await confirmAction(staffPage, 'Refund');
    await expect(fanPage.getByRole('link', { name: `${orderCode} Refunded` })).toBeVisible();
    await openConsolePage(staffPage, 'Audit log');
    await expect(
      staffPage.getByRole('row', { name: 'admin@example.com Refund a ticket order' }),
    ).toBeVisible();
  });
});
