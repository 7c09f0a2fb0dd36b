import { createLeague, updateSpoilerSettings } from '@combat/contract';
import { type Page, test as testWithoutServer } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { expect, navigateInApp, signInToApp, test } from '../support/browser-fixtures';
import { applyLongNames } from '../support/factories/long-names';
import { createScreenCatalog, listAppRoutes, type ScreenExample } from '../support/screen-catalog';
import { saveScreenshot } from '../support/screen-checks';
import { listTextLayoutFaults } from '../support/text-layout';

const DEFAULT_FONT_SIZE = 16;
const WINDOWS = [
  { width: 320, fontScale: 2 },
  { width: 390, fontScale: 1.25 },
  { width: 320, fontScale: 1 },
];

/** Views of a route that its example in the catalog does not show. */
const OTHER_SCREENS: ScreenExample[] = [
  { url: '/fighters?tab=rankings', text: 'Champion' },
  { url: '/picks?tab=leaderboard', text: 'Undisputed' },
  { url: '/picks?tab=points', text: 'Total points' },
];

async function createLayoutChecker(page: Page) {
  const devtools = await page.context().newCDPSession(page);

  /** Does what the browser's font size setting does. The app reads it when it regains focus. */
  async function setWindow({ width, fontScale }: (typeof WINDOWS)[number]) {
    await devtools.send('Page.setFontSizes', {
      fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
    });
    await page.setViewportSize({ width, height: 844 });
    await page.evaluate(() => {
      dispatchEvent(new Event('focus'));
      return new Promise(requestAnimationFrame);
    });
  }

  async function checkLayout({ url, text }: ScreenExample) {
    await navigateInApp(page, url);
    await expect(page.getByText(text).filter({ visible: true }).first(), url).toBeVisible();
    for (const { width, fontScale } of WINDOWS) {
      const name = `${url} at ${width} px and ${100 * fontScale}%`;
      await setWindow({ width, fontScale });
      await expect.poll(() => listTextLayoutFaults(page), name).toEqual([]);
      await saveScreenshot(page, `text-${kebabCase(name)}`);
    }
  }

  return { checkLayout, setWindow };
}

test('long names, missing photos and large text break no word on any screen', async ({
  page,
  server,
}) => {
  test.slow();
  await applyLongNames(server);
  const fan = await signInToApp(page, server, 'maximilian.papadimitriou@example.com');
  await fan.call(createLeague, { body: { name: 'Northumberland Armchair Champions' } });
  const catalog = await createScreenCatalog(server, fan);
  const routes = listAppRoutes().filter((route) => route !== 'sign-in');
  const { checkLayout, setWindow } = await createLayoutChecker(page);

  for (const screen of [...routes.map((route) => catalog[route]), ...OTHER_SCREENS])
    await checkLayout(screen);
  await checkLayout({ url: catalog['videos/[id]'].url, text: 'Reveal result' });
  await fan.call(updateSpoilerSettings, { body: { isEnabled: true } });
  await checkLayout({ url: '/spoilers', text: 'Hidden events' });

  await setWindow({ width: 390, fontScale: 1.5 });
  await expect(page.getByText('Hide results')).toHaveCSS('font-size', '22.5px');
});

test('a fighter’s family name of 17 letters shrinks to stay on one line', async ({
  page,
  server,
}) => {
  await server.database.updateTable('fighters').set({ name: 'Nikos Konstantinopoulos' }).execute();
  const catalog = await createScreenCatalog(server, await signInToApp(page, server));
  const { checkLayout } = await createLayoutChecker(page);

  for (const route of ['events/[id]', 'fighters/[id]', 'picks']) await checkLayout(catalog[route]);
  await checkLayout({ url: '/fighters?tab=rankings', text: 'Arrows show movement' });
});

test('tab bar labels follow the text size as far as their tabs allow', async ({
  page,
  context,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 2 * DEFAULT_FONT_SIZE } });
  const label = page.getByRole('tablist').getByText('Schedule');

  await page.goto('/more');
  await expect(label).toHaveCSS('font-size', '14px');

  await page.setViewportSize({ width: 1280, height: 844 });
  await expect(label).toHaveCSS('font-size', '22px');
  await expect.poll(() => listTextLayoutFaults(page)).toEqual([]);
});

testWithoutServer('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="width: 40px; overflow-wrap: anywhere">Lightweight</p>
    <p style="width: 40px; overflow: hidden">Welterweight</p>
    <p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Middleweight</p>
    <p>Red <span style="margin-left: -20px">Blue</span></p>
    <p>Heavyweight</p>`);

  expect(await listTextLayoutFaults(page)).toEqual([
    '"Lightweight" is split',
    '"Welterweight" overflows',
    '"Middleweight" is truncated',
    '"Blue" overlaps "Red"',
  ]);
});
