/** The entry point of the process that `startSecondApi` starts. */
import { tmpdir } from 'node:os';

import { sendMessage } from 'execa';

import { createDevServer } from '../../dev/server/dev-server';

const server = await createDevServer({
  environment: { DATABASE_URL: process.env.DATABASE_URL, DATABASE_POOL_SIZE: '4', PORT: '0' },
  mediaDirectory: tmpdir(),
});
await sendMessage(await server.listen());
