import { createLeague, updateSpoilerSettings } from '@combat/contract';
import { test as testWithoutServer } from '@playwright/test';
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

test('long names, missing photos and large text break no word on any screen', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  await applyLongNames(server);
  const fan = await signInToApp(page, server, 'maximilian.papadimitriou@example.com');
  await fan.call(createLeague, { body: { name: 'Northumberland Armchair Champions' } });
  const catalog = await createScreenCatalog(server, fan);
  const routes = listAppRoutes().filter((route) => route !== 'sign-in');
  const devtools = await context.newCDPSession(page);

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

  for (const screen of [...routes.map((route) => catalog[route]), ...OTHER_SCREENS])
    await checkLayout(screen);
  await fan.call(updateSpoilerSettings, { body: { isEnabled: true } });
  await checkLayout({ url: '/spoilers', text: 'Hidden events' });

  await setWindow({ width: 390, fontScale: 1.5 });
  await expect(page.getByText('Hide results')).toHaveCSS('font-size', '22.5px');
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
