export default /* sql */ `
create table divisions (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  sort_order integer not null,
  is_pound_for_pound boolean not null default false,
  row_version integer not null default 1
);

insert into divisions (name, sort_order, is_pound_for_pound)
select name, ordinality * 10, name like '%Pound-for-Pound'
from unnest(array[
  'Flyweight', 'Bantamweight', 'Featherweight', 'Lightweight', 'Welterweight', 'Middleweight',
  'Light Heavyweight', 'Heavyweight', 'Women''s Strawweight', 'Women''s Flyweight',
  'Women''s Bantamweight', 'Women''s Featherweight', 'Pound-for-Pound', 'Women''s Pound-for-Pound'
]) with ordinality as standard_divisions (name, ordinality);

create table fighters (
  id uuid primary key default gen_random_uuid(),
  external_id text unique,
  name text not null,
  nickname text,
  aliases text[] not null default '{}',
  -- The folded name, nickname and aliases.
  search_text text not null,
  weight_class text references divisions (name) on update cascade,
  height_cm integer check (height_cm > 0),
  reach_cm integer check (reach_cm > 0),
  stance text,
  photo_url text,
  -- The stored record. MMA results after record_as_of, or all of them when it is null, add to it.
  base_wins integer not null default 0 check (base_wins >= 0),
  base_losses integer not null default 0 check (base_losses >= 0),
  base_draws integer not null default 0 check (base_draws >= 0),
  base_no_contests integer not null default 0 check (base_no_contests >= 0),
  record_as_of date,
  row_version integer not null default 1
);

create table ranking_lists (
  id uuid primary key default gen_random_uuid(),
  division_id uuid not null references divisions,
  published_on date not null,
  row_version integer not null default 1,
  unique (division_id, published_on)
);

-- Rank 0 is a champion. A list without one has a vacant title. Equal ranks are ties.
create table ranking_entries (
  list_id uuid not null references ranking_lists on delete cascade,
  fighter_id uuid not null references fighters,
  rank integer not null check (rank >= 0),
  is_interim boolean not null default false,
  primary key (list_id, fighter_id)
);
create index on ranking_entries (fighter_id);
`;
