import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildServer } from './build-server';
import { migrateDatabase } from './database/migrate';
import { claimProductionDatabase } from './database/production-marker';
import { createDirectorySite, registerSites } from './modules/sites';
import { exitWithError, loadEnvironmentFile, stopOnSignal } from './process';
import { createProductionDependencies } from './production-dependencies';

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      api: { type: 'boolean', default: true },
      worker: { type: 'boolean', default: true },
    },
    allowNegative: true,
  });
  loadEnvironmentFile();
  const dependencies = await createProductionDependencies(process.env);
  const { config, pool, logger } = dependencies;
  await migrateDatabase(pool);
  await claimProductionDatabase(pool);

  const server = await buildServer(dependencies);
  await registerSites(server.app, server.context, {
    webApp: createDirectorySite(path.join(config.SITES_DIRECTORY, 'web')),
    console: createDirectorySite(path.join(config.SITES_DIRECTORY, 'console')),
  });
  stopOnSignal(async () => {
    await server.close();
    await pool.end();
  });
  if (options.worker) await server.startWorker();
  if (options.api) await server.app.listen({ host: config.HOST, port: config.PORT, backlog: 4096 });
  logger.info(options, 'Server started');
}

await main().catch(exitWithError);
