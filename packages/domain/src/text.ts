import { deburr } from 'es-toolkit/string/deburr';

/**
 * Returns the key by which names are matched and searched: lower case, without accents,
 * apostrophes or full stops, and with one space for each run of other punctuation.
 */
export function foldText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’‘ʼʻ`´.]/gu, '')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** `formatCount(1204, 'pick')` is "1,204 picks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
