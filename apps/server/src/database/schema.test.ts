import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/server-fixture';

const { database } = await setUpTestServer();

test('every foreign key has an index, so that a delete scans no table', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = any(conkey))
  `.execute(database);

  expect(rows).toEqual([]);
});
