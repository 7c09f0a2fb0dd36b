import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createPool } from '@combat/server/database/connection';
import { exitWithError, loadEnvironmentFile, stopOnSignal } from '@combat/server/process';
import { enqueueBundledCities, loadLargeCities } from '@combat/server/use-cases/import-rows';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  getDevDatabaseUrl,
} from '../database-server';
import { seedDemoData } from './demo';
import { startDemoLiveSource } from './demo/live-source';
import { assertNotProductionDatabase } from './dev-schema';
import { createDevServer } from './dev-server';
import { startDevMediaMtx } from './mediamtx';
import { registerBundlerSites } from './proxy-sites';

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      reset: { type: 'boolean' },
      'metro-url': { type: 'string' },
      'vite-url': { type: 'string' },
    },
  });
  loadEnvironmentFile();
  const databaseUrl = getDevDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const defaultMediaDirectory = path.join('.data', 'media', databaseName);

  await createDatabaseIfAbsent(databaseName);
  if (options.reset) {
    const pool = createPool(databaseUrl, 1, () => undefined);
    await assertNotProductionDatabase(pool).finally(() => pool.end());
    await dropDatabase(databaseName);
    await createDatabaseIfAbsent(databaseName);
    await rm(defaultMediaDirectory, { recursive: true, force: true });
  }

  const port = process.env.PORT || '4000';
  const mediaMtx = await startDevMediaMtx(Number(port));
  const server = await createDevServer({
    environment: {
      ...process.env,
      ...mediaMtx?.environment,
      PORT: port,
      DATABASE_URL: databaseUrl,
    },
    mediaDirectory: process.env.MEDIA_DIRECTORY || defaultMediaDirectory,
    onEmail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
  });
  const { 'metro-url': metroUrl, 'vite-url': viteUrl } = options;
  if (metroUrl && viteUrl) await registerBundlerSites(server, metroUrl, viteUrl);
  await seedDemoData(server.context);
  await loadLargeCities(server.context.database);
  await enqueueBundledCities(server.context.database);
  const stopLiveSource = await startDemoLiveSource(server.context);
  stopOnSignal(async () => {
    await stopLiveSource();
    await server.close();
    await mediaMtx?.stop();
  });
  await server.listen();
  await server.startWorker();
  console.log(`The API is ready at ${server.context.config.PUBLIC_URL}`);
}

await main().catch(exitWithError);
