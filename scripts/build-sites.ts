import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { buildConsole, exportApp } from './bundlers';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|ttf)$/;
const COMPRESSORS = { gz: promisify(gzip), br: promisify(brotliCompress) };

/** Writes the production web app and console, with the compressed copies that the server sends. */
export async function buildSites(outputDirectory: string): Promise<void> {
  await Promise.all([
    exportApp('apps/mobile', ['web'], path.join(outputDirectory, 'web')),
    buildConsole(path.join(outputDirectory, 'console')),
  ]);
  const fileNames = await readdir(outputDirectory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))
      .map((name) => compressFile(path.join(outputDirectory, name))),
  );
}

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}
