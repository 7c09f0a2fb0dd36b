export default /* sql */ `
create type counter_name as enum ('picks', 'purchases', 'alert_recipients');

-- A count is the sum of its rows. Triggers only append, so no writer waits for another, and the
-- compactCounters job merges the rows.
--   counter           subject       bucket
--   picks             a bout id     the matchup version
--   purchases         a product id  the Unix time at which a five-minute interval starts
--   alert_recipients  a topic       0
create table counter_deltas (
  counter counter_name not null,
  subject text collate "C" not null,
  bucket bigint not null,
  delta integer not null
);
create index on counter_deltas (counter, subject);

create function count_pick() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    insert into counter_deltas values ('picks', old.bout_id, old.matchup_version, -1);
  end if;
  if tg_op <> 'DELETE' then
    insert into counter_deltas values ('picks', new.bout_id, new.matchup_version, 1);
  end if;
  return null;
end $$;
create trigger count_row after insert or delete on picks
  for each row execute function count_pick();
create trigger count_update after update on picks
  for each row when ((old.bout_id, old.matchup_version) <> (new.bout_id, new.matchup_version))
  execute function count_pick();
insert into counter_deltas
select 'picks', bout_id, matchup_version, count(*) from picks group by bout_id, matchup_version;

-- Null for a transaction that the sales chart leaves out.
create function get_purchase_bucket(purchase store_transactions) returns bigint
language sql immutable parallel safe
return case
  when purchase.expires_at is null
    and not (purchase.is_refunded or purchase.is_sandbox or purchase.is_provisional)
  then date_part('epoch', date_bin('5 minutes', purchase.purchased_at, 'epoch') - 'epoch')
end;

create function count_purchase() returns trigger language plpgsql as $$
declare
  old_bucket bigint = get_purchase_bucket(old);
  new_bucket bigint = get_purchase_bucket(new);
begin
  if (old.product_id, old_bucket) = (new.product_id, new_bucket) then
    return null;
  end if;
  if old_bucket is not null then
    insert into counter_deltas values ('purchases', old.product_id, old_bucket, -1);
  end if;
  if new_bucket is not null then
    insert into counter_deltas values ('purchases', new.product_id, new_bucket, 1);
  end if;
  return null;
end $$;
create trigger count_row after insert or update or delete on store_transactions
  for each row execute function count_purchase();
insert into counter_deltas
select 'purchases', product_id, bucket, count(*)
from store_transactions, get_purchase_bucket(store_transactions) as bucket
where bucket is not null
group by product_id, bucket;
-- The sales chart was the only reader of this index.
drop index store_transactions_product_id_purchased_at_idx1;

-- An account adds its number of reachable devices to each topic that it has opted into. Concurrent
-- transactions can change the two factors, so the triggers log each factor's change, and
-- pending_recipient_deltas multiplies them in one snapshot. A null topic is a change of the number
-- of devices. user_id is not a foreign key, because the deletion of an account is logged too.
create table alert_account_deltas (
  user_id uuid not null,
  topic text,
  delta integer not null
);

create function list_enabled_topics(preferences jsonb) returns setof text
language sql immutable parallel safe rows 3
as $$ select topic from jsonb_object_keys(preferences) as topic where preferences -> topic = 'true' $$;

create function log_device(device alert_devices, delta integer) returns void language plpgsql as $$
begin
  if device.push_token is null then
    return;
  elsif device.user_id is null then
    insert into counter_deltas
    select 'alert_recipients', topic, 0, delta from list_enabled_topics(device.guest_preferences) as topic;
  else
    insert into alert_account_deltas values (device.user_id, null, delta);
  end if;
end $$;

create function count_device() returns trigger language plpgsql as $$
begin
  perform log_device(old, -1), log_device(new, 1);
  return null;
end $$;
create trigger count_row after insert or delete on alert_devices
  for each row execute function count_device();
create trigger count_update after update of push_token, user_id, guest_preferences on alert_devices
  for each row when (
    (old.push_token is null, old.user_id, old.guest_preferences)
      is distinct from (new.push_token is null, new.user_id, new.guest_preferences)
  )
  execute function count_device();

create function count_preferences() returns trigger language plpgsql as $$
begin
  insert into alert_account_deltas
  select old.user_id, topic, -1 from list_enabled_topics(old.preferences) as topic
  union all
  select new.user_id, topic, 1 from list_enabled_topics(new.preferences) as topic;
  return null;
end $$;
create trigger count_row after insert or update or delete on alert_preferences
  for each row execute function count_preferences();

-- The change of devices * opt-in is (change of devices) * new opt-in + old devices * (change of opt-in).
create view pending_recipient_deltas as
select enabled_topic as topic, delta::bigint
from alert_account_deltas as deltas,
  list_enabled_topics((select preferences from alert_preferences where user_id = deltas.user_id))
    as enabled_topic
where deltas.topic is null
union all
select topic, delta * (
  (select count(*) from alert_devices where user_id = deltas.user_id and push_token is not null)
    - device_delta
)
from (
  select *, coalesce(sum(delta) filter (where topic is null) over (partition by user_id), 0) as device_delta
  from alert_account_deltas
) as deltas
where topic is not null;

insert into counter_deltas
select 'alert_recipients', topic, 0, count(*)
from alert_devices left join alert_preferences using (user_id),
  list_enabled_topics(coalesce(preferences, guest_preferences)) as topic
where push_token is not null
group by topic;
`;
