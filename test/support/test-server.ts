import { createApiClient } from '@combat/contract';

import {
  createDevServer,
  type DevServer,
  type DevServerOptions,
} from '../../dev/server/dev-server';
import { createTemporaryDatabase } from '../../dev/temporary-database';
import { advanceClock, resetClock } from './clock';
import { createSignedInUser, type UserValues } from './factories/sessions';
import { getFreePort } from './ports';

export interface TestServerOptions extends Partial<DevServerOptions> {
  /** The database to copy. The default is the one that the global set-up prepared. */
  templateName?: string;
  beforeListen?: (server: DevServer) => Promise<void>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
/** What a factory needs that writes rows and files without calling the API. */
export interface TestStorage {
  database: TestServer['database'];
  context: Pick<TestServer['context'], 'database' | 'mediaStore' | 'changes'>;
}
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Starts the dev server on its own database and port. Jobs run only through `runDueJobs`. */
export async function startTestServer(options: TestServerOptions & { mediaDirectory: string }) {
  const temporaryDatabase = await createTemporaryDatabase(
    options.templateName ?? process.env.TEST_TEMPLATE_DATABASE,
  );
  const port = await getFreePort();
  const server = await createDevServer({
    ...options,
    environment: {
      DATABASE_URL: temporaryDatabase.url,
      DATABASE_POOL_SIZE: '8',
      WORKER_CONCURRENCY: '3',
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      LOG_LEVEL: 'silent',
      ...options.environment,
    },
  });
  await options.beforeListen?.(server);
  const url = await server.listen();
  const { database, changes } = server.context;

  function createClient(token?: string) {
    return createApiClient({ baseUrl: url, getToken: () => token });
  }

  async function runDueJobs() {
    await server.runDueJobs();
    await changes.flush();
  }

  return {
    ...server,
    url,
    database,
    runDueJobs,
    createClient,
    guest: createClient(),

    /** Creates a signed-in account. `call` calls a contract endpoint as that account. */
    async createUser(values?: UserValues) {
      const user = await createSignedInUser(database, values);
      return { ...user, ...createClient(user.token) };
    },

    /** For requests that the typed client cannot make. `json` is sent as the body. */
    fetch(
      path: string,
      { token, json, ...init }: RequestInit & { token?: string; json?: unknown } = {},
    ) {
      return fetch(new URL(path, url), {
        ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
        ...init,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json !== undefined && { 'content-type': 'application/json' }),
          ...(init.headers as Record<string, string>),
        },
      });
    },

    async advanceTime(durationMs: number) {
      advanceClock(durationMs);
      await runDueJobs();
    },

    async close() {
      await server.close();
      await temporaryDatabase.drop();
      resetClock();
    },
  };
}
