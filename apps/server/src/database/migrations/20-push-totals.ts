export default /* sql */ `
-- The delivery chart reads these rows. A fight night can have 100,000 batches.
create table push_totals (
  alert_id bigint not null references alerts on delete cascade,
  sent_minute timestamptz not null,
  message_count integer not null,
  failed_count integer not null,
  primary key (alert_id, sent_minute)
);
insert into push_totals
select alert_id, date_trunc('minute', sent_at) as sent_minute, sum(message_count), sum(failed_count)
from push_batches group by alert_id, sent_minute;

-- A batch is deleted once its receipts have been read.
delete from push_batches where tickets is null;
alter table push_batches
  drop column message_count, drop column failed_count, alter column tickets set not null;
`;
