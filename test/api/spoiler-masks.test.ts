import * as api from '@combat/contract';
import { addMs, MINUTE_MS, SPOILER_WINDOW_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { findMask } from '../../apps/mobile/src/queries/spoilers/endpoint-masks';
import { HiddenOutcomes } from '../../apps/mobile/src/queries/spoilers/hidden-outcomes';
import { listContractEndpoints } from '../support/contract-endpoints';
import { finishFightNight, startFightNight } from '../support/factories/spoilers';
import { setUpTestServer } from '../support/server-fixture';

const OUTCOME_FREE_ENDPOINTS: api.Endpoint[] = [
  api.getAlertPreferences,
  api.getBillingAvailability,
  api.getFavourites,
  api.getLeagueInvite,
  api.getMe,
  api.getMyBilling,
  api.getMyLeagues,
  api.getPickCard,
  api.getPickGame,
  api.getPlaybackStatus,
  api.getPresenter,
  api.getSpoilerSettings,
  api.getTicketOrder,
  api.getVenue,
  api.listEvents,
  api.listLocations,
  api.listMyTicketOrders,
  api.listPresenters,
  api.listTicketTiers,
  api.listVenues,
  api.listWeightClasses,
];

/** Their outcomes are inputs of queries/ itself: the masks' data, and durations for resuming. */
const INTERNAL_ENDPOINTS: api.Endpoint[] = [api.getSpoilerIndex, api.listPlaybackProgress];

const server = await setUpTestServer();
const fan = await server.createUser();
const night = await startFightNight(server, fan, addMs(Date.now(), -35 * MINUTE_MS));
const [mainBout, openingBout] = night.bouts;
const staleIndex = await fan.call(api.getSpoilerIndex);
const { article, fightVideo } = await finishFightNight(server, night, 'blue');

/** The response for the path id `id`, as a screen receives it in spoiler mode. */
async function fetchMasked(
  endpoint: api.Endpoint,
  id: string | null,
  { revealedIds = [], index }: { revealedIds?: string[]; index?: api.SpoilerIndex } = {},
) {
  const hidden = new HiddenOutcomes(
    { isEnabled: true, revealedIds },
    index ?? (await fan.call(api.getSpoilerIndex)),
  );
  return findMask(endpoint)?.(await fan.call(endpoint, { params: { id } } as never), hidden, id);
}

test('every GET endpoint of the fan contract is either masked or declared outcome-free', () => {
  const listPaths = (endpoints: api.Endpoint[]) => endpoints.map(({ path }) => path).sort();
  const unmaskedEndpoints = listContractEndpoints().filter(
    (endpoint) =>
      endpoint.method === 'GET' && !endpoint.path.startsWith('/v1/admin') && !findMask(endpoint),
  );

  expect(listPaths(unmaskedEndpoints)).toEqual(
    listPaths([...OUTCOME_FREE_ENDPOINTS, ...INTERNAL_ENDPOINTS]),
  );
});

test.each([
  ['after', undefined],
  ['before', staleIndex],
])(
  'a new champion keeps the earlier record and rank, with an index from %s the bout',
  async (_, index) => {
    expect(await fetchMasked(api.getFighter, mainBout.blueFighterId, { index })).toMatchObject({
      wins: 9,
      winsByMethod: { koTko: 4, submission: 0 },
      rank: 1,
      rankings: [{ weightClass: 'Openweight', rank: 1 }],
    });
  },
);

test('revealing one bout shows its result, record, pick and video, but nothing of the whole event', async () => {
  const options = { revealedIds: [mainBout.id] };

  expect(await fetchMasked(api.getEvent, night.id, options)).toMatchObject({
    bouts: [
      { result: { method: 'submission' }, blueFighter: { wins: 10, rank: 1 } },
      { result: null, isHidden: true, blueFighter: { wins: 9 }, redFighter: { losses: 0 } },
    ],
  });
  expect(await fetchMasked(api.listMyPickHistory, null, options)).toMatchObject({
    items: [{ picks: [{ outcome: 'wrong_winner' }, { points: null, resultMethod: null }] }],
  });
  expect(await fetchMasked(api.getVideo, fightVideo.id, options)).not.toHaveProperty('isHidden');
  for (const [endpoint, id] of [
    [api.getVideo, night.streams[2].id],
    [api.getArticle, article.id],
    [api.getMyStanding, night.id],
    [api.getMyPoints, null],
  ] as const) {
    expect(await fetchMasked(endpoint, id, options), endpoint.path).toHaveProperty(
      'isHidden',
      true,
    );
  }
});

async function expectNothingMasked(revealedIds: string[]) {
  for (const [endpoint, id] of [
    [api.getEvent, night.id],
    [api.getFighter, mainBout.blueFighterId],
    [api.getArticle, article.id],
    [api.getMyPoints, null],
    [api.listRankings, null],
    [api.listVideos, null],
  ] as const) {
    expect(await fetchMasked(endpoint, id, { revealedIds }), endpoint.path).toEqual(
      await fan.call(endpoint, { params: { id } } as never),
    );
  }
}

test('nothing is masked once the event or all its bouts are revealed, or the event is old', async () => {
  await expectNothingMasked([night.id]);
  await expectNothingMasked([mainBout.id, openingBout.id]);
  await server.advanceTime(SPOILER_WINDOW_MS);
  await expectNothingMasked([]);
});
