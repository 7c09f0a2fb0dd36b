import type { Page } from '@playwright/test';

/** Presses a button of the sandbox store's sheet, once it has opened. */
export async function answerSandboxSheet(page: Page, buttonName: string) {
  await page
    .getByRole('dialog', { name: 'Sandbox store' })
    .getByRole('button', { name: buttonName })
    .click();
}

export function confirmSandboxPurchase(page: Page) {
  return answerSandboxSheet(page, 'Confirm purchase');
}

/** The fan must be signed in, with the Paywall open. */
export async function buySubscription(page: Page, planName = '1 month') {
  await page.getByRole('radio', { name: new RegExp(`^${planName}`) }).click();
  await page.getByRole('button', { name: /^Subscribe ·/ }).click();
  await confirmSandboxPurchase(page);
}

/** The fan must be signed in, with an event's Paywall open. */
export async function buyPpv(page: Page) {
  await page.getByRole('button', { name: /^Buy now ·/ }).click();
  await confirmSandboxPurchase(page);
}
