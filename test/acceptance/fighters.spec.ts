import { getFavourites, listFighters, listRankings } from '@combat/contract';
import type { Page } from '@playwright/test';

import { expect, signInToApp, signInToConsole, test } from '../support/browser-fixtures';
import { createNumberedFighters } from '../support/factories/content';
import { createFighter } from '../support/factories/events';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

/** Every link to a fighter shows a record. */
function getFighterLinks(page: Page) {
  return page.getByRole('link', { name: /\d+-\d+-\d+|No MMA bouts/ });
}

test('acceptance check 7: a weight class and part of a name list only the matching fighters', async ({
  page,
  context,
  server,
}) => {
  const searchBox = page.getByRole('searchbox', { name: 'Search fighters' });
  const fighterLinks = getFighterLinks(page);
  await page.goto('/fighters');
  await expect(fighterLinks.first()).toContainText('Abena Owusu');
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Lightweight' }).click();
  await searchBox.fill('volkova');
  await expect(page.getByText('No fighters found')).toBeVisible();
  await searchBox.fill('KA');
  await expect(fighterLinks).toHaveText([
    /Emeka Okafor/,
    /Idris Belkacem/,
    /Luka Horvat/,
    /Ren Tanaka/,
    /Yusuf Karataş/,
  ]);

  await test.step('offline, the saved roster is searched and opens a profile', async () => {
    await context.setOffline(true);
    await searchBox.fill('long road');
    await expect(fighterLinks).toHaveText([/Emeka Okafor/]);
    await fighterLinks.click();
    await expect(page.getByText('#1 Lightweight')).toBeVisible();
    await expect(page.getByRole('listitem', { name: /^Height: \d' \d+"$/ })).toBeVisible();
    await context.setOffline(false);
  });

  await test.step('bouts lead to their event and video', async () => {
    const recentBouts = page.getByRole('region', { name: 'Recent bouts' });
    await expect(recentBouts.getByRole('link').first()).toHaveAttribute('href', /^\/events\//);
    await recentBouts
      .getByRole('button', { name: /^Watch the fight/ })
      .first()
      .click();
    await expect(page).toHaveURL(/\/paywall\?.*videoId=/);
    await page.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('a guest’s favourite survives a restart and moves into the account', async () => {
    await page.getByRole('button', { name: 'Add to favourites' }).click();
    const profileUrl = page.url();
    const fan = await signInToApp(page, server);
    await expect
      .poll(() => fan.call(getFavourites))
      .toEqual({ fighterIds: [profileUrl.split('/').at(-1)] });

    await page.getByRole('tab', { name: 'Fighters' }).click();
    await page.getByRole('radio', { name: 'Favourites' }).click();
    await expect(fighterLinks).toHaveText([/Emeka Okafor/]);
    await fighterLinks.click();
    await page.getByRole('button', { name: 'Remove from favourites' }).click();
    await expect.poll(() => fan.call(getFavourites)).toEqual({ fighterIds: [] });
  });
});

test.describe('in a metric region', () => {
  test.use({ locale: 'pl-PL' });

  test('rankings show champions, movement, ties, and interim and vacant titles', async ({
    page,
  }) => {
    const fighterLinks = getFighterLinks(page);
    const selectDivision = (name: string) => page.getByRole('radio', { name, exact: true }).click();
    await page.goto('/fighters?tab=rankings&division=Lightweight');
    await expect(fighterLinks).toHaveCount(16);
    await expect(fighterLinks.first()).toHaveAccessibleName(/^Champion Rui Moreira/);
    await expect(fighterLinks.nth(5)).toHaveAccessibleName(/^5 Ren Tanaka .* Up 3$/);
    await expect(fighterLinks.last()).toHaveAccessibleName(/^15 Darius Whitlock .* New$/);

    await selectDivision('Welterweight');
    await expect(page.getByRole('link', { name: /^7 .* Tied/ })).toHaveCount(2);
    await selectDivision('Middleweight');
    await expect(page.getByText('Title vacant')).toBeVisible();
    await selectDivision('Pound-for-Pound');
    await expect(fighterLinks.first()).toHaveAccessibleName(/^1 Rui Moreira/);
    await expect(page.getByText('Title vacant')).toBeHidden();

    await selectDivision('Heavyweight');
    await page.getByRole('link', { name: /^Interim champion Moussa Diallo/ }).click();
    await expect(page.getByRole('listitem', { name: /^Height: \d+ cm$/ })).toBeVisible();
  });
});

test.describe('from an empty database', () => {
  test.use({ hasDemoData: false });

  test('scrolling 4,630 fighters keeps the mounted rows and the saved cache bounded', async ({
    page,
    server,
  }) => {
    test.slow();
    await page.goto('/fighters?tab=rankings');
    await expect(page.getByText('No rankings yet')).toBeVisible();
    await page
      .getByRole('tablist', { name: 'Fighters or rankings' })
      .getByRole('tab', { name: 'Fighters' })
      .click();
    await expect(page.getByText('No fighters yet')).toBeVisible();
    await createNumberedFighters(server, 4630);

    const maxRowCount = await page
      .getByRole('link', { name: /Fighter 00001/ })
      .evaluate(async (firstRow) => {
        let list: Element = firstRow;
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
        let rowCount = 0;
        while (!list.textContent.includes('Fighter 04630')) {
          list.scrollTop = list.scrollHeight;
          await new Promise(requestAnimationFrame);
          rowCount = Math.max(rowCount, list.querySelectorAll('a').length);
        }
        return rowCount;
      });
    expect(maxRowCount).toBeLessThan(50);

    const readCache = () => page.evaluate(() => localStorage.getItem('query-cache') ?? '');
    await expect.poll(readCache).toContain('Fighter 00400');
    expect(await readCache()).not.toContain('Fighter 00401');
    expect(Buffer.byteLength(await readCache())).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });

  test('an editor creates a fighter, merges a duplicate and publishes rankings', async ({
    page,
    server,
  }) => {
    await createFighter(server, { name: 'Vit Prochaska', reachCm: 203 });
    await signInToConsole(page, server, 'editor');
    await page.goto('/admin/#/fighters/create');
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Vít Procházka');
    await page.getByRole('combobox', { name: 'Weight class' }).click();
    await page.getByRole('option', { name: 'Light Heavyweight' }).click();
    await page.getByRole('spinbutton', { name: 'Wins' }).fill('12');
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('cell', { name: 'Vít Procházka' }).click();
    await page.getByRole('combobox', { name: 'Duplicate' }).click();
    await page.getByRole('option', { name: 'Vit Prochaska' }).click();
    await page.getByRole('button', { name: 'Merge fighters' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Merge fighters' }).click();
    await expect(page.getByRole('spinbutton', { name: 'Reach (cm)' })).toHaveValue('203');
    expect(await server.guest.call(listFighters, { query: { query: 'prochaska' } })).toMatchObject({
      items: [{ name: 'Vít Procházka', wins: 12 }],
    });

    await page.goto('/admin/#/ranking-lists/create');
    await page.getByRole('combobox', { name: 'Division' }).click();
    await page.getByRole('option', { name: 'Light Heavyweight' }).click();
    await page.getByRole('textbox', { name: 'Date' }).fill('2024-03-01');
    await page.getByRole('button', { name: 'Add' }).click();
    await page.getByRole('combobox', { name: 'Rank' }).click();
    await page.getByRole('option', { name: '4', exact: true }).click();
    await page.getByRole('combobox', { name: 'Fighter' }).click();
    await page.getByRole('option', { name: 'Vít Procházka' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('cell', { name: 'In the app' }).click();
    await page.getByRole('link', { name: 'Start the next list from this one' }).click();
    await expect(page).toHaveURL(/\/create/);
    await expect(page.getByRole('textbox', { name: 'Date' })).not.toHaveValue('2024-03-01');
    await expect(page.getByRole('combobox', { name: 'Fighter' })).toHaveValue('Vít Procházka');
    await page.getByRole('button', { name: 'Number the contenders in this order' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('cell', { name: 'Earlier list' })).toBeVisible();
    expect(await server.guest.call(listRankings, { query: {} })).toMatchObject({
      items: [{ weightClass: 'Light Heavyweight', entries: [{ rank: 1, movement: 3 }] }],
    });
  });
});
