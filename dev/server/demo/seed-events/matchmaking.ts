import type { Discipline } from '@combat/domain';
import type { Transaction } from '@combat/server/database/connection';
import { partition, sortBy } from 'es-toolkit';
import { sql } from 'kysely';

import { getCyclicItem } from '../random';

interface RosterFighter {
  id: string;
  weightClass: string | null;
  /** The division or the partner discipline, from the external id. */
  roster: string;
  /** 0 is the best fighter of the roster. */
  rosterIndex: number;
  isChampion: boolean;
  isBooked: boolean;
  opponentIds: string[];
}

/** The favourite is first. */
export type Matchup = [red: RosterFighter, blue: RosterFighter];

interface CardRequest {
  discipline: Discipline;
  eventNumber: number;
  boutCount: number;
  /** Past cards use every fighter. Later ones keep the best two of a division for title bouts. */
  isPast: boolean;
  hasTitleBout: boolean;
}

/** An event's number selects the division of its title bout. */
const TITLE_ROSTERS = [
  'lightweight',
  'bantamweight',
  'womens-strawweight',
  'featherweight',
  'womens-flyweight',
  'heavyweight',
  'welterweight',
];

/** The opponent is the closest in rank among this many best-rested fighters. */
const CANDIDATE_COUNT = 6;

/** Pairs the fighters who have rested longest. Returns the card with its main event first. */
export async function createMatchups(
  transaction: Transaction,
  { discipline, eventNumber, boutCount, isPast, hasTitleBout }: CardRequest,
): Promise<Matchup[]> {
  const fighters = await listFightersByRest(transaction, discipline);
  const titleRoster = hasTitleBout ? getCyclicItem(TITLE_ROSTERS, eventNumber) : null;
  const challengerIndex = isPast ? 2 + (eventNumber % 2) : 1;
  const [titleFighters, others] = partition(
    fighters,
    ({ roster, rosterIndex }) =>
      roster === titleRoster && [0, challengerIndex].includes(rosterIndex),
  );
  const matchups = hasTitleBout ? pairFighters(titleFighters) : [];
  const undercard = pairFighters(
    others.filter(
      ({ isChampion, isBooked, rosterIndex }) =>
        !isChampion && !isBooked && (isPast || discipline !== 'mma' || rosterIndex > 1),
    ),
  ).slice(0, boutCount - matchups.length);
  return [...matchups, ...sortBy(undercard, [([red, blue]) => red.rosterIndex + blue.rosterIndex])];
}

function pairFighters([fighter, ...others]: RosterFighter[]): Matchup[] {
  if (!fighter) return [];
  const [opponent] = sortBy(
    others.filter(({ roster }) => roster === fighter.roster).slice(0, CANDIDATE_COUNT),
    [
      ({ id }) => Number(fighter.opponentIds.includes(id)),
      ({ rosterIndex }) => Math.abs(rosterIndex - fighter.rosterIndex),
    ],
  );
  if (!opponent) return pairFighters(others);
  return [
    fighter.rosterIndex < opponent.rosterIndex ? [fighter, opponent] : [opponent, fighter],
    ...pairFighters(others.filter((other) => other !== opponent)),
  ];
}

async function listFightersByRest(
  transaction: Transaction,
  discipline: Discipline,
): Promise<RosterFighter[]> {
  const { rows } = await sql<RosterFighter>`
    select
      id, weight_class, parts[1] as roster, parts[2]::integer as roster_index,
      exists (select from ranking_entries where fighter_id = fighters.id and rank = 0) as is_champion,
      coalesce(is_booked, false) as is_booked,
      coalesce(opponent_ids, '{}') as opponent_ids
    from fighters, regexp_match(external_id, '^demo-(.+)-([0-9]+)$') as parts, lateral (
      select
        max(starts_at) as last_bout_at,
        bool_or(events.status <> 'completed') as is_booked,
        array_agg(coalesce(nullif(red_fighter_id, fighters.id), blue_fighter_id)) as opponent_ids
      from bouts join events on events.id = event_id
      where fighters.id in (red_fighter_id, blue_fighter_id) and events.status <> 'cancelled'
    ) as history
    where parts is not null
    order by last_bout_at nulls first, md5(external_id)
  `.execute(transaction);
  return rows.filter(({ roster, weightClass }) =>
    discipline === 'mma' ? weightClass !== null : roster === discipline,
  );
}
