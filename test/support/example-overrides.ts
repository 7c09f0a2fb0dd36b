import { getEvent, listEvents, listVideos } from '@combat/contract';

import type { ExampleRequest } from './example-requests';
import type { TestServer } from './test-server';

/** By method and path, the values that a schema does not describe. Needs the demo data. */
export async function loadExampleOverrides({
  database,
  guest,
}: TestServer): Promise<Record<string, ExampleRequest | undefined>> {
  const { items: events } = await guest.call(listEvents, { query: {} });
  const [liveBout, openBout] = await Promise.all(
    events
      .slice(0, 2)
      .map(async ({ id }) => (await guest.call(getEvent, { params: { id } })).bouts[0]),
  );
  const { items: freeVideos } = await guest.call(listVideos, { query: { access: 'free' } });
  const { id: contestId, ...leaderboard } = await database
    .selectFrom('contests')
    .select(['id', 'eventId', 'seasonId'])
    .where('closedAt', 'is', null)
    .where('seasonId', 'is not', null)
    .executeTakeFirstOrThrow();
  const card = {
    hasStartTime: true,
    ppvProductId: null,
    segments: [{ streamAssetId: null }],
    bouts: [{ id: null, blueFighterId: null }],
  };

  return {
    'POST /v1/videos/:id/playback-sessions': { params: { id: freeVideos[0].id } },
    'PUT /v1/bouts/:id/pick': {
      params: { id: openBout.id },
      body: { winnerId: openBout.redFighterId },
    },
    'PUT /v1/admin/bouts/:id/result': {
      params: { id: liveBout.id },
      body: { winnerId: liveBout.redFighterId, expectedResult: null },
    },
    'POST /v1/admin/events': { body: card },
    'PUT /v1/admin/events/:id': {
      params: { id: events[2].id },
      body: card,
    },
    'POST /v1/admin/fighters': { body: { baseWins: 3 } },
    'PUT /v1/admin/fighters/:id': { body: { baseWins: 3 } },
    'POST /v1/admin/seasons': { body: { startsOn: '1993-01-01', endsOn: '1993-12-31' } },
    'POST /v1/admin/contests': { body: { seasonId: null } },
    'PUT /v1/admin/contests/:id': { params: { id: contestId }, body: leaderboard },
    // The example of the POST has taken the default value of each of these unique fields.
    'PUT /v1/admin/promotions/:id': { body: { name: 'Renamed' } },
    'PUT /v1/admin/divisions/:id': { body: { name: 'Renamed' } },
    'PUT /v1/admin/ranking-lists/:id': { body: { publishedOn: '1993-01-01' } },
    'POST /v1/admin/videos': { body: { boutId: null } },
    'PUT /v1/admin/videos/:id': { params: { id: freeVideos[1].id }, body: { boutId: null } },
  };
}
