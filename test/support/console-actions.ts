import type { Locator, Page } from '@playwright/test';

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
