import { type EndpointInput, listLibraryRows, listVideos } from '@combat/contract';
import { brand } from '@combat/domain';
import { expect, test } from 'vitest';

import {
  createEventWithCard,
  createFighter,
  createPromotion,
} from '../../../../../test/support/factories/events';
import { createPlayableVideo } from '../../../../../test/support/factories/videos';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const fighter = await createFighter(server, { name: 'Jiří Procházka' });
const event = await createEventWithCard(
  server,
  { name: 'Winter Clash' },
  { redFighterId: fighter.id },
);
const own = { promotionId: event.promotionId };
const partner = {
  promotionId: (await createPromotion(server, 'Apex Kickboxing')).id,
  discipline: 'kickboxing',
} as const;
for (const video of [
  { ...partner, title: 'Grand prix final', startsAt: '2021-06-01' },
  {
    ...own,
    title: 'Title fight',
    startsAt: '2021-01-01',
    eventId: event.id,
    boutId: event.bouts[0].id,
  },
  {
    ...own,
    title: 'Final press conference',
    startsAt: '2020-12-31',
    kind: 'press',
    eventId: event.id,
  },
  { ...own, title: 'Tournament final', startsAt: '2020-03-01', access: 'free' },
  { ...own, title: 'Hidden final', startsAt: '2019-03-01', isHidden: true },
  { ...partner, title: 'First event', startsAt: '1998-03-01' },
] as const) {
  await createPlayableVideo(server, { ...video, startsAt: new Date(video.startsAt) });
}

/** Reads one item per page, so that every result also tests the cursor. */
async function listAllItems(
  endpoint: typeof listVideos | typeof listLibraryRows,
  query: object,
  cursor?: string,
): Promise<unknown[]> {
  const { items, nextCursor } = await server.guest.call(endpoint, {
    query: { ...query, cursor, limit: 1 },
  });
  return nextCursor ? [...items, ...(await listAllItems(endpoint, query, nextCursor))] : items;
}

test.each<[EndpointInput<typeof listVideos>['query'], string[]]>([
  [{ query: 'prochazka' }, ['Title fight']],
  [{ query: 'CLASH win' }, ['Title fight', 'Final press conference']],
  [{ query: 'final' }, ['Grand prix final', 'Final press conference', 'Tournament final']],
  [{ query: 'ap' }, ['Grand prix final', 'First event']],
  [{ query: 'final', access: 'free' }, ['Tournament final']],
  [{ query: 'absent' }, []],
  [{ query: `%_\\'"` }, []],
  [{ kind: 'press' }, ['Final press conference']],
  [{ ...own, year: 2020 }, ['Final press conference', 'Tournament final']],
])('the list for %j is %j', async (query, titles) => {
  expect(await listAllItems(listVideos, query)).toMatchObject(titles.map((title) => ({ title })));
});

test('library rows run from the newest year, with the brand before its partners', async () => {
  expect(await listAllItems(listLibraryRows, {})).toMatchObject([
    { promotion: brand.name, year: 2021, videos: [{ title: 'Title fight' }] },
    { promotion: 'Apex Kickboxing', year: 2021, videos: [{ title: 'Grand prix final' }] },
    {
      promotion: brand.name,
      year: 2020,
      videos: [{ title: 'Final press conference' }, { title: 'Tournament final' }],
    },
    { promotion: 'Apex Kickboxing', year: 1998, videos: [{ title: 'First event' }] },
  ]);
});

test('library rows can be limited to one sport', async () => {
  expect(await listAllItems(listLibraryRows, { discipline: 'kickboxing' })).toMatchObject([
    { year: 2021 },
    { year: 1998 },
  ]);
});
