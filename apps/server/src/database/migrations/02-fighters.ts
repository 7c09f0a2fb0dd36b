export default /* sql */ `
-- Every substring of one to three characters of each word. See database/text-search.ts.
create function get_search_grams(search_text text) returns text[]
language sql immutable strict parallel safe
return array(
  -- Set-returning functions are in select lists because a FROM clause would materialize them.
  select substr(word, generate_series(1, length(word) - gram_length + 1), gram_length)
  from (select unnest(string_to_array(search_text, ' '))) as words (word),
    (values (1), (2), (3)) as lengths (gram_length)
);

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
  -- Those of merged duplicates, so that a repeated import does not create them again.
  merged_external_ids text[] not null default '{}',
  name text not null,
  nickname text,
  aliases text[] not null default '{}',
  -- The folded name, nickname and aliases. It must fit in a B-tree entry.
  search_text text not null
    constraint names_and_aliases_total_at_most_2400_bytes check (octet_length(search_text) <= 2400),
  sort_key text collate "C" not null generated always as (left(search_text, 40)) stored,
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
  base_ko_wins integer not null default 0 check (base_ko_wins >= 0),
  base_submission_wins integer not null default 0 check (base_submission_wins >= 0),
  base_decision_wins integer not null default 0 check (base_decision_wins >= 0),
  record_as_of date,
  row_version integer not null default 1
);
create index on fighters (name, id);
create index on fighters (sort_key, id) include (search_text);
create index on fighters (weight_class, sort_key, id) include (search_text);
-- Every search scans the whole pending list, so it has the minimum size.
create index on fighters using gin (get_search_grams(search_text))
  with (gin_pending_list_limit = 64);

create table favourites (
  user_id uuid not null references users on delete cascade,
  fighter_id uuid not null references fighters on delete cascade,
  primary key (user_id, fighter_id)
);
create index on favourites (fighter_id, user_id);

create table ranking_lists (
  id uuid primary key default gen_random_uuid(),
  division_id uuid not null references divisions,
  published_on date not null,
  row_version integer not null default 1,
  unique (division_id, published_on)
);
create index on ranking_lists (published_on, id);

-- Rank 0 is a champion. A list without one has a vacant title. Equal ranks are ties.
create table ranking_entries (
  list_id uuid not null references ranking_lists on delete cascade,
  fighter_id uuid not null references fighters,
  rank integer not null check (rank >= 0),
  is_interim boolean not null default false,
  primary key (list_id, fighter_id)
);
create index on ranking_entries (fighter_id, list_id);

-- Each division's latest list. One that is over a year older than the newest list of any
-- division belongs to a discontinued division.
create view current_ranking_lists as
select
  latest_list.id, latest_list.division_id, latest_list.published_on,
  divisions.name as weight_class, divisions.sort_order, divisions.is_pound_for_pound
from divisions
cross join lateral (
  select id, division_id, published_on from ranking_lists
  where division_id = divisions.id
  order by published_on desc limit 1
) as latest_list
where latest_list.published_on >= (select max(published_on) - 365 from ranking_lists);
`;
