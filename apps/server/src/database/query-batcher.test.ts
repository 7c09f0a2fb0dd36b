import pg from 'pg';
import { expect, test } from 'vitest';

import { createQueryBatcher } from './query-batcher';

test('calls made during a batch share the next one, apart from a repeated key', async () => {
  const runQuery = createQueryBatcher(
    async (inputs: string[]) => inputs.join(),
    (input) => input.toLowerCase(),
  );

  expect(await Promise.all(['a', 'b', 'B', 'c'].map(runQuery))).toEqual(['a', 'b,c', 'B', 'b,c']);
});

test('a failed batch rejects its own calls only', async () => {
  const runQuery = createQueryBatcher(async ([input]: string[]) => JSON.parse(input));

  expect(await Promise.allSettled(['{', '1'].map(runQuery))).toMatchObject([
    { status: 'rejected' },
    { value: 1 },
  ]);
});

test('a row that the database refuses does not fail the rest of its batch', async () => {
  const runQuery = createQueryBatcher(async (inputs: number[]) => {
    if (inputs.includes(0)) throw new pg.DatabaseError('division by zero', 0, 'error');
  });

  const results = await Promise.allSettled([1, 0, 2].map(runQuery));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a batch that never ends does not block later calls', async () => {
  const runQuery = createQueryBatcher(([input]: Promise<string>[]) => input);
  void runQuery(new Promise(() => undefined));

  expect(await runQuery(Promise.resolve('row'))).toBe('row');
});
