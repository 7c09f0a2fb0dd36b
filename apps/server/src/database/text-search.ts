import { findEnclosingWord, foldText } from '@combat/domain';
import { uniq, windowed } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

/** Must equal the longest gram of the SQL function `get_search_grams`. */
const MAX_GRAM_LENGTH = 3;

/**
 * Returns a condition that holds when each word of `query` is a substring of `column`, which
 * contains folded text and has a GIN index on `get_search_grams(column)`. A query without letters
 * or digits matches nothing.
 *
 * Unlike pg_trgm, that index also serves words of one or two characters, and its statistics hold
 * the frequency of each gram. For a sorted page, the planner therefore uses it for a rare or absent
 * word, and reads the first rows of the sort index for a common one.
 */
export function matchSearchText(column: string, query: string): RawBuilder<boolean> {
  const words = uniq(foldText(query).split(' ').filter(Boolean));
  if (words.length === 0) return sql`false`;
  const searchText = sql.ref(column);
  const wordConditions = words.map((word) => {
    const longerWord = findEnclosingWord(word, words);
    // Folded words contain no regular expression syntax.
    const text = longerWord ? sql`regexp_replace(${searchText}, ${longerWord}, ' ')` : searchText;
    // LIKE has its own selectivity estimate, which would count a word's rarity twice.
    return sql`strpos(${text}, ${word}) > 0`;
  });
  const indexCondition = sql`get_search_grams(${searchText}) @> ${uniq(words.flatMap(getGrams))}`;
  return sql`(${sql.join([...wordConditions, indexCondition], sql` and `)})`;
}

function getGrams(word: string): string[] {
  const codePoints = Array.from(word);
  const gramLength = Math.min(codePoints.length, MAX_GRAM_LENGTH);
  return windowed(codePoints, gramLength).map((gram) => gram.join(''));
}
