/** Writes the Kysely types of the migrated schema. With `--check`, fails when they are outdated. */
import { readFile, writeFile } from 'node:fs/promises';

import { createDatabase, createPool } from '@combat/server/database/connection';
import { exitWithError, loadEnvironmentFile } from '@combat/server/process';
import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { createMigratedDatabase } from './temporary-database';

const OUTPUT_PATH = 'apps/server/src/database/generated-types.ts';

async function generateTypes(): Promise<string> {
  const database = await createMigratedDatabase();
  const pool = createPool(database.url, 2, () => undefined);
  try {
    const source = await generate({
      db: createDatabase(pool).withoutPlugins(),
      dialect: new PostgresDialect({ dateParser: 'string' }),
      camelCase: true,
      includePattern: 'public.*',
      typeMapping: { int8: 'number' },
      outFile: null,
    });
    return await format(source, { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH });
  } finally {
    await pool.end();
    await database.drop();
  }
}

loadEnvironmentFile();
const types = await generateTypes().catch(exitWithError);
if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_PATH, types);
} else if (types !== (await readFile(OUTPUT_PATH, 'utf8'))) {
  exitWithError(`${OUTPUT_PATH} does not match the migrations. Run: npm run db:types`);
}
