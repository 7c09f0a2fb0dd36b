import { sql } from 'kysely';

import type { Database } from '../../database/connection';

interface DeliveryTotals {
  time: Date;
  sentCount: number;
  waitingCount: number;
  expiredCount: number;
  failedCount: number;
}

/** Running totals of an event's pushes at the end of each minute in which they changed. */
export async function listDeliveryTotals(
  database: Database,
  eventId: string,
): Promise<DeliveryTotals[]> {
  const { rows } = await sql<DeliveryTotals>`
    with started as (
      select *, recipient_count - processed_count as unsent_count from alerts
      where event_id = ${eventId} and (recipient_count > 0 or processed_count > 0)
    ), changes (changed_at, waiting, sent, failed, expired) as (
      select started_at, recipient_count, 0, 0, 0 from started
      union all
      select sent_minute, -message_count, message_count - failed_count, failed_count, 0
      from started join push_totals on alert_id = started.id
      union all
      select finished_at, -unsent_count, 0, 0, case status when 'expired' then greatest(unsent_count, 0) else 0 end
      from started where finished_at is not null
    )
    select
      date_trunc('minute', changed_at) as time,
      (sum(sum(sent)) over running)::bigint as sent_count,
      greatest(sum(sum(waiting)) over running, 0)::bigint as waiting_count,
      (sum(sum(expired)) over running)::bigint as expired_count,
      (sum(sum(failed)) over running)::bigint as failed_count
    from changes
    group by 1
    window running as (order by date_trunc('minute', changed_at))
    order by 1
  `.execute(database);
  return rows;
}
