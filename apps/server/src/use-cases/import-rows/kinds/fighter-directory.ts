import { randomUUID } from 'node:crypto';

import type { ImportOptions } from '@combat/contract/admin';
import { formatHeight, joinDetails } from '@combat/domain';

import type { Transaction } from '../../../database/connection';
import {
  type ImportedFighter,
  listFightersForImport,
  saveImportedFighters,
} from '../../../modules/fighters';
import { createValueError } from '../errors';
import type { ImportPlan } from '../import-plan';
import { createSharedNameError, getNameKey, RecordIndex } from '../record-index';
import { parseShortText } from '../values/text';

/** A number, a URL, a UUID or a placeholder must not become the name of a new fighter. */
const NON_NAME_PATTERN = /^\P{L}*$|:\/\/|^[\da-f-]{16,}$|^(?:opponent )?tb[acd]$/iu;

export interface FighterDirectory {
  index: RecordIndex<ImportedFighter>;
  /** Refuses a shared name, unless staff have chosen the fighter that it means on `line`. */
  findByName(name: string, line: number): ImportedFighter | undefined;
  /** Takes an id or a name. An unknown name becomes a new fighter. */
  resolveFighter(reference: string, line: number): ImportedFighter;
  /** Creates the new fighters among those that valid rows use. */
  planNewFighters(plan: ImportPlan, usedIds: Set<string>): void;
}

export async function loadFighterDirectory(
  transaction: Transaction,
  choices: ImportOptions['fighterChoices'],
): Promise<FighterDirectory> {
  const index = new RecordIndex(await listFightersForImport(transaction), ({ name, aliases }) => [
    name,
    ...aliases,
  ]);
  const chosenIds = new Map(
    choices.map(({ name, line, fighterId }) => [getChoiceKey(name, line), fighterId]),
  );
  const newFighters: ImportedFighter[] = [];

  function findByName(name: string, line: number): ImportedFighter | undefined {
    const fighters = index.findByName(name);
    if (fighters.length < 2) return fighters[0];
    const chosenId =
      chosenIds.get(getChoiceKey(name, line)) ?? chosenIds.get(getChoiceKey(name, null));
    const chosenFighter = fighters.find(({ id }) => id === chosenId);
    if (chosenFighter) return chosenFighter;
    const candidates = fighters.map((fighter) => ({
      id: fighter.id,
      externalId: fighter.externalId,
      description: describeFighter(fighter),
    }));
    throw createSharedNameError(name, 'fighters', fighters, { sharedName: { name, candidates } });
  }

  function addFighter(name: string): ImportedFighter {
    if (NON_NAME_PATTERN.test(name))
      throw createValueError(name, 'a name or the id of a stored fighter');
    const fighter = createFighter(parseShortText(name));
    newFighters.push(fighter);
    return index.add(fighter);
  }

  return {
    index,
    findByName,
    resolveFighter: (reference, line) =>
      index.findById(reference) ?? findByName(reference, line) ?? addFighter(reference),
    planNewFighters(plan, usedIds) {
      plan.addNamedRecords(
        'fighters',
        newFighters.filter(({ id }) => usedIds.has(id)),
        saveImportedFighters,
      );
    },
  };
}

export function createFighter(name: string): ImportedFighter {
  return {
    id: randomUUID(),
    externalId: null,
    mergedExternalIds: [],
    name,
    nickname: null,
    aliases: [],
    weightClass: null,
    heightCm: null,
    reachCm: null,
    stance: null,
    baseWins: 0,
    baseLosses: 0,
    baseDraws: 0,
    recordAsOf: null,
  };
}

function getChoiceKey(name: string, line: number | null): string {
  return `${line}:${getNameKey(name)}`;
}

function describeFighter({ name, nickname, weightClass, heightCm }: ImportedFighter): string {
  return joinDetails(
    nickname ? `${name} “${nickname}”` : name,
    weightClass,
    heightCm === null ? null : formatHeight(heightCm, 'metric'),
  );
}
