import path from 'node:path';

import { addCompileHint } from './add-compile-hint';
import { buildConsole, exportApp } from './bundlers';
import { compressFiles } from './compress-files';
import { generateServiceWorker } from './generate-service-worker';

/** Writes the production web app and console, with the compressed copies that the server sends. */
export async function buildSites(outputDirectory: string): Promise<void> {
  const webDirectory = path.join(outputDirectory, 'web');
  await Promise.all([
    exportApp('apps/mobile', ['web'], webDirectory),
    buildConsole(path.join(outputDirectory, 'console')),
  ]);
  await addCompileHint(webDirectory);
  await generateServiceWorker(webDirectory);
  await compressFiles(outputDirectory);
}
