import { uniq } from 'es-toolkit/array/uniq';

import { foldText } from '../text';

const NAME_SUFFIX_PATTERN = /^(jr|sr|junior|filho|neto|ii|iii|iv)$/;
const NAME_PARTICLE_PATTERN =
  /^(al|bin|da|das|de|del|della|den|der|di|do|dos|du|el|la|le|saint|st|ter|van|von)$/;

interface FighterNames {
  name: string;
  nickname?: string | null;
  aliases?: readonly string[];
}

/**
 * Returns the value of `fighters.search_text`: the folded words of every name. A word with inner
 * punctuation is also stored joined, so that both "st pierre" and "stpierre" find "St-Pierre".
 */
export function getFighterSearchText({ name, nickname, aliases = [] }: FighterNames): string {
  const wordParts = [name, nickname ?? '', ...aliases]
    .flatMap((text) => text.split(/\s+/))
    .map((word) => foldText(word).split(' '));
  const words = [...wordParts.flat(), ...wordParts.map((parts) => parts.join(''))];
  return uniq(words.filter(Boolean)).join(' ');
}

/** The last word with its particles and suffix: "dos Anjos", "van der Berg", "Rountree Jr.". */
export function getFamilyName(name: string): string {
  const words = name.trim().split(/\s+/);
  const foldedWords = words.map(foldText);
  let startIndex = words.length - 1;
  if (startIndex > 1 && NAME_SUFFIX_PATTERN.test(foldedWords[startIndex] ?? '')) startIndex--;
  while (startIndex > 1 && NAME_PARTICLE_PATTERN.test(foldedWords[startIndex - 1] ?? '')) {
    startIndex--;
  }
  return words.slice(startIndex).join(' ');
}

/** True when each word of `query` is part of one of the fighter's names, as in the server's search. */
export function isFighterMatch(fighter: FighterNames, query: string): boolean {
  const searchText = getFighterSearchText(fighter);
  const words = foldText(query).split(' ');
  return words.every((word) => {
    const longerWord = findEnclosingWord(word, words);
    return (
      word !== '' && (longerWord ? searchText.replace(longerWord, ' ') : searchText).includes(word)
    );
  });
}

/** Finds another query word whose match cannot also count for `word`: "will willis" is not every Willis. */
export function findEnclosingWord(word: string, words: readonly string[]): string | undefined {
  return words.find((otherWord) => otherWord !== word && otherWord.includes(word));
}
