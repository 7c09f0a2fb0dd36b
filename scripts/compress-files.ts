import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|ttf)$/;
const COMPRESSORS = { gz: promisify(gzip), br: promisify(brotliCompress) };

/** Writes the compressed copies that the server sends beside the files of `directory`. */
export async function compressFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))
      .map((name) => compressFile(path.join(directory, name))),
  );
}

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}
