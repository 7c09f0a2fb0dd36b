import type { FastifyInstance } from 'fastify';

import { ChangeListener } from './database/change-listener';
import { createDatabase } from './database/connection';
import { createGuardedPool } from './database/outage-guard';
import { createPreparedDatabase } from './database/prepared-query';
import { createHttpApp } from './http/http-app';
import { ResponseCache } from './http/response-cache';
import { createRouter, type Router } from './http/router';
import { runDueJobs, startWorker } from './jobs/worker';
import { createSessionReader } from './modules/accounts';
import type { ServerContext, ServerDependencies } from './server-context';
import type { StopFunction } from './server-module';
import { SERVER_MODULES } from './server-modules';

export interface Server {
  app: FastifyInstance;
  router: Router;
  cache: ResponseCache;
  context: ServerContext;
  startWorker(): Promise<void>;
  /** Runs the jobs that are due, and those that they enqueue, without starting a worker. */
  runDueJobs(): Promise<void>;
  /** Finishes running requests and jobs. The caller still owns the pool. */
  close(): Promise<void>;
}

/** Assembles the server on a migrated database. The caller starts listening, the worker or both. */
export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const changes = new ChangeListener(dependencies.config.DATABASE_URL, dependencies.logger);
  const guardedPool = createGuardedPool(dependencies.pool, changes);
  const context: ServerContext = {
    ...dependencies,
    database: createDatabase(guardedPool),
    preparedDatabase: createPreparedDatabase(guardedPool),
    changes,
  };

  const cache = new ResponseCache((error) =>
    context.logger.warn({ err: error }, 'Serving an expired response after a failed reload'),
  );
  changes.on('change', ({ tags, userId }) => {
    if (userId === undefined) cache.evictTags(tags);
  });
  changes.on('reset', () => cache.clear());

  const app = await createHttpApp(context, cache);
  const router = createRouter(app, context, cache, createSessionReader(context.preparedDatabase));
  for (const serverModule of SERVER_MODULES) await serverModule.registerRoutes?.(router, context);
  await changes.start();

  let workerStart: Promise<StopFunction> | undefined;
  return {
    app,
    router,
    cache,
    context,
    async startWorker() {
      workerStart = startWorker(context, SERVER_MODULES);
      await workerStart;
    },
    runDueJobs: () => runDueJobs(context, SERVER_MODULES),
    async close() {
      await Promise.all([app.close(), workerStart?.then((stopWorker) => stopWorker())]);
      await changes.stop();
    },
  };
}
