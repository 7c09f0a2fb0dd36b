export default /* sql */ `
create type pick_method as enum ('ko_tko', 'submission', 'decision');

-- A pick's points are derived on read, so a result writes no row here.
create table picks (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  bout_id uuid not null references bouts on delete cascade,
  matchup_version integer not null,
  winner_id uuid not null references fighters,
  method pick_method not null,
  picked_at timestamptz not null,
  primary key (user_id, bout_id)
);
create index on picks (bout_id, matchup_version, winner_id);
create index on picks (winner_id);

-- Keeps a bout locked after its time, segment or result changes. Reopening deletes the row.
create table pick_locks (
  id uuid not null default gen_random_uuid(),
  bout_id uuid primary key references bouts on delete cascade,
  locked_at timestamptz not null,
  is_tallied boolean not null default false
);

create table pick_tallies (
  bout_id uuid not null references pick_locks on delete cascade,
  matchup_version integer not null,
  winner_id uuid not null,
  method pick_method not null,
  pick_count integer not null
);
create index on pick_tallies (bout_id);

create table seasons (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  starts_on date not null,
  ends_on date not null,
  row_version integer not null default 1,
  constraint season_ends_after_its_start check (starts_on <= ends_on),
  constraint seasons_do_not_overlap exclude using gist (daterange(starts_on, ends_on, '[]') with &&)
);

-- A leaderboard_id is the id of an event or of a season.
-- points has no index and half of each page is free, so that scoring makes heap-only updates.
create table scores (
  leaderboard_id uuid not null,
  user_id uuid not null references users on delete cascade,
  points integer not null default 0,
  method_count integer not null default 0,
  primary key (user_id, leaderboard_id)
) with (fillfactor = 50);
create index on scores (leaderboard_id);

-- The number of players with each positive total.
create table score_histograms (
  leaderboard_id uuid not null,
  points integer not null,
  player_count integer not null check (player_count >= 0),
  primary key (leaderboard_id, points)
);

create table top_scores (
  leaderboard_id uuid not null,
  position integer not null,
  user_id uuid not null references users on delete cascade,
  points integer not null,
  rank integer not null,
  primary key (leaderboard_id, position)
);
create index on top_scores (user_id);

-- The results that an event's scores include, and the season whose scores include them.
create table scored_events (
  event_id uuid primary key,
  season_id uuid,
  result_keys text[] not null
);

create table contests (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  event_id uuid unique references events,
  season_id uuid unique references seasons,
  leaderboard_id uuid not null unique generated always as (coalesce(event_id, season_id)) stored,
  -- The first prize comes first.
  prize_titles text[] not null,
  terms text not null,
  closed_at timestamptz,
  row_version integer not null default 1,
  constraint contest_has_one_event_or_season check (num_nonnulls(event_id, season_id) = 1)
);

create table prize_awards (
  id uuid primary key default gen_random_uuid(),
  contest_id uuid not null references contests,
  position integer not null,
  title text not null,
  user_id uuid references users on delete set null,
  points integer not null,
  method_count integer not null,
  last_picked_at timestamptz not null,
  emailed_at timestamptz,
  unique (contest_id, position)
);
create index on prize_awards (user_id);

create table leagues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  invite_code text not null unique
);

-- The member with the lowest join_order owns the league.
create table league_members (
  id uuid primary key default gen_random_uuid(),
  league_id uuid not null references leagues on delete cascade,
  user_id uuid not null references users on delete cascade,
  join_order bigint generated always as identity,
  unique (league_id, user_id)
);
create index on league_members (user_id);
`;
