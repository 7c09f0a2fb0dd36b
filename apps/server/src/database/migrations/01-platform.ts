export default /* sql */ `
create extension if not exists pg_trgm;

create type staff_role as enum ('admin', 'editor', 'ticket_scanner');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text collate "C" not null unique,
  display_name text,
  staff_role staff_role,
  created_at timestamptz not null
);
create index on users (created_at, id);
create index on users (lower(display_name) text_pattern_ops);
create index on users (staff_role) where staff_role is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  expires_at timestamptz not null,
  -- The sign-in or the latest staff request. Staff access ends when this is too old.
  staff_active_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table sign_in_challenges (
  id uuid primary key,
  email text not null,
  limit_key bytea not null,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index on sign_in_challenges (email);

-- limit_key is a keyed hash of an email address, or of an address and one known device.
create table sign_in_limits (
  limit_key bytea primary key,
  code_count integer not null,
  failure_count integer not null,
  expires_at timestamptz not null
);

create table audit_entries (
  id bigint generated always as identity primary key,
  actor_id uuid references users on delete set null,
  action text not null,
  route text not null,
  target_id text,
  details jsonb not null,
  created_at timestamptz not null
);
create index on audit_entries (actor_id);
create index on audit_entries using gin (action gin_trgm_ops, target_id gin_trgm_ops);

create table worker_heartbeats (
  pool_id text primary key,
  updated_at timestamptz not null
);

-- Has a row once a production server has used this database.
create table production_marker (
  is_production boolean primary key check (is_production)
);
`;
