import { randomUUID } from 'node:crypto';

import { isWinningMethod } from '@combat/domain';
import { groupBy, isNil, omitBy } from 'es-toolkit';

import {
  type ImportedBout,
  type ImportedEvent,
  listBoutsForImport,
  saveImportedBouts,
  saveImportedEvents,
} from '../../../modules/events';
import { fillMissingWeightClasses } from '../../../modules/fighters';
import { applyValues, type Importer } from '../import-plan';
import { type BoutRow, createBoutRowParser } from './bout-rows';
import { loadEventDirectory } from './event-directory';
import { loadFighterDirectory } from './fighter-directory';

const NO_RESULT = {
  status: 'scheduled',
  winnerId: null,
  method: null,
  methodDetail: null,
  resultRound: null,
  resultTimeSec: null,
} as const;

interface MatchedRow extends BoutRow {
  storedBout: ImportedBout | undefined;
}

export const boutImporter: Importer<'bouts'> = {
  tables: ['bouts', 'events', 'fighters'],
  tags: ['events', 'promotions', 'fighters', 'rankings'],

  async buildPlan(context) {
    const { transaction, table, options, plan } = context;
    table.requireColumns(['event']);
    table.requireColumns(['red', 'blue'], ['matchup']);
    const fighters = await loadFighterDirectory(transaction, options.fighterChoices);
    const events = await loadEventDirectory(transaction);
    const newEvents = new Set<ImportedEvent>();
    const rows = await table.parseRows(
      createBoutRowParser(context, { fighters, events, newEvents }),
      ({ externalId }) =>
        externalId === undefined ? undefined : { field: 'externalId', key: externalId },
    );

    const eventIds = new Set(rows.map((row) => row.event.id));
    const storedBouts = await listBoutsForImport(
      transaction,
      [...eventIds],
      rows.flatMap((row) => row.externalId ?? []),
    );
    const changedBouts: ImportedBout[] = [];
    const fighterIds = new Set<string>();
    for (const row of assignCardOrders(matchStoredBouts(rows, storedBouts), storedBouts)) {
      const bout = buildBout(row);
      if (!plan.countChange(row.storedBout, bout)) continue;
      changedBouts.push(bout);
      fighterIds.add(row.values.redFighterId).add(row.values.blueFighterId);
      if (!newEvents.has(row.event)) plan.changedEventIds.add(bout.eventId);
      if (row.storedBout) plan.changedEventIds.add(row.storedBout.eventId);
    }

    const createdEvents = [...newEvents].filter(({ id }) => eventIds.has(id));
    events.planNewPromotions(plan, createdEvents);
    plan.addNamedRecords('events', createdEvents, saveImportedEvents);
    plan.addWrites(
      [...plan.changedEventIds].flatMap((id) => events.index.findById(id) ?? []),
      saveImportedEvents,
    );
    fighters.planNewFighters(plan, fighterIds);
    plan.addWrites(changedBouts, saveImportedBouts);
    plan.addWrites([...fighterIds], fillMissingWeightClasses);
    events.planVideoUpdates(plan);
  },
};

/** Matches by external id, and then by event, pair of fighters and occurrence. */
function matchStoredBouts(rows: BoutRow[], storedBouts: ImportedBout[]): MatchedRow[] {
  const boutsByExternalId = new Map<string | null | undefined, ImportedBout>(
    storedBouts.map((bout) => [bout.externalId, bout]),
  );
  const identifiedBouts = new Set(rows.map((row) => boutsByExternalId.get(row.externalId)));
  const remainingBouts = groupBy(
    storedBouts.filter((bout) => !identifiedBouts.has(bout)),
    (bout) => bout.eventId + getPairKey(bout),
  );

  function takeRemainingBout({ event, values, externalId }: BoutRow): ImportedBout | undefined {
    const bouts = remainingBouts[event.id + getPairKey(values)] ?? [];
    const index = bouts.findIndex((bout) => !externalId || !bout.externalId);
    return index < 0 ? undefined : bouts.splice(index, 1)[0];
  }

  return rows.map((row) => ({
    ...row,
    storedBout: boutsByExternalId.get(row.externalId) ?? takeRemainingBout(row),
  }));
}

/**
 * A file with all of an event's bouts sets their order. One with only some of them, such as a
 * correction, keeps the stored order and adds its new bouts at the end.
 */
function assignCardOrders(
  rows: MatchedRow[],
  storedBouts: ImportedBout[],
): (MatchedRow & { cardOrder: number })[] {
  const storedCards = groupBy(storedBouts, (bout) => bout.eventId);
  return Object.entries(groupBy(rows, (row) => row.event.id)).flatMap(([eventId, cardRows]) => {
    const storedCard = storedCards[eventId] ?? [];
    const isWholeCard =
      cardRows.filter((row) => row.storedBout?.eventId === eventId).length === storedCard.length;
    let lastOrder = isWholeCard ? 0 : (storedCard.at(-1)?.cardOrder ?? 0);
    return cardRows.map((row) => ({
      ...row,
      cardOrder:
        !isWholeCard && row.storedBout?.eventId === eventId
          ? row.storedBout.cardOrder
          : ++lastOrder,
    }));
  });
}

function buildBout({
  storedBout,
  externalId,
  event,
  cardOrder,
  values,
  result,
}: MatchedRow & { cardOrder: number }): ImportedBout {
  const { redFighterId, blueFighterId } = values;
  const baseBout = storedBout ?? {
    id: randomUUID(),
    externalId: null,
    eventId: event.id,
    segmentId: null,
    cardOrder,
    redFighterId,
    blueFighterId,
    matchupVersion: 1,
    weightClass: null,
    isTitleBout: false,
    rounds: null,
    ...NO_RESULT,
  };
  const isOpponentReplaced = getPairKey(baseBout) !== getPairKey(values);
  const bout = applyValues<ImportedBout>(baseBout, {
    ...values,
    externalId,
    cardOrder,
    ...(baseBout.eventId !== event.id && { eventId: event.id, segmentId: null }),
    ...(isOpponentReplaced && { ...NO_RESULT, matchupVersion: baseBout.matchupVersion + 1 }),
  });
  return applyResult(bout, result);
}

function applyResult(bout: ImportedBout, result: BoutRow['result']): ImportedBout {
  // A row without an outcome never removes a result, or a part of one.
  if (!result.status)
    return bout.status === 'completed' ? applyValues(bout, omitBy(result, isNil)) : bout;
  const isMethodOutdated = result.winnerId && bout.method && !isWinningMethod(bout.method);
  return applyValues(
    isMethodOutdated ? { ...bout, method: null, methodDetail: null } : bout,
    result,
  );
}

/** The same for swapped corners. */
function getPairKey({
  redFighterId,
  blueFighterId,
}: Pick<ImportedBout, 'redFighterId' | 'blueFighterId'>): string {
  return [redFighterId, blueFighterId].sort().join();
}
