import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildConsole, exportApp } from '../../scripts/bundlers';
import { createDemoDatabase } from './demo-database';

/** Builds the dev app and the console once, and seeds the database that each test copies. */
export default async function setUpAcceptanceTests() {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'combat-acceptance-'));
  const template = await createDemoDatabase(path.join(runDirectory, 'media'));
  process.env.TEST_RUN_DIRECTORY = runDirectory;
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  if (!process.env.METRO_URL) {
    await Promise.all([
      exportApp('dev/app', ['web'], path.join(runDirectory, 'web')),
      buildConsole(path.join(runDirectory, 'console')),
    ]);
  }
  return async () => {
    await template.drop();
    await rm(runDirectory, { recursive: true, force: true });
  };
}
