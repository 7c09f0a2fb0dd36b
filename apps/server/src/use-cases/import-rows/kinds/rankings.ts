import { randomUUID } from 'node:crypto';

import { CHAMPION_RANK, LOWEST_RANK } from '@combat/domain';
import { chunk, groupBy, memoize, sortBy } from 'es-toolkit';

import { fillMissingWeightClasses, type ImportedDivision } from '../../../modules/fighters';
import {
  deleteRankingEntries,
  type ImportedRankingEntry,
  type ImportedRankingList,
  insertImportedRankingEntries,
  listRankingEntriesForImport,
  listRankingListsForImport,
  saveImportedRankingLists,
} from '../../../modules/rankings';
import { createValueError } from '../errors';
import type { ImportContext, Importer, ImportPlan } from '../import-plan';
import { createDateParser, getUtcDate } from '../values/dates';
import { createIntegerParser } from '../values/numbers';
import { type DivisionDirectory, loadDivisionDirectory } from './division-directory';
import { type FighterDirectory, loadFighterDirectory } from './fighter-directory';

const LISTS_PER_BATCH = 250;

const parseRankNumber = createIntegerParser(CHAMPION_RANK, LOWEST_RANK);

type Position = Pick<ImportedRankingEntry, 'rank' | 'isInterim'>;

/** The rows of the file for one division and date. */
interface FileList {
  division: ImportedDivision;
  publishedOn: string;
  /** By fighter id. */
  positions: Map<string, Position>;
  hasVacantTitle: boolean;
  invalidRowCount: number;
}

export const rankingImporter: Importer<'rankings'> = {
  tables: ['rankingLists', 'rankingEntries', 'fighters'],
  tags: ['rankings', 'divisions', 'fighters', 'events'],

  async buildPlan(context) {
    const { transaction, table, options, plan } = context;
    table.requireColumns(['weightClass', 'fighter', 'rank']);
    const fighters = await loadFighterDirectory(transaction, options.fighterChoices);
    const divisions = await loadDivisionDirectory(transaction);
    const lists = await readLists(context, fighters, divisions);

    const storedLists = await listRankingListsForImport(transaction);
    const storedIds = new Map(
      storedLists.map((list) => [list.divisionId + list.publishedOn, list.id]),
    );
    const findStoredId = (list: FileList): string | undefined =>
      storedIds.get(list.division.id + list.publishedOn);
    const changedLists: ImportedRankingList[] = [];
    const replacedIds: string[] = [];
    for (const batch of chunk(lists, LISTS_PER_BATCH)) {
      const storedEntries = await listRankingEntriesForImport(
        transaction,
        batch.flatMap((list) => findStoredId(list) ?? []),
      );
      const entriesByList = groupBy(storedEntries, (entry) => entry.listId);
      for (const list of batch) {
        const storedId = findStoredId(list);
        if (!mergeStoredEntries(plan, list, storedId ? (entriesByList[storedId] ?? []) : undefined))
          continue;
        if (storedId) replacedIds.push(storedId);
        const { division, publishedOn, positions } = list;
        changedLists.push({
          id: storedId ?? randomUUID(),
          divisionId: division.id,
          publishedOn,
          positions,
        });
      }
    }

    const fighterIds = new Set(changedLists.flatMap((list) => [...list.positions.keys()]));
    divisions.planNewDivisions(plan, new Set(lists.map((list) => list.division.name)));
    fighters.planNewFighters(plan, fighterIds);
    // Each step ends before the next starts. PostgreSQL plans a deletion or a foreign key check for
    // a table's earlier size, so interleaved batches would scan the growing tables again and again.
    plan.addWrites(replacedIds, deleteRankingEntries, LISTS_PER_BATCH);
    plan.addWrites(changedLists, saveImportedRankingLists);
    // In key order, the entries are appended to their primary key's index.
    plan.addWrites(sortBy(changedLists, ['id']), insertImportedRankingEntries, LISTS_PER_BATCH);
    plan.addWrites([...fighterIds], fillMissingWeightClasses);
  },
};

async function readLists(
  { table, options }: ImportContext<'rankings'>,
  fighters: FighterDirectory,
  divisions: DivisionDirectory,
): Promise<FileList[]> {
  const parseDate = createDateParser('date', table.getDistinctValues('date'), options.dateOrder);
  const parseCachedPosition = memoize(parsePosition);
  const today = getUtcDate(new Date());
  const lists = new Map<string, FileList>();

  await table.visitRows((row) => {
    const publishedOn = row.read('date', parseDate)?.date ?? today;
    const division = row.readRequired('weightClass', (text) => {
      const parsedDivision = divisions.parseDivision(text);
      if (!parsedDivision) throw createValueError(text, 'a division');
      return parsedDivision;
    });
    const listKey = division.id + publishedOn;
    const list = lists.get(listKey) ?? {
      division,
      publishedOn,
      positions: new Map<string, Position>(),
      hasVacantTitle: false,
      invalidRowCount: 0,
    };
    lists.set(listKey, list);

    try {
      const position = row.readRequired('rank', parseCachedPosition);
      const fighter = row.read('fighter', (text) =>
        /^vacant$/i.test(text) ? null : fighters.resolveFighter(text, row.source.line),
      );
      if (!fighter && position.rank !== CHAMPION_RANK)
        row.reject('fighter', 'A value is required, except for a vacant title at rank 0.');
      if (fighter && (list.positions.get(fighter.id) ?? position).rank !== position.rank) {
        row.reject('fighter', `${fighter.name} already has another rank in this list.`);
      }
      if (fighter) list.positions.set(fighter.id, position);
      else list.hasVacantTitle = true;
    } catch (error) {
      list.invalidRowCount++;
      throw error;
    }
  });
  return [...lists.values()].filter((list) => list.positions.size > 0 || list.hasVacantTitle);
}

/** Reads 0 to 15, "C", "IC", "#3", and a tie written as "T3" or "3=". */
function parsePosition(text: string): Position {
  const isInterim = /^(?:ic|interim(?: champion)?)$/i.test(text);
  const isChampion = isInterim || /^(?:c|champ(?:ion)?)$/i.test(text);
  const digits = /^(?:#|=|T-?)?(\d+) ?(?:=|T|\(T\)|\.)?$/i.exec(text)?.[1];
  return { rank: isChampion ? CHAMPION_RANK : parseRankNumber(digits ?? text), isInterim };
}

/**
 * Counts the differences from the stored list, if there is one, and returns whether any exists.
 * The file's list replaces the stored one, unless an invalid row may be the reason for an absence.
 */
function mergeStoredEntries(
  plan: ImportPlan,
  list: FileList,
  storedEntries: ImportedRankingEntry[] | undefined,
): boolean {
  if (!storedEntries) {
    plan.counts.createdCount += list.positions.size + Number(list.hasVacantTitle);
    return true;
  }
  const storedPositions = new Map(
    storedEntries.map(({ fighterId, rank, isInterim }) => [fighterId, { rank, isInterim }]),
  );
  let changeCount = 0;
  for (const [fighterId, position] of list.positions) {
    if (plan.countChange(storedPositions.get(fighterId), position)) changeCount++;
    storedPositions.delete(fighterId);
  }
  if (list.invalidRowCount > 0) {
    for (const [fighterId, position] of storedPositions) list.positions.set(fighterId, position);
    return changeCount > 0;
  }
  plan.counts.removedCount += storedPositions.size;
  return changeCount + storedPositions.size > 0;
}
