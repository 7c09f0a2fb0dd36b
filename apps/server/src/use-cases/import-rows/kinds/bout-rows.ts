import { type ImportField, MAX_ROUND_COUNT } from '@combat/contract/admin';
import { foldText, isWinningMethod } from '@combat/domain';
import { findKey, memoize } from 'es-toolkit';

import type { ImportedBout, ImportedEvent } from '../../../modules/events';
import type { ImportedFighter } from '../../../modules/fighters';
import { createValueError, InvalidRowError } from '../errors';
import type { ImportContext } from '../import-plan';
import type { ImportRow } from '../import-row';
import { getNameKey, listRecordIds } from '../record-index';
import { createDateParser, type ImportedDate } from '../values/dates';
import { createIntegerParser } from '../values/numbers';
import { createMethodParser, createRoundTimeParser, type ImportedMethod } from '../values/results';
import { parseExternalId, parseLongText, parseShortText } from '../values/text';
import { parseWeightClassLabel } from '../values/weight-classes';
import type { EventDirectory } from './event-directory';
import type { FighterDirectory } from './fighter-directory';

/** Patterns for the folded `winner` cell. W and L are the red corner's outcome. */
const OUTCOME_PATTERNS = {
  red: /^(?:red(?: corner)?|r|w(?: l)?|win|won)$/,
  blue: /^(?:blue(?: corner)?|b|l(?: w)?|loss|lost)$/,
  draw: /^(?:d(?: d)?|tie|(?:\w+ )?draw)$/,
  no_contest: /^(?:n ?c(?: nc)?|no ?contest|no decision)$/,
};
type Outcome = keyof typeof OUTCOME_PATTERNS;

const parseRoundNumber = createIntegerParser(1, MAX_ROUND_COUNT);

type Row = ImportRow<ImportField<'bouts'>>;
type Corners = Record<'red' | 'blue', ImportedFighter>;

export interface BoutRow {
  externalId: string | undefined;
  event: ImportedEvent;
  values: Partial<ImportedBout> & { redFighterId: string; blueFighterId: string };
  /** Has a `status` when the row states the outcome. Without one it only amends a stored result. */
  result: Partial<ImportedBout>;
}

/** The parser adds an unknown event to `newEvents`, also for a row that turns out to be invalid. */
export function createBoutRowParser(
  { table, options }: ImportContext<'bouts'>,
  {
    fighters,
    events,
    newEvents,
  }: { fighters: FighterDirectory; events: EventDirectory; newEvents: Set<ImportedEvent> },
): (row: Row) => BoutRow {
  const parseDate = createDateParser('date', table.getDistinctValues('date'), options.dateOrder);
  const parseTime = createRoundTimeParser(table.getDistinctValues('time'));
  const parseMethod = createMethodParser();
  const parseClass = memoize(parseBoutClass);
  const readCorners = table.hasColumns('red', 'blue') ? readCornerColumns : readMatchup;

  function resolveEvent(reference: string, date: ImportedDate | null | undefined): ImportedEvent {
    const storedEvent = events.index.findById(reference) ?? events.findByName(reference, date);
    if (storedEvent) return storedEvent;
    if (!date)
      throw new InvalidRowError(
        `The event "${reference}" is unknown. Import it first, or give the row a date.`,
      );
    const event = events.index.add(events.createEvent(parseLongText(reference), date));
    newEvents.add(event);
    return event;
  }

  return (row) => {
    const date = row.read('date', parseDate);
    const event = row.readRequired('event', (text) => resolveEvent(text, date));
    const corners = readCorners(row, (text) => fighters.resolveFighter(text, row.source.line));
    const boutClass = row.read('weightClass', parseClass);
    return {
      externalId: row.read('externalId', parseExternalId) ?? undefined,
      event,
      values: {
        redFighterId: corners.red.id,
        blueFighterId: corners.blue.id,
        rounds: row.read('rounds', parseRoundCount),
        ...(boutClass === null ? { weightClass: null } : boutClass),
      },
      result: {
        ...readOutcome(row, corners, row.read('method', parseMethod)),
        resultRound: row.read('round', (text) =>
          parseRoundNumber(text.replace(/^r(?:ound|d)? ?/i, '')),
        ),
        resultTimeSec: row.read('time', parseTime),
      },
    };
  };
}

function readCornerColumns(row: Row, resolveFighter: (text: string) => ImportedFighter): Corners {
  const red = row.readRequired('red', resolveFighter);
  return row.readRequired('blue', (text) => createCorners(red, resolveFighter(text)));
}

function readMatchup(row: Row, resolveFighter: (text: string) => ImportedFighter): Corners {
  return row.readRequired('matchup', (text) => {
    // "V." can also be a middle initial, so it separates the names only when "vs" is absent.
    const [red, blue] =
      [/ (?:vs\.?|versus) /i, / v\.? /i]
        .map((pattern) => text.split(pattern))
        .find((names) => names.length === 2) ?? [];
    if (!red || !blue) throw createValueError(text, 'two fighters in the form "A vs. B"');
    return createCorners(resolveFighter(red), resolveFighter(blue));
  });
}

function createCorners(red: ImportedFighter, blue: ImportedFighter): Corners {
  if (red === blue) throw new InvalidRowError(`${red.name} is in both corners.`);
  return { red, blue };
}

function readOutcome(
  row: Row,
  corners: Corners,
  method: ImportedMethod | null | undefined,
): Partial<ImportedBout> {
  const statedOutcome = row.read('winner', (text) => parseOutcome(text, corners));
  const impliedOutcome =
    method?.method && !isWinningMethod(method.method) ? (method.method as Outcome) : undefined;
  if (statedOutcome && impliedOutcome && statedOutcome !== impliedOutcome) {
    row.reject('method', 'The method contradicts the winner.');
  }
  const outcome = statedOutcome ?? impliedOutcome;
  if (!outcome && method && statedOutcome === null) {
    row.reject('winner', 'A value is required, because the row has a method.');
  }
  const methodValues = method === null ? { method: null, methodDetail: null } : method;
  if (!outcome) return { ...methodValues };
  return outcome === 'red' || outcome === 'blue'
    ? { ...methodValues, status: 'completed', winnerId: corners[outcome].id }
    : { ...methodValues, status: 'completed', winnerId: null, method: outcome };
}

function parseOutcome(text: string, corners: Corners): Outcome {
  const words = foldText(text);
  const namedCorners = (['red', 'blue'] as const).filter((corner) => {
    const fighter = corners[corner];
    const nameKeys = [fighter.name, ...fighter.aliases].map(getNameKey);
    return listRecordIds(fighter).includes(text) || nameKeys.includes(words);
  });
  if (namedCorners.length > 1)
    throw createValueError(text, 'a corner or an id, since both fighters have this name');
  const outcome = namedCorners[0] ?? findKey(OUTCOME_PATTERNS, (pattern) => pattern.test(words));
  if (!outcome)
    throw createValueError(text, 'one of the two fighters, red, blue, W, L, draw or no contest');
  return outcome;
}

/** A label without a known class, such as "160 lb", is kept unless it only names a prize. */
function parseBoutClass(text: string): Pick<ImportedBout, 'weightClass' | 'isTitleBout'> {
  const { name, stake } = parseWeightClassLabel(text);
  const otherName = stake ? null : parseShortText(text).replace(/ bout$/i, '');
  return { weightClass: name ?? otherName, isTitleBout: stake === 'title' };
}

/** Reads "3", "5 rounds", "3 x 5", "1 Rnd + OT (12-3)" and "No Time Limit". */
function parseRoundCount(text: string): number | null {
  if (/^(?:no time limit|unlimited)/i.test(text)) return null;
  return parseRoundNumber(text.replace(/(?<=^\d+) ?(?:rnds?\b|rounds?\b|[x×]).*/i, ''));
}
