import { createApiClient, listLocations } from '@combat/contract';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../dev/temporary-database';
import { type ServerProcess, startServerProcess } from '../support/server-process';

const LOAD_POLLING = { timeout: 200_000, interval: 500 };

async function findLocation(server: ServerProcess, query: string) {
  const client = createApiClient({ baseUrl: server.url, getToken: () => undefined });
  return (await client.call(listLocations, { query: { query } })).items.at(0);
}

test('a production server loads the cities by itself, and continues after a restart', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  let server = await startServerProcess({ databaseUrl: database.url });
  onTestFinished(async () => void (await server.stop()));

  await expect
    .poll(() => findLocation(server, 'Lisboa'), LOAD_POLLING)
    .toMatchObject({ name: 'Lisbon', countryCode: 'PT' });
  expect(await server.stop()).toBe(0);
  server = await startServerProcess({ databaseUrl: database.url });

  // A small town near the end of the file.
  await expect
    .poll(() => findLocation(server, 'Chimanimani'), LOAD_POLLING)
    .toMatchObject({ countryCode: 'ZW' });
});
