import path from 'node:path';

import { execaNode } from 'execa';

import type { TestServer } from './test-server';

/** Starts another API process on `server`'s database, which the production server would refuse. */
export async function startSecondApi(server: TestServer) {
  const child = execaNode(path.join(import.meta.dirname, 'second-api-main.ts'), {
    nodeOptions: ['--import', 'tsx'],
    env: { DATABASE_URL: server.context.config.DATABASE_URL },
    stderr: 'inherit',
    reject: false,
  });
  return {
    url: (await child.getOneMessage()) as string,
    async stop() {
      child.kill();
      await child;
    },
  };
}
