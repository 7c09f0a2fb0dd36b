/** Builds every production bundle with source maps, and fails on a source from dev/ or test/. */
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithError } from '@combat/server/process';

import { findDevelopmentSources, listRepositorySources } from './bundle-sources';
import { buildConsole, bundleServer, exportApp } from './bundlers';

/** Each bundle's directory, with a source that proves that its maps were read correctly. */
const EXPECTED_SOURCES = {
  'app/_expo/static/js/ios': 'apps/mobile/index.ts',
  'app/_expo/static/js/android': 'apps/mobile/index.ts',
  'app/_expo/static/js/web': 'apps/mobile/index.ts',
  'console/assets': 'apps/admin/src/main.tsx',
  server: 'apps/server/src/main.ts',
};

async function checkBundle(directory: string, expectedSource: string): Promise<number> {
  const sources: string[] = [];
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.map'))) {
    const sourceMap = JSON.parse(await readFile(path.join(directory, fileName), 'utf8')) as {
      sources: string[];
    };
    sources.push(...listRepositorySources(sourceMap.sources, directory));
  }
  if (!sources.includes(expectedSource))
    throw new Error(`${directory}: no source map lists ${expectedSource}`);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0)
    throw new Error(`${directory} contains ${developmentSources.join(', ')}`);
  return sources.length;
}

async function main(outputDirectory: string): Promise<void> {
  await bundleServer(path.join(outputDirectory, 'server'));
  await buildConsole(path.join(outputDirectory, 'console'), ['--sourcemap']);
  // Hermes's compiler has no build for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await exportApp('apps/mobile', ['ios', 'android', 'web'], path.join(outputDirectory, 'app'), [
    '--source-maps',
    ...bytecodeArguments,
  ]);
  for (const [directory, expectedSource] of Object.entries(EXPECTED_SOURCES)) {
    const sourceCount = await checkBundle(path.join(outputDirectory, directory), expectedSource);
    console.log(`${directory}: ${sourceCount} sources, none from dev/ or test/`);
  }
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'combat-bundles-'));
await main(temporaryDirectory)
  .finally(() => rm(temporaryDirectory, { recursive: true }))
  .catch(exitWithError);
