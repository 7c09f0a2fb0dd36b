import { expect, type Locator, type Page } from '@playwright/test';

/** Searches in a picker inside `scope`, and chooses the first match. */
export async function chooseOption(
  page: Page,
  scope: Page | Locator,
  label: string,
  option: string,
) {
  await scope.getByRole('combobox', { name: label }).fill(option);
  await page.getByRole('option', { name: option }).first().click();
}

/** Clicks the button named `name`, and then the button of that name in its dialog. */
export async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Opens a select input, and chooses `option`. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: option }).click();
}

/** Opens a page from the menu, and waits until it has replaced the previous one. */
export async function openConsolePage(page: Page, label: string): Promise<void> {
  await page.getByRole('menuitem', { name: label }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(label);
}
