export default /* sql */ `
create type discipline as enum ('mma', 'kickboxing', 'grappling');
create type event_status as enum ('scheduled', 'live', 'completed', 'cancelled');
create type segment_kind as enum ('early_prelims', 'prelims', 'main');
create type segment_channel as enum ('subscription', 'ppv', 'tv');
create type bout_status as enum ('scheduled', 'live', 'completed', 'cancelled');
create type result_method as enum (
  'ko_tko', 'submission', 'decision', 'disqualification', 'draw', 'no_contest'
);

create table promotions (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  row_version integer not null default 1
);

create table events (
  id uuid primary key default gen_random_uuid(),
  external_id text unique,
  name text not null,
  promotion_id uuid not null references promotions,
  discipline discipline not null default 'mma',
  venue text,
  city text,
  -- 12:00 UTC on the event's date when has_start_time is false.
  starts_at timestamptz not null,
  has_start_time boolean not null default true,
  time_zone text not null default 'UTC',
  status event_status not null default 'scheduled',
  image_url text,
  ppv_product_id text unique,
  library_release_at timestamptz,
  -- Unlike row_version, this also counts fight-night steps, which do not conflict with an edit.
  change_count integer not null default 0,
  row_version integer not null default 1
);
create index on events (starts_at, id);
create index on events (starts_at) where status = 'live';
create index on events (name, id);
create index on events using gin (name gin_trgm_ops) with (fastupdate = off);
create index on events (promotion_id);

create table segments (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  kind segment_kind not null,
  broadcast_at timestamptz not null,
  channel segment_channel not null,
  broadcaster_name text,
  -- When staff started the segment, which can be before or after broadcast_at.
  started_at timestamptz,
  unique (event_id, kind),
  unique (event_id, id),
  constraint early_prelims_use_subscription_channel
    check (kind <> 'early_prelims' or channel = 'subscription')
);

-- A bout has a result when its status is completed.
create table bouts (
  id uuid primary key default gen_random_uuid(),
  external_id text unique,
  event_id uuid not null references events on delete cascade,
  segment_id uuid,
  -- 1 is the main event.
  card_order integer not null check (card_order > 0),
  red_fighter_id uuid not null references fighters,
  blue_fighter_id uuid references fighters,
  weight_class text,
  rounds integer check (rounds > 0),
  is_title_bout boolean not null default false,
  status bout_status not null default 'scheduled',
  started_at timestamptz,
  ended_at timestamptz,
  matchup_version integer not null default 1,
  winner_id uuid,
  method result_method,
  method_detail text,
  result_round integer check (result_round > 0),
  result_time_sec integer check (result_time_sec >= 0),
  foreign key (event_id, segment_id) references segments (event_id, id)
    on delete set null (segment_id),
  constraint fighters_differ check (red_fighter_id <> blue_fighter_id),
  constraint winner_is_in_bout
    check (winner_id in (red_fighter_id, coalesce(blue_fighter_id, red_fighter_id))),
  constraint draw_and_no_contest_have_no_winner
    check (winner_id is null or method is null or method not in ('draw', 'no_contest'))
);
create index on bouts (event_id, card_order);
create index on bouts (red_fighter_id);
create index on bouts (blue_fighter_id);
`;
