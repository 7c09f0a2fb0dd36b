import Fastify from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { Server } from './build-server';
import type { StopFunction } from './server-module';

const DURATION_BUCKETS_SEC = [0.005, 0.025, 0.1, 0.5, 2, 10];

/** Serves Prometheus metrics on their own port, so that no proxy rule is needed to hide them. */
export async function startMetricsServer(
  server: Server,
  address: { host: string; port: number },
): Promise<StopFunction> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerHttpMetrics(server, [registry]);
  registerDatabaseMetrics(server, [registry]);

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await metricsApp.listen(address);
  return () => metricsApp.close();
}

function registerHttpMetrics({ app, cache }: Server, registers: Registry[]): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Requests that missed the response cache',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SEC,
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern, never the URL, which can contain a token.
    durations.observe(
      {
        method: request.method,
        route: request.routeOptions.url ?? 'unknown',
        status: reply.statusCode,
      },
      reply.elapsedTime / 1000,
    );
    done();
  });
  new Counter({
    name: 'response_cache_hits_total',
    help: 'Requests answered from the response cache',
    registers,
    collect() {
      this.reset();
      this.inc(cache.hitCount);
    },
  });
  new Gauge({
    name: 'live_connections',
    help: 'Open WebSocket connections',
    registers,
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}

function registerDatabaseMetrics(
  { context: { pool, database, changes } }: Server,
  registers: Registry[],
): void {
  new Gauge({
    name: 'database_up',
    help: '1 while the database answers',
    registers,
    collect() {
      this.set(Number(changes.isConnected));
    },
  });
  new Gauge({
    name: 'database_waiting_queries',
    help: 'Queries waiting for a pooled connection',
    registers,
    collect() {
      this.set(pool.waitingCount);
    },
  });
  new Gauge({
    name: 'jobs',
    help: 'Jobs that are due, or whose last attempt failed',
    labelNames: ['task', 'state'],
    registers,
    async collect() {
      this.reset();
      if (!changes.isConnected) return;
      const { rows } = await sql<{ task: string; state: string; jobCount: number }>`
        select task_identifier as task, case when last_error is null then 'due' else 'failed' end as state, count(*) as job_count
        from graphile_worker.jobs where run_at <= ${new Date()} or last_error is not null
        group by task, state
      `.execute(database);
      for (const { jobCount, ...labels } of rows) this.set(labels, jobCount);
    },
  });
}
