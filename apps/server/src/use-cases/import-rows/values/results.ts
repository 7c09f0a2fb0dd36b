import { foldText, parseRoundTime, type ResultMethod } from '@combat/domain';
import { memoize, startCase } from 'es-toolkit';

import { createValueError } from '../errors';
import type { CellParser } from '../import-row';
import { parseShortText } from './text';

/** Patterns for folded text. The first match wins, so "TKO (submission to punches)" is a knockout. */
const METHOD_PATTERNS: [ResultMethod | null, RegExp][] = [
  ['no_contest', /\b(?:n ?c|no contest|no decision)\b/],
  ['draw', /\bdraw\b/],
  ['disqualification', /\b(?:dq|dsq|disqualifi\w+)\b/],
  ['ko_tko', /\b(?:t?ko|knock ?out|rtd|retirement|stoppage)\b/],
  [
    'submission',
    /\b(?:t?sub|submission|tap ?out|choke|rnc|guillotine|triangle|kimura|heel hook|(?:arm|knee) ?bar)\b/,
  ],
  ['decision', /\b(?:[usmt]?dec|[usmt]d|decision|unanimous|split|majority|points|pts)\b/],
  // These say nothing about the outcome: each occurs with a winner, a draw and a no contest.
  [null, /\b(?:overturned|could not continue|cnc|other|unknown)\b/],
];

/** Folded text that adds nothing to the method. */
const BARE_METHOD_PATTERN =
  /^(?:(?:t?ko|knock ?out|sub|submission|dec|decision|dq|disqualification|draw|n ?c|no contest|other|unknown) ?)+$/;

const VERDICTS = ['unanimous', 'split', 'majority', 'technical'];

export interface ImportedMethod {
  method: ResultMethod | null;
  methodDetail: string | null;
}

export function createMethodParser(): CellParser<ImportedMethod> {
  return memoize((text: string) => {
    const words = foldText(parseShortText(text));
    const match = METHOD_PATTERNS.find(([, pattern]) => pattern.test(words));
    if (!match)
      throw createValueError(
        text,
        'a method such as KO/TKO, Submission (Armbar), U-DEC, DQ, Draw or NC',
      );
    const [method] = match;
    const verdict = method === 'decision' || method === 'draw' ? findVerdict(words) : undefined;
    return { method, methodDetail: verdict ?? findDetail(text, words) };
  });
}

function findVerdict(words: string): string | undefined {
  const [, initial] = /^([usmt]) ?d(?:ec)?\b/.exec(words) ?? [];
  const verdict = VERDICTS.find((word) => word[0] === initial || words.includes(word));
  return verdict && startCase(verdict);
}

function findDetail(text: string, words: string): string | null {
  if (BARE_METHOD_PATTERN.test(words)) return null;
  const [, enclosedText, trailingText] = /\((.+)\)$|(?: [-–—]|[,:]) (.+)$/.exec(text) ?? [];
  return enclosedText ?? trailingText ?? text;
}

/**
 * Reads the time within a round, and returns seconds. A spreadsheet takes "4:35" for a time of day
 * and saves 4:35:00, whereas a real duration is 0:04:35. The column's values show which it holds.
 */
export function createRoundTimeParser(columnValues: string[]): CellParser<number> {
  const hasTimeOfDay = columnValues.some((text) => /^0?[1-9]\d?:\d\d:00$/.test(text));
  const hasDuration = columnValues.some((text) => /^00?:\d\d:(?!00)\d\d$/.test(text));
  const patterns = [/^(\d\d?:[0-5]\d)$/];
  if (hasTimeOfDay && !hasDuration) patterns.push(/^(\d\d?:[0-5]\d):00$/);
  if (hasDuration && !hasTimeOfDay) patterns.push(/^00?:(\d\d:[0-5]\d)$/);
  return (text) => {
    const time = patterns.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
    if (time === undefined) throw createValueError(text, 'minutes and seconds such as 4:35');
    return parseRoundTime(time);
  };
}
