export default /* sql */ `
-- The results that add to a fighter's stored record. The planner inlines this function.
create function get_record_results(fighter_id uuid, record_as_of date)
returns table (winner_id uuid, method result_method)
language sql stable parallel safe
as $$
  select bouts.winner_id, bouts.method
  from bouts join events on events.id = bouts.event_id
  where fighter_id in (bouts.red_fighter_id, bouts.blue_fighter_id)
    and bouts.status = 'completed'
    and events.discipline = 'mma'
    and (
      record_as_of is null
      or (events.starts_at at time zone events.time_zone)::date > record_as_of
    )
$$;

create view fighter_summaries as
select
  fighters.id, fighters.name, fighters.nickname, fighters.weight_class, fighters.photo_url,
  (fighters.base_wins + results.wins)::integer as wins,
  (fighters.base_losses + results.losses)::integer as losses,
  (fighters.base_draws + results.draws)::integer as draws,
  (fighters.base_no_contests + results.no_contests)::integer as no_contests,
  ranking.rank,
  coalesce(ranking.is_interim, false) as is_interim
from fighters
left join lateral (
  select
    count(*) filter (where winner_id = fighters.id) as wins,
    count(*) filter (where winner_id <> fighters.id) as losses,
    count(*) filter (where method = 'draw') as draws,
    count(*) filter (where method = 'no_contest') as no_contests
  from get_record_results(fighters.id, fighters.record_as_of)
) as results on true
left join lateral (
  select rank, is_interim from ranking_entries
  where fighter_id = fighters.id
    and list_id = (select id from current_ranking_lists where weight_class = fighters.weight_class)
  limit 1
) as ranking on true;
`;
