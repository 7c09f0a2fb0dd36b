export default /* sql */ `
create type upload_status as enum ('uploading', 'queued', 'transcoding', 'ready', 'failed');

create table broadcasts (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  event_id uuid references events on delete set null,
  asset_id uuid not null unique references media_assets on delete cascade,
  -- The stream key is derived from this number and SECRET_KEY, so no table contains it.
  key_version integer not null default 1,
  -- The renditions, which the first feed determines for the whole recording.
  ladder jsonb,
  -- The latest feed's track list from MediaMTX, and its format from ffprobe.
  feed_tracks text,
  feed_format jsonb,
  feed_received_at timestamptz,
  -- Only the worker that holds the lease appends media segments and reports health.
  lease_id uuid,
  lease_expires_at timestamptz not null,
  health jsonb,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on broadcasts (event_id);
create index on broadcasts (created_at, id);
create index on broadcasts using gin (name gin_trgm_ops);
create unique index on broadcasts (event_id) where ended_at is null;

create table uploads (
  id uuid primary key default gen_random_uuid(),
  file_name text not null,
  size_bytes bigint not null,
  modified_at timestamptz not null,
  kind video_kind not null default 'replay',
  promotion_id uuid references promotions on delete set null,
  is_hidden boolean not null default true,
  status upload_status not null default 'uploading',
  progress_percent integer not null default 0 check (progress_percent between 0 and 100),
  failure_cause text,
  asset_id uuid unique references media_assets on delete set null,
  video_id uuid unique references videos on delete cascade,
  created_at timestamptz not null
);
create index on uploads (created_at, id);
create index on uploads using gin (file_name gin_trgm_ops);
create unique index on uploads (file_name, size_bytes, modified_at) where status <> 'failed';
`;
