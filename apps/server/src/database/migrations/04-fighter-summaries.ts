export default /* sql */ `
create view fighter_summaries as
select
  fighters.id, fighters.name, fighters.nickname, fighters.weight_class, fighters.photo_url,
  (fighters.base_wins + results.wins)::integer as wins,
  (fighters.base_losses + results.losses)::integer as losses,
  (fighters.base_draws + results.draws)::integer as draws,
  (fighters.base_no_contests + results.no_contests)::integer as no_contests,
  (
    select rank from ranking_entries
    where fighter_id = fighters.id and list_id = (
      select ranking_lists.id
      from ranking_lists join divisions on divisions.id = ranking_lists.division_id
      where divisions.name = fighters.weight_class
      order by published_on desc limit 1
    )
  ) as rank
from fighters
left join lateral (
  select
    count(*) filter (where bouts.winner_id = fighters.id) as wins,
    count(*) filter (where bouts.winner_id <> fighters.id) as losses,
    count(*) filter (where bouts.method = 'draw') as draws,
    count(*) filter (where bouts.method = 'no_contest') as no_contests
  from bouts join events on events.id = bouts.event_id
  where fighters.id in (bouts.red_fighter_id, bouts.blue_fighter_id)
    and bouts.status = 'completed'
    and events.discipline = 'mma'
    and (
      fighters.record_as_of is null
      or (events.starts_at at time zone events.time_zone)::date > fighters.record_as_of
    )
) as results on true;
`;
