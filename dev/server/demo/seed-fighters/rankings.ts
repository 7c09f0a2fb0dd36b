import { addMs, CHAMPION_RANK, DAY_MS, LOWEST_RANK } from '@combat/domain';
import { partition, zip } from 'es-toolkit';

import type { DemoSeed } from '../demo-seed';
import { getCyclicItem } from '../random';
import { type DemoDivision, isWomensDivision } from './roster';

const CHAMPION_COUNTS = { undisputed: 1, interim: 2, vacant: 0 };

/** For each position on the previous list, the same contender's index on the current one. */
const PREVIOUS_ORDERS = [
  [0, 2, 1, 3, 5, 6, 7, 4, 8, 10, 9, 11, 12, 13, 15],
  [1, 0, 2, 4, 5, 3, 6, 7, 9, 8, 10, 11, 13, 14, 12],
  [0, 1, 3, 2, 4, 5, 8, 6, 7, 9, 10, 12, 11, 15, 14],
];

type RankedDivision = Pick<DemoDivision, 'name' | 'title' | 'tiedRank'> & {
  /** Best first. */
  fighterIds: string[];
};

/** Publishes a current and a previous list for each division, and for pound-for-pound. */
export async function seedRankings(seed: DemoSeed, divisions: RankedDivision[]): Promise<void> {
  const [womensDivisions, mensDivisions] = partition(divisions, ({ name }) =>
    isWomensDivision(name),
  );
  const rankedDivisions = [
    ...divisions,
    createPoundForPoundDivision('Pound-for-Pound', mensDivisions),
    createPoundForPoundDivision("Women's Pound-for-Pound", womensDivisions),
  ];
  for (const [index, division] of rankedDivisions.entries()) {
    const championCount = CHAMPION_COUNTS[division.title ?? 'undisputed'];
    const championIds = division.fighterIds.slice(0, championCount);
    const contenderIds = division.fighterIds.slice(championCount);
    const previousIds = getCyclicItem(PREVIOUS_ORDERS, index).flatMap(
      (contenderIndex) => contenderIds[contenderIndex] ?? [],
    );
    await insertList(seed, {
      name: division.name,
      ageDays: 15,
      championIds,
      contenderIds: previousIds,
    });
    await insertList(seed, { ...division, ageDays: 1, championIds, contenderIds });
  }
}

/** Takes the best fighter of every division, then the second best, and so on. */
function createPoundForPoundDivision(name: string, divisions: RankedDivision[]): RankedDivision {
  const fighterIds = zip(...divisions.map((division) => division.fighterIds)).flat();
  return { name, title: 'vacant', fighterIds };
}

interface DemoList extends Pick<DemoDivision, 'name' | 'tiedRank'> {
  ageDays: number;
  /** The second champion holds an interim title. */
  championIds: string[];
  contenderIds: string[];
}

async function insertList({ transaction, now }: DemoSeed, list: DemoList): Promise<void> {
  const { id: listId } = await transaction
    .insertInto('rankingLists')
    .values({
      divisionId: transaction.selectFrom('divisions').select('id').where('name', '=', list.name),
      publishedOn: addMs(now, -list.ageDays * DAY_MS)
        .toISOString()
        .slice(0, 10),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const champions = list.championIds.map((fighterId, index) => ({
    listId,
    fighterId,
    rank: CHAMPION_RANK,
    isInterim: index > 0,
  }));
  const contenders = list.contenderIds.slice(0, LOWEST_RANK).map((fighterId, index) => ({
    listId,
    fighterId,
    rank: index === list.tiedRank ? index : index + 1,
  }));
  await transaction
    .insertInto('rankingEntries')
    .values([...champions, ...contenders])
    .execute();
}
