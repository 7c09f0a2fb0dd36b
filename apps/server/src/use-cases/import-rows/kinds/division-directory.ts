import { randomUUID } from 'node:crypto';

import { memoize } from 'es-toolkit';

import type { Transaction } from '../../../database/connection';
import {
  type ImportedDivision,
  listDivisionsForImport,
  saveImportedDivisions,
} from '../../../modules/fighters';
import { createValueError } from '../errors';
import type { ImportPlan } from '../import-plan';
import type { CellParser } from '../import-row';
import { RecordIndex } from '../record-index';
import { parseWeightClassLabel, POUND_FOR_POUND } from '../values/weight-classes';

const SORT_ORDER_STEP = 10;

export interface DivisionDirectory {
  /** Returns null for a class that is no division. A standard class that is absent becomes a new one. */
  parseDivision: CellParser<ImportedDivision | null>;
  /** Creates the new divisions among those that valid rows use. */
  planNewDivisions(plan: ImportPlan, usedNames: Set<string | null | undefined>): void;
}

export async function loadDivisionDirectory(transaction: Transaction): Promise<DivisionDirectory> {
  const storedDivisions = await listDivisionsForImport(transaction);
  const index = new RecordIndex(storedDivisions);
  const newDivisions: ImportedDivision[] = [];
  let sortOrder = Math.max(0, ...storedDivisions.map((division) => division.sortOrder));

  function createDivision(name: string): ImportedDivision {
    sortOrder += SORT_ORDER_STEP;
    const division = {
      id: randomUUID(),
      name,
      sortOrder,
      isPoundForPound: name.endsWith(POUND_FOR_POUND),
    };
    newDivisions.push(division);
    return index.add(division);
  }

  return {
    parseDivision: memoize((text: string) => {
      const [division] = index.findByName(text);
      if (division) return division;
      const { name, isDivision } = parseWeightClassLabel(text);
      if (name === undefined)
        throw createValueError(text, 'a standard weight class or a division that staff have added');
      return isDivision ? (index.findByName(name)[0] ?? createDivision(name)) : null;
    }),
    planNewDivisions(plan, usedNames) {
      plan.addNamedRecords(
        'divisions',
        newDivisions.filter(({ name }) => usedNames.has(name)),
        saveImportedDivisions,
      );
    },
  };
}
