import { type RawBuilder, sql } from 'kysely';

import type { Database } from './connection';

interface StatementParameters<Input> {
  /** The time of each execution. */
  now: RawBuilder<Date>;
  /** Returns a parameter that holds a value of each execution's input, as JSON. */
  bindJson: (getValue: (input: Input) => unknown) => RawBuilder<unknown>;
}

class Placeholder<Input> {
  constructor(readonly getValue: (input: Input, isoTime: string) => string) {}
}

/** Returns a function that runs a statement. Its SQL is built once, which costs more than a run. */
export function compileStatement<Input, Row>(
  database: Database,
  buildStatement: (parameters: StatementParameters<Input>) => RawBuilder<Row>,
): (input: Input) => Promise<Row[]> {
  const statement = buildStatement({
    now: sql`${new Placeholder((_input, isoTime) => isoTime)}::timestamptz`,
    bindJson: (getValue) =>
      sql.val(new Placeholder<Input>((input) => JSON.stringify(getValue(input)))),
  }).compile(database);

  return async (input) => {
    const isoTime = new Date().toISOString();
    const parameters = statement.parameters.map((value) =>
      value instanceof Placeholder ? value.getValue(input, isoTime) : value,
    );
    const { sql: text, query, queryId } = statement;
    return (await database.executeQuery<Row>({ sql: text, query, queryId, parameters })).rows;
  };
}
