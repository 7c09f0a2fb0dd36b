import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { uniq } from 'es-toolkit';
import { generateSW } from 'workbox-build';

const ROUTE_DIRECTORIES = ['apps/mobile/src/app', 'apps/mobile/src/app/(tabs)'];

/** Larger lazy chunks are libraries that need a network: billing, video, photos and error reports. */
const MAX_LAZY_FILE_BYTES = 400_000;

/** Writes service-worker.js, which opens the exported web app of `webDirectory` offline. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const indexHtml = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
  await generateSW({
    swDest: path.join(webDirectory, 'service-worker.js'),
    mode: 'production',
    sourcemap: false,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    globDirectory: webDirectory,
    globPatterns: ['**/*.{html,js,ttf,ico}'],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.filter(
          ({ url, size }) => size <= MAX_LAZY_FILE_BYTES || indexHtml.includes(url),
        ),
      }),
    ],
    // A page comes from the network whenever there is one, so the next load gets a new deployment.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: await createScreenUrlPattern(),
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
    ],
  });
}

/**
 * Matches the URLs of the app's screens, and none of the server's. Workbox applies a pattern that
 * skips the URL's scheme to its own origin only.
 */
async function createScreenUrlPattern(): Promise<RegExp> {
  const fileNames = await Promise.all(ROUTE_DIRECTORIES.map((directory) => readdir(directory)));
  const firstSegments = fileNames.flat().flatMap((name) => /^[a-z-]+/.exec(name) ?? []);
  return new RegExp(`://[^/]+/(${uniq(firstSegments).join('|')})?([/?#]|$)`);
}
