import { randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { once } from 'es-toolkit';
import { execaNode } from 'execa';

import { bundleServer } from '../../scripts/bundlers';
import { getFreePort } from './ports';

const SECRET_KEY = randomBytes(32).toString('hex');

/** Inside the server's workspace, so that the bundle resolves that workspace's packages. */
const RUN_DIRECTORY = path.resolve('apps/server/.data', String(process.pid));

export interface ServerProcess {
  url: string;
  pid: number;
  /** What the process has written to stdout and stderr. */
  getOutput(): string;
  /** Resolves to the exit code once the process has ended. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | undefined>;
}

export interface ServerProcessOptions {
  databaseUrl: string;
  /** The default runs both. */
  role?: 'api' | 'worker';
  environment?: Record<string, string>;
  /** Holds the output of `npm run build`. The default is a new bundle inside the checkout. */
  installDirectory?: string;
}

const buildServerBundle = once(async () => {
  process.once('exit', () => rmSync(RUN_DIRECTORY, { recursive: true, force: true }));
  const bundleDirectory = path.join(RUN_DIRECTORY, 'server');
  await bundleServer(bundleDirectory);
  return bundleDirectory;
});

export async function getCliPath(): Promise<string> {
  return path.join(await buildServerBundle(), 'cli.js');
}

/** Starts the production server's bundle. Processes of one run share SECRET_KEY and media files. */
export async function startServerProcess({
  databaseUrl,
  role,
  environment,
  installDirectory,
}: ServerProcessOptions): Promise<ServerProcess> {
  const bundleDirectory = installDirectory
    ? path.join(installDirectory, 'apps/server/dist')
    : await buildServerBundle();
  const port = environment?.PORT ?? String(await getFreePort());
  const closedPort = await getFreePort();
  const url = `http://127.0.0.1:${port}`;
  const roleArguments = { api: ['--no-worker'], worker: ['--no-api'], both: [] }[role ?? 'both'];
  const child = execaNode(path.join(bundleDirectory, 'main.js'), roleArguments, {
    cwd: installDirectory ?? RUN_DIRECTORY,
    nodeOptions: process.env.SERVER_NODE_ARGUMENTS?.split(' ') ?? [],
    ipc: false,
    buffer: { stdout: false },
    reject: false,
    forceKillAfterDelay: 30_000,
    // A developer's own provider keys must not reach a test.
    extendEnv: false,
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '12',
      PORT: port,
      PUBLIC_URL: url,
      SECRET_KEY,
      SMTP_URL: `smtp://127.0.0.1:${closedPort}`,
      EXPO_BASE_URL: `http://127.0.0.1:${closedPort}`,
      EMAIL_FROM: 'no-reply@example.com',
      MEDIA_DIRECTORY: path.join(RUN_DIRECTORY, 'media'),
      ...environment,
    },
  });
  const outputLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => outputLines.push(line));
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      outputLines.push(line);
      if (line.includes('"Server started"')) resolve();
      if (process.env.PRINT_SERVER_LOGS) console.log(line);
    });
    void child.then(({ stderr }) =>
      reject(new Error(`The server exited during start-up: ${stderr}`)),
    );
  });
  return {
    url,
    pid: Number(child.pid),
    getOutput: () => outputLines.join('\n'),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await child).exitCode;
    },
  };
}
