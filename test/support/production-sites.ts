import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { once } from 'es-toolkit';

import { buildSites } from '../../scripts/build-sites';

/**
 * Builds the production web app and console once per process, unless SITES_DIRECTORY names an
 * existing build. Pass the result as the `environment` of `startServerProcess`.
 */
export const getProductionSites = once(async (): Promise<{ SITES_DIRECTORY: string }> => {
  if (process.env.SITES_DIRECTORY)
    return { SITES_DIRECTORY: path.resolve(process.env.SITES_DIRECTORY) };
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'combat-sites-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  await buildSites(outputDirectory);
  return { SITES_DIRECTORY: outputDirectory };
});
