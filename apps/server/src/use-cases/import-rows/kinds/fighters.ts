import type { ImportField } from '@combat/contract/admin';
import { addMs, DAY_MS } from '@combat/domain';
import { capitalize } from 'es-toolkit';

import { enqueueJob } from '../../../jobs/enqueue-job';
import { type ImportedFighter, saveImportedFighters } from '../../../modules/fighters';
import { attributeErrors } from '../errors';
import { applyValues, type Importer } from '../import-plan';
import type { ImportRow } from '../import-row';
import { getNameKey } from '../record-index';
import { getUtcDate } from '../values/dates';
import { createIntegerParser, parseBodyLength } from '../values/numbers';
import { createTextParser, parseExternalId, parseShortText } from '../values/text';
import { type DivisionDirectory, loadDivisionDirectory } from './division-directory';
import { createFighter, type FighterDirectory, loadFighterDirectory } from './fighter-directory';
import { getRowIdentity, listChangedRecords, type NamedRow } from './named-rows';

const RECORD_COLUMNS = ['baseWins', 'baseLosses', 'baseDraws'] as const;

const parseBoutCount = createIntegerParser(0, 999);
const parseNamePart = createTextParser(49);
const parseStance = createTextParser(40);

type Row = ImportRow<ImportField<'fighters'>>;

type FighterRow = NamedRow<ImportedFighter>;

export const fighterImporter: Importer<'fighters'> = {
  tables: ['fighters'],
  tags: ['fighters', 'divisions', 'rankings', 'events'],

  async buildPlan({ transaction, table, options, plan }) {
    table.requireColumns(['name'], ['firstName', 'lastName']);
    const fighters = await loadFighterDirectory(transaction, options.fighterChoices);
    const divisions = await loadDivisionDirectory(transaction);
    const rows = await table.parseRows((row) => parseRow(row, fighters, divisions), getRowIdentity);
    const changedFighters = listChangedRecords(plan, fighters.index, rows, buildFighter);
    divisions.planNewDivisions(
      plan,
      new Set(changedFighters.map((fighter) => fighter.weightClass)),
    );
    plan.addWrites(changedFighters, saveImportedFighters);
    for (const { id: fighterId, name } of changedFighters) {
      const storedName = fighters.index.findById(fighterId)?.name ?? name;
      if (storedName !== name)
        plan.writes.push(() => enqueueJob(transaction, 'syncFighterVideos', { fighterId }));
    }
  },
};

/** Returns undefined for a duplicate that staff have merged into another fighter. */
function parseRow(
  row: Row,
  fighters: FighterDirectory,
  divisions: DivisionDirectory,
): FighterRow | undefined {
  const externalId = row.read('externalId', parseExternalId) ?? undefined;
  const name = readName(row);
  const storedRecord =
    externalId === undefined
      ? attributeErrors('name', () => fighters.findByName(name, row.source.line))
      : fighters.index.findById(externalId);
  if (externalId && storedRecord?.mergedExternalIds.includes(externalId)) return undefined;
  const division = row.read('weightClass', divisions.parseDivision);
  if (division?.isPoundForPound)
    row.reject('weightClass', `${division.name} is a ranking, not a weight class.`);
  return {
    externalId,
    name,
    storedRecord,
    values: {
      nickname: row.read('nickname', parseShortText),
      // An unknown class keeps the one that was derived from the fighter's bouts.
      weightClass: division?.name,
      heightCm: row.read('height', parseBodyLength),
      reachCm: row.read('reach', parseBodyLength),
      stance: row.read('stance', (text) => capitalize(parseStance(text))),
      baseWins: row.read('wins', parseBoutCount) ?? undefined,
      baseLosses: row.read('losses', parseBoutCount) ?? undefined,
      baseDraws: row.read('draws', parseBoutCount) ?? undefined,
    },
  };
}

function readName(row: Row): string {
  const parts = [row.read('firstName', parseNamePart), row.read('lastName', parseNamePart)];
  const name = row.read('name', parseShortText) ?? parts.filter(Boolean).join(' ');
  return name || row.reject('name', 'A value is required.');
}

function buildFighter({ storedRecord, name, values }: FighterRow): ImportedFighter {
  const fighter = storedRecord ?? createFighter(name);
  const isAlias = fighter.aliases.some((alias) => getNameKey(alias) === getNameKey(name));
  const hasNewRecord = RECORD_COLUMNS.some(
    (column) =>
      values[column] !== undefined &&
      (values[column] !== fighter[column] || fighter.recordAsOf === null),
  );
  return applyValues(fighter, {
    ...values,
    name: isAlias ? undefined : name,
    // The file's record includes the past results. Those from today onwards add to it.
    recordAsOf: hasNewRecord ? getUtcDate(addMs(Date.now(), -DAY_MS)) : undefined,
  });
}
