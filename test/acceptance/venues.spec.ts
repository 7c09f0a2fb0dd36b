import type { Page } from '@playwright/test';

import { expect, signInToConsole, test } from '../support/browser-fixtures';
import { formatCityLine, importFile } from '../support/factories/imports';

// A locale with metric distances.
test.use({ locale: 'en-IE' });

test.beforeEach(({ server }) =>
  importFile(server, 'locations', [
    formatCityLine(1, ['Lisbon', 'Lisboa'], {
      countryCode: 'PT',
      lat: 38.717,
      lng: -9.133,
      population: 500_000,
    }),
    formatCityLine(2, ['Lisbon'], { countryCode: 'US', region: 'CT', lat: 41.604, lng: -72.012 }),
    formatCityLine(3, ['Porto'], { countryCode: 'PT', lat: 41.15, lng: -8.611 }),
  ]),
);

function getVenueLinks(page: Page) {
  return page.getByRole('link', { name: /\d km/ });
}

async function submitLocation(page: Page, text: string) {
  const searchBox = page.getByRole('searchbox', { name: 'City or postcode' });
  await searchBox.fill(text);
  await searchBox.press('Enter');
}

test('acceptance check 10: with location denied, a city or postcode lists venues by distance', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/more');
  await page.getByRole('link', { name: 'Find venues' }).click();
  await expect(page.getByRole('heading', { name: 'Location is off' })).toBeVisible();

  await submitLocation(page, 'lisboa');
  await expect(getVenueLinks(page)).toContainText([
    /Tasca do Nocaute0\.6 km/,
    /The Corner Stool1\.0 km/,
    /O Octógono1\.5 km/,
  ]);
  await expect(getVenueLinks(page).filter({ hasText: 'Live now' }).first()).toBeVisible();

  await submitLocation(page, 'sw1a2bx');
  await expect(getVenueLinks(page).first()).toContainText('The Southpaw Arms');

  await submitLocation(page, 'Lisbon');
  await expect(page.getByRole('button', { name: 'Lisbon Portugal' })).toBeVisible();
  await page.getByRole('button', { name: 'Lisbon CT, United States' }).click();
  for (const radius of ['50 km', '150 km']) {
    await expect(page.getByRole('heading', { name: `No venues within ${radius}` })).toBeVisible();
    await page.getByRole('button', { name: 'Widen search' }).click();
  }
  await expect(getVenueLinks(page).first()).toContainText('Ten Count');
});

test('a venue that staff add appears near the fan, with its event and directions', async ({
  page,
  context,
  server,
}) => {
  await signInToConsole(page, server, 'editor');
  await page.goto('/admin/#/venues/create');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bar da Ribeira');
  await page.getByRole('textbox', { name: 'Address' }).fill('Cais da Ribeira 3');
  await page.getByRole('textbox', { name: 'City' }).fill('Porto');
  await page.getByRole('combobox', { name: 'Events shown' }).fill('Fight Night 301');
  await page.getByRole('option', { name: 'Fight Night 301' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('cell', { name: 'Bar da Ribeira' })).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.16, longitude: -8.611 });
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: '' }));
  await page.goto('/venues');
  await page.getByRole('link', { name: 'Bar da Ribeira 1.1 km' }).click();
  await expect(page.getByRole('region', { name: 'Showing' })).toContainText('Fight Night 301');

  const mapRequest = context.waitForEvent('request', (request) =>
    request.url().includes('/maps/dir/'),
  );
  await page.getByRole('button', { name: 'Directions' }).click();
  expect(new URL((await mapRequest).url()).searchParams.get('destination')).toBe(
    'Cais da Ribeira 3, Porto',
  );
});
