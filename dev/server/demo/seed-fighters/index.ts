import { getFighterSearchText } from '@combat/domain';
import type { Fighters } from '@combat/server/database/generated-types';
import { kebabCase } from 'es-toolkit';
import type { Insertable } from 'kysely';

import type { DemoSeed } from '../demo-seed';
import { getStableIntegerInRange, getStableItem } from '../random';
import { seedRankings } from './rankings';
import { DEMO_DIVISIONS, type DemoDivision, isWomensDivision, PARTNER_ROSTERS } from './roster';

const PARTNER_AVERAGE_HEIGHT_CM = 180;
const STANCES = ['Orthodox', 'Orthodox', 'Orthodox', 'Southpaw', 'Southpaw', 'Switch'];

type FighterRow = Insertable<Fighters>;

export async function seedFighters(seed: DemoSeed): Promise<void> {
  const divisions = [];
  for (const division of DEMO_DIVISIONS) {
    const rows = (await createRosterRows(seed, division)).map((row, index) => ({
      ...row,
      ...createStoredRecord(row.name, index),
      weightClass: division.name,
    }));
    divisions.push({ ...division, fighterIds: await insertFighters(seed, rows) });
  }
  await seedRankings(seed, divisions);

  for (const [name, roster] of Object.entries(PARTNER_ROSTERS)) {
    const group = { name, roster, averageHeightCm: PARTNER_AVERAGE_HEIGHT_CM };
    await insertFighters(seed, await createRosterRows(seed, group));
  }
}

/** External ids count from the best fighter: `demo-lightweight-0`, `demo-kickboxing-11`. */
function createRosterRows({ artwork }: DemoSeed, group: DemoDivision): Promise<FighterRow[]> {
  const scene = isWomensDivision(group.name) ? 'femalePortrait' : 'malePortrait';
  return Promise.all(
    group.roster.map(async ([portraitIndex, name, nickname], index) => {
      const heightCm = group.averageHeightCm + getStableIntegerInRange(`${name} height`, -6, 6);
      return {
        externalId: `demo-${kebabCase(group.name.replace("'", ''))}-${index}`,
        name,
        nickname,
        searchText: getFighterSearchText({ name, nickname }),
        heightCm,
        reachCm: heightCm + getStableIntegerInRange(`${name} reach`, -2, 10),
        stance: getStableItem(STANCES, `${name} stance`),
        photoUrl: await artwork.getImageUrl(scene, portraitIndex),
      };
    }),
  );
}

/** A lower `rosterIndex` gives more wins and fewer losses. */
function createStoredRecord(name: string, rosterIndex: number): Partial<FighterRow> {
  const baseWins = getStableIntegerInRange(`${name} wins`, 16, 23) - Math.floor(rosterIndex * 0.6);
  const baseKoWins = Math.floor(
    (baseWins * getStableIntegerInRange(`${name} knockouts`, 20, 55)) / 100,
  );
  const baseSubmissionWins = Math.floor(
    (baseWins * getStableIntegerInRange(`${name} submissions`, 10, 40)) / 100,
  );
  return {
    baseWins,
    baseKoWins,
    baseSubmissionWins,
    baseDecisionWins: baseWins - baseKoWins - baseSubmissionWins,
    baseLosses: getStableIntegerInRange(`${name} losses`, 0, 2) + Math.floor(rosterIndex / 5),
    baseDraws: Number(getStableIntegerInRange(`${name} draws`, 1, 9) === 1),
  };
}

async function insertFighters({ transaction }: DemoSeed, rows: FighterRow[]): Promise<string[]> {
  const fighters = await transaction.insertInto('fighters').values(rows).returning('id').execute();
  return fighters.map(({ id }) => id);
}
