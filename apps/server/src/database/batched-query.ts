import { groupBy, mapValues } from 'es-toolkit';
import { type Expression, type RawBuilder, sql } from 'kysely';

import { compileStatement } from './compiled-statement';
import type { Database } from './connection';
import { createQueryBatcher } from './query-batcher';

/** Returns a function that runs a SELECT of the peak path. Concurrent calls share one statement. */
export function createBatchedQuery<Name extends string, Row>(
  database: Database,
  parameterTypes: Record<Name, 'text' | 'uuid'>,
  buildSelection: (
    parameters: Record<Name, RawBuilder<string>>,
    now: RawBuilder<Date>,
  ) => Expression<Row>,
): (values: Record<Name, string>) => Promise<Row[]> {
  type Call = Record<Name, string>;
  const references = mapValues(
    parameterTypes,
    (type, name) => sql<string>`(batch.call_values ->> ${sql.lit(name)})::${sql.raw(type)}`,
  );
  // OFFSET keeps the planner from flattening the subquery, so each call uses its own index scans.
  const selectRows = compileStatement<Call[], Row & { callNumber: number }>(
    database,
    ({ bindJson, now }) => sql`
      select call_number, selection.*
      from jsonb_array_elements(${bindJson((calls) => calls)})
          with ordinality as batch (call_values, call_number),
        lateral (${buildSelection(references, now)} offset 0) as selection
    `,
  );

  const runInBatch = createQueryBatcher(async (calls: Call[]) => {
    const rowsByCallNumber = groupBy(await selectRows(calls), (row) => row.callNumber);
    return new Map(calls.map((values, index) => [values, rowsByCallNumber[index + 1]]));
  });
  return async (values) => (await runInBatch(values)).get(values) ?? [];
}
