export default /* sql */ `
-- Most urgent first: delivery sorts by this order.
create type alert_type as enum (
  'fighterNext', 'timeChange', 'tuneIn', 'prize', 'results', 'tickets', 'news'
);
create type alert_status as enum ('pending', 'sent', 'expired', 'cancelled');

-- preferences maps each topic to a boolean.
create table alert_preferences (
  user_id uuid primary key references users on delete cascade,
  preferences jsonb not null
);

create table alert_devices (
  -- A fan-out visits devices in the order of this column.
  id bigint generated always as identity primary key,
  secret_hash bytea not null unique,
  -- Null once the push service has reported the token as invalid.
  push_token text unique,
  user_id uuid references users on delete cascade,
  -- The end of the session deletes the row; the app then registers again as a guest.
  session_id uuid references sessions on delete cascade,
  guest_preferences jsonb,
  registered_at timestamptz not null,
  constraint device_is_guest_or_signed_in
    check ((user_id is null) = (session_id is null) and (user_id is null) <> (guest_preferences is null))
);
create index on alert_devices (user_id);
create index on alert_devices (session_id);

-- The broadcast time that devices with a reminder were last told; null if the segment is cancelled.
-- segment_id is not a foreign key, because the removal of a segment is announced too.
create table reminder_segments (
  segment_id uuid primary key,
  event_id uuid not null references events on delete cascade,
  kind segment_kind not null,
  broadcast_at timestamptz,
  changed_at timestamptz
);
create index on reminder_segments (event_id);

create table device_reminders (
  segment_id uuid references reminder_segments on delete cascade,
  device_id bigint references alert_devices on delete cascade,
  primary key (segment_id, device_id)
);
create index on device_reminders (device_id);

create table alerts (
  id bigint generated always as identity primary key,
  type alert_type not null,
  -- The segment, bout, event, article or prize that the alert is about.
  subject_id uuid not null,
  -- A subject is announced again only when this changes.
  revision text not null default '',
  event_id uuid references events on delete cascade,
  -- The winner of a prize.
  user_id uuid references users on delete cascade,
  title text not null,
  body text not null,
  data jsonb not null,
  status alert_status not null default 'pending',
  send_at timestamptz not null,
  expires_at timestamptz not null,
  started_at timestamptz,
  finished_at timestamptz,
  -- The fan-out resumes after this device.
  last_device_id bigint not null default 0,
  -- Consecutive failed requests to the push service.
  retry_count integer not null default 0,
  -- Counted at started_at.
  recipient_count integer not null default 0,
  processed_count integer not null default 0
);
create index on alerts (send_at) where status = 'pending';
create index on alerts (event_id);
create index on alerts (user_id);
create unique index one_alert_per_article_or_prize_winner on alerts (subject_id, user_id)
  nulls not distinct where event_id is null;

create table push_batches (
  id bigint generated always as identity primary key,
  alert_id bigint not null references alerts on delete cascade,
  sent_at timestamptz not null,
  message_count integer not null,
  failed_count integer not null,
  -- Null once the receipts have been read.
  tickets jsonb
);
create index on push_batches (alert_id);
`;
