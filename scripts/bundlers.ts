import path from 'node:path';

import { build } from 'esbuild';
import { execa } from 'execa';

import serverPackage from '../apps/server/package.json' with { type: 'json' };

export type AppPlatform = 'ios' | 'android' | 'web';

/** Bundles the workspace packages, which are TypeScript source, and leaves npm packages external. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['apps/server/src/main.ts', 'apps/server/src/cli.ts'],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(serverPackage.dependencies).filter(
      (name) => !name.startsWith('@combat/'),
    ),
  });
}

export async function exportApp(
  projectDirectory: string,
  platforms: AppPlatform[],
  outputDirectory: string,
  extraArguments: string[] = [],
): Promise<void> {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await execa(
    'expo',
    [
      'export',
      ...platformArguments,
      '--output-dir',
      path.resolve(outputDirectory),
      ...extraArguments,
    ],
    {
      cwd: projectDirectory,
      preferLocal: true,
      env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

export async function buildConsole(
  outputDirectory: string,
  extraArguments: string[] = [],
): Promise<void> {
  await execa(
    'vite',
    [
      'build',
      'apps/admin',
      '--outDir',
      path.resolve(outputDirectory),
      '--emptyOutDir',
      ...extraArguments,
    ],
    {
      preferLocal: true,
      env: { NODE_ENV: 'production' },
    },
  );
}
