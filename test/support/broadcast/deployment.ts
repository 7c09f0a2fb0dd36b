import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApiClient } from '@combat/contract';
import { addMs, DAY_MS, type StaffRole } from '@combat/domain';
import { createDatabase, createPool } from '@combat/server/database/connection';
import { Agent, fetch, type RequestInit } from 'undici';

import { startMediaMtx } from '../../../dev/server/mediamtx';
import { createMigratedDatabase } from '../../../dev/temporary-database';
import { createSignedInUser } from '../factories/sessions';
import { getFreePort } from '../ports';
import { getProductionSites } from '../production-sites';
import { startServerProcess } from '../server-process';
import { startNginx } from './nginx';

type Cleanup = () => Promise<unknown>;

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
export type DeploymentUser = Awaited<ReturnType<Deployment['createSubscriber']>>;

/** Starts the topology of deploy/ on loopback: nginx, two API processes, a worker and MediaMTX. */
export async function startDeployment(variables: Record<string, string> = {}) {
  const cleanups: Cleanup[] = [];
  async function stopServices() {
    for (const cleanUp of cleanups.toReversed()) await cleanUp();
  }
  try {
    return { ...(await startServices(variables, cleanups)), stop: stopServices };
  } catch (error) {
    await stopServices();
    throw error;
  }
}

async function startServices(variables: Record<string, string>, cleanups: Cleanup[]) {
  const sites = await getProductionSites();
  const directory = await mkdtemp(path.join(tmpdir(), 'combat-deployment-'));
  const temporaryDatabase = await createMigratedDatabase();
  const database = createDatabase(createPool(temporaryDatabase.url, 3, () => undefined));
  cleanups.push(
    () => rm(directory, { recursive: true }),
    temporaryDatabase.drop,
    () => database.destroy(),
  );
  const port = await getFreePort();
  const apiPorts = [await getFreePort(), await getFreePort()] as const;

  const mediaMtxLog: string[] = [];
  const mediaMtx = await startMediaMtx({
    serverPort: apiPorts[0],
    controlPort: await getFreePort(),
    ingestPort: await getFreePort(),
    onLog: (line) => mediaMtxLog.push(line),
  });
  cleanups.push(mediaMtx.stop);
  const environment = {
    ...sites,
    ...mediaMtx.environment,
    DATABASE_URL: temporaryDatabase.url,
    DATABASE_POOL_SIZE: '6',
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    TRUSTED_PROXIES: '127.0.0.1',
    MEDIA_DIRECTORY: path.join(directory, 'media-store'),
    UPLOAD_DIRECTORY: path.join(directory, 'uploads'),
    TMPDIR: path.join(directory, 'tmp'),
    ...variables,
  };
  await Promise.all([mkdir(environment.MEDIA_DIRECTORY), mkdir(environment.TMPDIR)]);

  async function startProcess(role: 'api' | 'worker', processPort = 0) {
    const serverProcess = await startServerProcess({
      databaseUrl: temporaryDatabase.url,
      role,
      environment: { ...environment, PORT: String(processPort) },
    });
    cleanups.push(serverProcess.stop);
    return serverProcess;
  }
  const [worker] = await Promise.all([
    startProcess('worker'),
    ...apiPorts.map((apiPort) => startProcess('api', apiPort)),
  ]);
  const nginx = await startNginx({ directory, port, apiPorts: [...apiPorts] });
  const dispatcher = new Agent({ connect: { ca: nginx.certificate } });
  cleanups.push(nginx.stop, () => dispatcher.destroy());

  /** `call` reaches an API process directly, since Node's own fetch refuses the certificate. */
  async function createUser(staffRole?: StaffRole) {
    const { id, token } = await createSignedInUser(database, { staffRole });
    const baseUrl = `http://127.0.0.1:${apiPorts[0]}`;
    return { id, token, ...createApiClient({ baseUrl, getToken: () => token }) };
  }

  return {
    url: environment.PUBLIC_URL,
    environment,
    database,
    nginx,
    mediaMtxLog,
    worker,
    admin: await createUser('admin'),
    startWorker: () => startProcess('worker'),

    async createSubscriber() {
      const user = await createUser();
      await database
        .insertInto('storeTransactions')
        .values({
          id: randomUUID(),
          userId: user.id,
          productId: 'monthly',
          store: 'app_store',
          purchasedAt: new Date(),
          expiresAt: addMs(Date.now(), DAY_MS),
        })
        .execute();
      return user;
    },

    /** Sends a request through nginx. */
    fetch: (url: string | URL, init?: RequestInit) =>
      fetch(new URL(url, environment.PUBLIC_URL), { ...init, dispatcher }),
  };
}
