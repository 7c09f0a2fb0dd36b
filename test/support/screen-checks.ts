import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

const WIDTHS = [320, 1280, 390];

export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      errors.push(`${page.url()}: ${message.text()} ${message.location().url}`),
  );
  return errors;
}

/** Does nothing unless SCREENSHOT_DIRECTORY is set. */
export async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory)
    await page.screenshot({ path: `${directory}/${fileName}.png`, animations: 'disabled' });
}

export async function checkScreen(page: Page, name: string): Promise<void> {
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 844 });
    await expect
      .configure({ soft: true })
      .poll(
        () => page.evaluate(() => document.documentElement.scrollWidth),
        `${name} fits ${width} px`,
      )
      .toBeLessThanOrEqual(width);
    await saveScreenshot(page, `${width}-${kebabCase(name)}`);
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}
