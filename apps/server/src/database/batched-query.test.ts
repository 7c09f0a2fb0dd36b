import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../test/support/server-fixture';
import { createBatchedQuery } from './batched-query';

const { preparedDatabase: database } = (await setUpTestServer()).context;

test('each concurrent call gets its own rows in the order of the selection', async () => {
  const listDivisions = createBatchedQuery(database, { pattern: 'text' }, ({ pattern }) =>
    database
      .selectFrom('divisions')
      .select('name')
      .where('name', 'like', pattern)
      .where('isPoundForPound', '=', false)
      .orderBy('name', 'desc'),
  );

  const patterns = ['Welter%', '%Flyweight', '%Pound', '%Heavyweight', 'Welter%'];
  const results = await Promise.all(patterns.map((pattern) => listDivisions({ pattern })));

  expect(results.map((rows) => rows.map((row) => row.name))).toEqual([
    ['Welterweight'],
    ["Women's Flyweight", 'Flyweight'],
    [],
    ['Light Heavyweight', 'Heavyweight'],
    ['Welterweight'],
  ]);
});

test('a value that PostgreSQL refuses rejects its own call only', async () => {
  const findUsers = createBatchedQuery(database, { id: 'uuid' }, ({ id }) =>
    database.selectFrom('users').select('email').where('id', '=', id),
  );

  const ids = [randomUUID(), 'invalid', randomUUID()];
  const results = await Promise.allSettled(ids.map((id) => findUsers({ id })));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
