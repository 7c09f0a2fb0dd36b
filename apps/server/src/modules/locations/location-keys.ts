import { foldText } from '@combat/domain';

/** No query is longer, and an index entry has a size limit. */
const MAX_KEY_LENGTH = 100;

/**
 * Patterns for the keys of full postcodes, which capture the part that GeoNames lists. The longest
 * stored prefix would be wrong: M1 1AE is in M1, not in M11.
 */
const POSTCODE_PREFIX_PATTERNS = {
  unitedKingdom: /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}$/,
  centralLondon: /^([a-z]{1,2}\d)[a-z]\d[a-z]{2}$/,
  canada: /^([a-z]\d[a-z])\d[a-z]\d$/,
  ireland: /^([a-z]\d[\dw])[a-z][a-z\d]{3}$/,
  malta: /^([a-z]{3})\d{4}$/,
  netherlands: /^(\d{4})[a-z]{2}$/,
  portugal: /^(\d{4})\d{3}$/,
  unitedStates: /^(\d{5})\d{4}$/,
  argentina: /^[a-z](\d{4})[a-z]{3}$/,
};

/** The form in which names and postcodes are compared: folded, and without spaces. */
export function getLocationKey(text: string): string {
  return foldText(text.slice(0, MAX_KEY_LENGTH)).replaceAll(' ', '');
}

export function listPostcodePrefixes(key: string): string[] {
  return Object.values(POSTCODE_PREFIX_PATTERNS).flatMap((pattern) => pattern.exec(key)?.[1] ?? []);
}
