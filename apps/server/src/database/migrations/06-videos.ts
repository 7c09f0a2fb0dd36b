export default /* sql */ `
create type media_source as enum ('broadcast', 'upload');
create type video_kind as enum ('live', 'replay', 'interview', 'press', 'fight');
create type video_access as enum ('free', 'subscription', 'ppv');

create table media_assets (
  id uuid primary key,
  name text not null,
  source media_source not null,
  -- The MediaStore directory that holds one subdirectory for each rendition.
  directory text not null,
  poster_url text,
  created_at timestamptz not null,
  -- Null while media segments can still be appended.
  ended_at timestamptz
);
create index on media_assets (created_at, id);
create index on media_assets using gin (name gin_trgm_ops);

create table media_renditions (
  asset_id uuid not null references media_assets on delete cascade,
  name text not null check (name ~ '^[a-z0-9]+$'),
  width integer not null,
  height integer not null,
  -- Peak bits per second.
  bandwidth integer not null,
  codecs text not null,
  primary key (asset_id, name)
);

create table media_captions (
  asset_id uuid not null references media_assets on delete cascade,
  language text not null,
  label text not null,
  primary key (asset_id, language)
);

-- One row stands for the file of that name in every rendition.
create table media_segments (
  asset_id uuid not null references media_assets on delete cascade,
  sequence integer not null,
  discontinuity_sequence integer not null,
  starts_at timestamptz not null,
  -- Total duration of the earlier media segments. Unlike starts_at, it has no gaps.
  offset_ms bigint not null,
  duration_ms integer not null check (duration_ms > 0),
  file_name text not null,
  primary key (asset_id, sequence)
);
create index on media_segments (asset_id, starts_at);

-- A segment's stream has segment_id, a fight cut from a stream has stream_id, and a standalone
-- video has neither.
create table videos (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  kind video_kind not null,
  access video_access not null default 'subscription',
  -- Buyers of the event keep such a video after it has moved to the subscription library.
  is_included_in_ppv boolean not null default false,
  promotion_id uuid not null references promotions,
  discipline discipline not null default 'mma',
  event_id uuid references events on delete cascade,
  segment_id uuid unique references segments on delete cascade,
  bout_id uuid unique references bouts on delete set null,
  stream_id uuid references videos on delete cascade,
  image_url text,
  -- The broadcast or publication time. Nothing plays before it.
  starts_at timestamptz(3) not null,
  asset_id uuid references media_assets,
  -- The wall-clock range of the asset; null is unbounded. It includes the two staff adjustments.
  range_starts_at timestamptz,
  range_ends_at timestamptz,
  start_offset_sec integer not null default 0,
  end_offset_sec integer not null default 0,
  duration_sec integer,
  -- The folded title and names of the promotion, event and fighters.
  search_text text not null default '',
  is_available boolean not null default true,
  is_hidden boolean not null default false,
  is_listed boolean not null generated always as (is_available and not is_hidden) stored,
  row_version integer not null default 1,
  constraint pay_per_view_video_has_an_event check (access <> 'ppv' or event_id is not null)
);
create index on videos (starts_at, id);
create index on videos (kind, starts_at, id);
create index on videos (access, starts_at, id);
create index on videos (promotion_id, starts_at, id);
create index on videos (discipline, promotion_id, starts_at, id);
create index on videos (event_id);
create index on videos (stream_id) where stream_id is not null;
create index on videos (asset_id) where asset_id is not null;
create index on videos using gin (search_text gin_trgm_ops);

-- Who could watch an asset at its latest use. The row outlives the videos that used the asset.
create table asset_audiences (
  asset_id uuid primary key references media_assets on delete cascade,
  audience text not null
);

-- The first 1 to 8 letters of each word, after the year: '2026ok'. A GIN index has no order, so its
-- keys are split by year, and a search reads the years from the newest until its page is full.
create function get_video_search_keys(starts_at timestamptz, search_text text) returns text[]
language sql immutable strict parallel safe
return array(
  select extract(year from starts_at at time zone 'UTC')::text
    || left(word, generate_series(1, least(length(word), 8)))
  from (select unnest(string_to_array(search_text, ' '))) as words (word)
);
create index on videos using gin ((get_video_search_keys(starts_at, search_text) collate "C"))
  with (gin_pending_list_limit = 64);

create table playback_progress (
  user_id uuid not null references users on delete cascade,
  video_id uuid not null references videos on delete cascade,
  position_sec integer not null check (position_sec >= 0),
  updated_at timestamptz not null,
  primary key (user_id, video_id)
);
create index on playback_progress (video_id);

-- Deleting a row revokes its token. A sign-in session stands for a device; a guest has none.
create table playback_sessions (
  id uuid primary key,
  video_id uuid not null references videos on delete cascade,
  session_id uuid references sessions on delete cascade,
  created_at timestamptz not null,
  played_at timestamptz not null,
  -- The latest check at which the viewer had paid for the video.
  entitled_at timestamptz not null,
  -- Keyed hash of each recent network, to the epoch milliseconds of its latest request.
  networks jsonb not null default '{}'
) with (fillfactor = 70);
create index on playback_sessions (video_id);
create index on playback_sessions (session_id);

-- Holds a per-user lock until commit, and counts on a snapshot taken after acquiring it, so one
-- statement can enforce the device limit against concurrent processes.
create function lock_and_count_other_devices(own_session_id uuid, played_since timestamptz)
returns bigint language plpgsql volatile strict as $$
declare
  own_user_id uuid := (select user_id from sessions where id = own_session_id);
begin
  perform pg_advisory_xact_lock(hashtextextended('playback ' || own_user_id, 0));
  return (
    select count(*) from sessions
    where user_id = own_user_id and id <> own_session_id and (
      select max(played_at) from playback_sessions where session_id = sessions.id
    ) > played_since
  );
end $$;

create table viewer_counts (
  event_id uuid not null references events on delete cascade,
  sampled_at timestamptz not null,
  viewer_count integer not null,
  primary key (event_id, sampled_at)
);
`;
