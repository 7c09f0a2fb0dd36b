import { listLocations } from '@combat/contract';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { hasBundledCities } from '../../modules/locations';
import { loadLargeCities } from './bundled-cities';

const server = await setUpTestServer({ templateName: 'template0' });

test('large cities are found without a worker, and the others are left to the job', async () => {
  await loadLargeCities(server.database);

  const { items } = await server.guest.call(listLocations, { query: { query: 'Lisboa' } });
  expect(items[0]).toMatchObject({ name: 'Lisbon', countryCode: 'PT' });
  expect(await hasBundledCities(server.database)).toBe(false);
});
