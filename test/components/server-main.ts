/** The API for the component tests, in its own process, because Jest's loader cannot run it. */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadEnvironmentFile } from '@combat/server/process';

import { seedDemoData } from '../../dev/server/demo';
import { createScreenCatalog, listAppRoutes } from '../support/screen-catalog';
import { startTestServer } from '../support/test-server';

loadEnvironmentFile();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'combat-media-'));
const server = await startTestServer({ mediaDirectory });
try {
  await seedDemoData(server.context);
  const fan = await server.createUser();
  const screens = await createScreenCatalog(server, fan);
  process.send({
    apiUrl: server.url,
    session: { token: fan.token, userId: fan.id },
    routes: listAppRoutes(),
    screens,
  });
  await once(process, 'disconnect');
} finally {
  await server.close();
  await rm(mediaDirectory, { recursive: true });
}
