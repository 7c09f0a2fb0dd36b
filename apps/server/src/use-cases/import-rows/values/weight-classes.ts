import { foldText } from '@combat/domain';
import { startCase } from 'es-toolkit';

export const POUND_FOR_POUND = 'Pound-for-Pound';

const CLASS_PATTERN =
  /\b(?:(super|light|junior) ?)?(atom|straw|fly|bantam|feather|light|welter|middle|cruiser|heavy) ?weights?\b/;
const WOMEN_PATTERN = /\b(?:wom[ae]ns?|female)\b|^w | w$/;
const ABBREVIATIONS = new Map([
  ['sw', 'strawweight'],
  ['flw', 'flyweight'],
  ['bw', 'bantamweight'],
  ['fw', 'featherweight'],
  ['lw', 'lightweight'],
  ['ww', 'welterweight'],
  ['mw', 'middleweight'],
  ['lhw', 'light heavyweight'],
  ['hw', 'heavyweight'],
  ['wsw', 'womens strawweight'],
  ['wflw', 'womens flyweight'],
  ['wbw', 'womens bantamweight'],
  ['wfw', 'womens featherweight'],
]);

export interface WeightClassLabel {
  /** The standard spelling, or undefined when the label names no known class. */
  name: string | undefined;
  /** False for a catchweight and for open weight. */
  isDivision: boolean;
  /** A tournament final is labelled as a title bout too, but no belt is at stake. */
  stake: 'title' | 'tournament' | undefined;
}

/** Reads labels such as "Interim Women's Flyweight Title Bout", "Catch Weight" and "LHW". */
export function parseWeightClassLabel(text: string): WeightClassLabel {
  const foldedText = foldText(text);
  const words = ABBREVIATIONS.get(foldedText) ?? foldedText;
  const stake = getStake(words);
  const [, unlimitedClass] = /\b(catch|open) ?weight\b/.exec(words) ?? [];
  if (unlimitedClass)
    return { name: `${startCase(unlimitedClass)}weight`, isDivision: false, stake };
  const name = findDivisionName(words);
  return {
    name: name && WOMEN_PATTERN.test(words) ? `Women's ${name}` : name,
    isDivision: name !== undefined,
    stake,
  };
}

function findDivisionName(words: string): string | undefined {
  if (/\b(?:pound for pound|p4p)\b/.test(words)) return POUND_FOR_POUND;
  const [, modifier = '', baseName] = CLASS_PATTERN.exec(words) ?? [];
  return baseName && startCase(`${modifier} ${baseName}weight`);
}

function getStake(words: string): WeightClassLabel['stake'] {
  if (/\b(?:tournament|grand prix)\b/.test(words)) return 'tournament';
  return /(?<!\bnon )\b(?:title|championship)/.test(words) ? 'title' : undefined;
}
