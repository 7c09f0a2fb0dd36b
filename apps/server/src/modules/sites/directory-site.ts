import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { once } from 'es-toolkit';

import type { Site } from './routes';

/** Expo and Vite put a content hash in the name of each file under these directories. */
const HASHED_FILE_PATTERN = /^(assets|_expo\/static)\//;

/** Serves the output of `expo export` or `vite build`. */
export function createDirectorySite(directory: string): Site {
  const rootDirectory = path.resolve(directory);
  return {
    loadIndexHtml: once(() => readFile(path.join(rootDirectory, 'index.html'), 'utf8')),
    sendFile: (reply, filePath) =>
      reply.sendFile(
        filePath,
        rootDirectory,
        HASHED_FILE_PATTERN.test(filePath) ? { maxAge: '1y', immutable: true } : { maxAge: 0 },
      ),
  };
}
