import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll } from 'vitest';

import { startTestServer, type TestServerOptions } from './test-server';

/** Starts one server on an empty database for a Vitest file. Await it at the top level. */
export async function setUpTestServer(options: TestServerOptions = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'combat-media-'));
  const server = await startTestServer({ mediaDirectory, ...options });
  afterAll(async () => {
    await server.close();
    await rm(mediaDirectory, { recursive: true, force: true });
  });
  return { ...server, mediaDirectory };
}
