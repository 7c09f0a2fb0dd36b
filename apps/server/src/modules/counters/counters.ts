import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { CounterName } from '../../database/generated-types';

/** The exact count for the rows of `counter_deltas` whose `subject` and `bucket` meet `condition`. */
export function selectCounter(
  counter: CounterName,
  condition: Expression<unknown>,
): RawBuilder<number> {
  return sql`(
    select coalesce(sum(delta), 0) from counter_deltas where counter = ${counter} and ${condition}
  )`;
}

/** Merges the rows that triggers have appended. It changes no count, only the cost of reading one. */
export function compactCounters(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // A concurrent run would add the same pending deltas again.
    await sql`select pg_advisory_xact_lock(hashtextextended('counters', 0))`.execute(transaction);
    await sql`
      with deleted as (delete from alert_account_deltas)
      insert into counter_deltas (counter, subject, bucket, delta)
      select 'alert_recipients', topic, 0, sum(delta) from pending_recipient_deltas group by topic
    `.execute(transaction);
    await sql`
      with deleted as (
        delete from counter_deltas
        where (counter, subject, bucket) in (
          select counter, subject, bucket from counter_deltas
          group by counter, subject, bucket having count(*) > 1
        )
        returning *
      )
      insert into counter_deltas (counter, subject, bucket, delta)
      select counter, subject, bucket, sum(delta) from deleted
      group by counter, subject, bucket having sum(delta) <> 0
    `.execute(transaction);
  });
}
