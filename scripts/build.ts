/** `npm run build`: builds the server, the web app and the console for production. */
import { rm } from 'node:fs/promises';

import { loadEnvironmentFile } from '@combat/server/process';

import { buildSites } from './build-sites';
import { bundleServer } from './bundlers';

/** Inside the server's workspace, so that the bundle resolves that workspace's packages. */
const SERVER_DIRECTORY = 'apps/server/dist';
const SITES_DIRECTORY = 'dist/sites';

loadEnvironmentFile();
for (const directory of [SERVER_DIRECTORY, SITES_DIRECTORY])
  await rm(directory, { recursive: true, force: true });
await Promise.all([bundleServer(SERVER_DIRECTORY), buildSites(SITES_DIRECTORY)]);
console.log(`Built ${SERVER_DIRECTORY} and ${SITES_DIRECTORY}. Start them with: npm start`);
