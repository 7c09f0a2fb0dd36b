import { randomUUID } from 'node:crypto';

import {
  addFavourites,
  getArticle,
  getFavourites,
  getFighter,
  getMyEventPicks,
  listFighters,
} from '@combat/contract';
import { mergeFighters } from '@combat/contract/admin';
import { expect, test } from 'vitest';

import { createArticle } from '../../../../../test/support/factories/content';
import {
  createEventWithCard,
  createFighter,
  fetchEvent,
  postResult,
} from '../../../../../test/support/factories/events';
import { importFile } from '../../../../../test/support/factories/imports';
import { getStanding, submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

function requestMerge(survivorId: string, duplicateId: string) {
  return editor.call(mergeFighters, { params: { id: survivorId }, body: { duplicateId } });
}

test('bouts, picks, favourites, rankings, articles and the name follow a merge', async () => {
  const survivor = await createFighter(server, { name: 'Alex Rowe', weightClass: 'Lightweight' });
  const duplicate = await createFighter(server, { name: 'Sasha Rowe' });
  await importFile(
    server,
    'rankings',
    Buffer.from('weightClass,fighter,rank\nLightweight,Sasha Rowe,4'),
  );
  const article = await createArticle(server, { fighterIds: [duplicate.id] });
  const event = await createEventWithCard(server, {}, { blueFighterId: duplicate.id });
  const fan = await server.createUser();
  await fan.call(addFavourites, { body: { fighterIds: [duplicate.id] } });
  await submitPick(fan, event.bouts[0]!, 'blue');
  await postResult(server, event.bouts[0]!.id, { winnerId: duplicate.id });
  await server.runDueJobs();

  await requestMerge(survivor.id, duplicate.id);
  await server.runDueJobs();

  expect((await fetchEvent(server, event.id)).bouts[0]).toMatchObject({
    blueFighter: { id: survivor.id, wins: 1, rank: 4 },
    result: { winnerId: survivor.id },
  });
  const { picks } = await fan.call(getMyEventPicks, { params: { id: event.id } });
  expect(picks).toMatchObject([{ winnerId: survivor.id, points: 15 }]);
  expect(await getStanding(fan, event)).toMatchObject({ points: 15 });
  const fighterIds = [survivor.id];
  expect(await fan.call(getFavourites)).toEqual({ fighterIds });
  expect(await fan.call(getArticle, { params: { id: article.id } })).toMatchObject({ fighterIds });
  const { items } = await fan.call(listFighters, { query: { query: 'sasha' } });
  expect(items).toMatchObject([{ id: survivor.id }]);
  await expect(fan.call(getFighter, { params: { id: duplicate.id } })).rejects.toThrow('not found');
});

test('a merge needs two existing fighters who are not opponents', async () => {
  const { redFighterId, blueFighterId } = (await createEventWithCard(server)).bouts[0]!;
  await expect(requestMerge(redFighterId, blueFighterId!)).rejects.toThrow('opponents');
  await expect(requestMerge(redFighterId, redFighterId)).rejects.toThrow('duplicateId');
  await expect(requestMerge(redFighterId, randomUUID())).rejects.toThrow('duplicateId');
  await expect(requestMerge(randomUUID(), redFighterId)).rejects.toThrow('not found');
});
