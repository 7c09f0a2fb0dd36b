import { randomUUID } from 'node:crypto';

import {
  addFavourites,
  getFavourites,
  listFighters,
  MAX_FAVOURITE_COUNT,
  removeFavourite,
} from '@combat/contract';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createNumberedFighters } from '../../../../../test/support/factories/content';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
await createNumberedFighters(server, MAX_FAVOURITE_COUNT + 50);
const fighters = await server.database.selectFrom('fighters').select('id').orderBy('id').execute();
const fighterIds = fighters.map(({ id }) => id);

test('a guest’s list merges into the account’s, without duplicates or deleted fighters', async () => {
  const fan = await server.createUser();
  await fan.call(addFavourites, { body: { fighterIds: fighterIds.slice(0, 2) } });
  await fan.call(addFavourites, {
    body: { fighterIds: [...fighterIds.slice(1, 3), randomUUID()] },
  });
  expect(await fan.call(getFavourites)).toEqual({ fighterIds: fighterIds.slice(0, 3) });
});

test('removing a favourite leaves the same fighter in another account', async () => {
  const [fan, otherFan] = [await server.createUser(), await server.createUser()];
  const body = { fighterIds: fighterIds.slice(0, 1) };
  await fan.call(addFavourites, { body });
  await otherFan.call(addFavourites, { body });
  await fan.call(removeFavourite, { params: { id: fighterIds[0]! } });
  expect(await fan.call(getFavourites)).toEqual({ fighterIds: [] });
  expect(await otherFan.call(getFavourites)).toEqual(body);
});

test('parallel additions stop at the limit, and one request lists all of them', async () => {
  const fan = await server.createUser();
  const outcomes = await Promise.allSettled(
    chunk(fighterIds, 30).map((ids) => fan.call(addFavourites, { body: { fighterIds: ids } })),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'too_many_favourites' } },
  ]);

  const { fighterIds: ids } = await fan.call(getFavourites);
  const { items } = await fan.call(listFighters, { query: { ids, limit: MAX_FAVOURITE_COUNT } });
  expect(ids).toHaveLength(MAX_FAVOURITE_COUNT);
  expect(items.map(({ id }) => id).sort()).toEqual(ids);
});
