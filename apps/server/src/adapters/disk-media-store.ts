import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaStore } from '../interfaces/media-store';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const rootPrefix = path.resolve(rootDirectory) + path.sep;

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootPrefix))
      throw new Error(`Media key "${key}" is outside the store`);
    return filePath;
  }

  return {
    async putObject(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, filePath);
    },
    async getObject(key) {
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    async deleteDirectory(directory) {
      await rm(resolveKey(directory), { recursive: true, force: true });
    },
  };
}
