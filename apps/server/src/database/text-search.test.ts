import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createNumberedFighters } from '../../../../test/support/factories/content';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { matchSearchText } from './text-search';

const server = await setUpTestServer();
await createNumberedFighters(server, 10_000);

test.each([
  ['an absent letter', 'z', 'fighters_get_search_grams_idx'],
  ['two absent letters', 'ig zq', 'fighters_get_search_grams_idx'],
  ['a rare word', '04217', 'fighters_get_search_grams_idx'],
  ['two common letters', 'gh', 'fighters_sort_key_id_search_text_idx'],
  ['a common word', 'fighter', 'fighters_sort_key_id_search_text_idx'],
])('a sorted page for %s (%s) reads %s', async (_description, query, expectedIndex) => {
  const plan = await server.database
    .selectFrom('fighters')
    .select('name')
    .where(matchSearchText('searchText', query))
    .orderBy(sql`sort_key, id`)
    .limit(21)
    .explain();
  expect(JSON.stringify(plan)).toContain(expectedIndex);
});
