import { loadEnvironmentFile } from '@combat/server/process';

import { createMigratedDatabase } from '../../dev/temporary-database';

/** Creates the migrated template of which each test server's database is a copy. */
export default async function createTemplateDatabase() {
  loadEnvironmentFile();
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return () => template.drop();
}
