import { groupBy, mapValues } from 'es-toolkit';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from './connection';
import { createQueryBatcher } from './query-batcher';

/** The value of a parameter of each SQL type. */
interface ParameterValues {
  text: string;
  timestamptz: Date;
  uuid: string;
}

type ParameterTypes = Record<string, keyof ParameterValues>;
type Values<Types extends ParameterTypes> = { [Name in keyof Types]: ParameterValues[Types[Name]] };
type References<Types extends ParameterTypes> = {
  [Name in keyof Types]: RawBuilder<Values<Types>[Name]>;
};

/**
 * Returns a function that runs a SELECT of the peak path. The SQL is built once, which otherwise
 * costs more than running it, and concurrent calls share one statement.
 */
export function createBatchedQuery<Types extends ParameterTypes, Row>(
  database: Database,
  parameterTypes: Types,
  buildSelection: (parameters: References<Types>) => Expression<Row>,
): (values: Values<Types>) => Promise<Row[]> {
  const references = mapValues(
    parameterTypes,
    (type, name) => sql`(batch.call_values ->> ${sql.lit(name)})::${sql.raw(type)}`,
  ) as References<Types>;
  // OFFSET keeps the planner from flattening the subquery, so each call uses its own index scans.
  const statement = sql`
    select call_number, selection.*
    from jsonb_array_elements(${null}) with ordinality as batch (call_values, call_number),
      lateral (${buildSelection(references)} offset 0) as selection
  `.compile(database);

  const runInBatch = createQueryBatcher(async (calls: Values<Types>[]) => {
    const parameters = statement.parameters.with(0, JSON.stringify(calls));
    const { rows } = await database.executeQuery<Row & { callNumber: number }>({
      ...statement,
      parameters,
    });
    const rowsByCallNumber = groupBy(rows, (row) => row.callNumber);
    return new Map(calls.map((values, index) => [values, rowsByCallNumber[index + 1]]));
  });
  return async (values) => (await runInBatch(values)).get(values) ?? [];
}
