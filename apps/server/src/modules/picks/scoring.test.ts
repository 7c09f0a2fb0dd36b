import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import {
  addMs,
  CORNERS,
  DAY_MS,
  isWinningMethod,
  PICK_METHODS,
  RESULT_METHODS,
  SEGMENT_KINDS,
} from '@combat/domain';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createEventWithCard,
  createFighter,
  editBout,
  editEvent,
} from '../../../../../test/support/factories/events';
import { createSeason, getStanding, submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { enqueueJob } from '../../jobs/enqueue-job';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

const FAN_COUNT = 4;
const BOUT_COUNT = 3;

const choiceArbitrary = fc.record({
  corner: fc.constantFrom(...CORNERS),
  method: fc.constantFrom(...PICK_METHODS),
  resultMethod: fc.constantFrom(...PICK_METHODS, ...RESULT_METHODS),
  segmentKind: fc.constantFrom(...SEGMENT_KINDS),
  fanIndex: fc.nat(FAN_COUNT - 1),
});
type Choice = typeof choiceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Game = Awaited<ReturnType<typeof createGame>>;
type Operation = (game: Game, bout: api.Bout, choice: Choice) => Promise<unknown>;

let gameCount = 0;

/** Two events in a one-day season. Each game has its own dates, because seasons cannot overlap. */
async function createGame() {
  const seasonDate = addMs(Date.now(), 5 * ++gameCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
  const startsAt = new Date(`${seasonDate}T12:00:00Z`);
  const events = [
    await createEventWithCard(server, { startsAt }),
    await createEventWithCard(server, { startsAt }),
  ];
  return {
    seasonDates: { startsOn: seasonDate, endsOn: seasonDate },
    season: await createSeason(server, { startsOn: seasonDate, endsOn: seasonDate }),
    startsAt,
    events,
    bouts: [...events[0].bouts.slice(0, BOUT_COUNT - 1), events[1].bouts[0]],
    fans: await Promise.all(
      range(FAN_COUNT).map((index) => server.createUser({ displayName: `Fan ${index}` })),
    ),
    /** The model: accepted picks by bout id and user id. A replacement clears a bout's picks. */
    picks: new Map<string, Map<string, { winnerId: string; method: string }>>(),
  };
}

const OPERATIONS = {
  async savePick(game, bout, { fanIndex, corner, method }) {
    const fan = game.fans[fanIndex % game.fans.length];
    await submitPick(fan, bout, corner, method);
    const boutPicks = game.picks.get(bout.id) ?? new Map();
    game.picks.set(
      bout.id,
      boutPicks.set(fan.id, { winnerId: bout[`${corner}FighterId`], method }),
    );
  },
  postResult: (_, bout, { corner, resultMethod: method }) =>
    editor.call(adminApi.postBoutResult, {
      params: bout,
      body: { method, winnerId: isWinningMethod(method) ? bout[`${corner}FighterId`] : null },
    }),
  removeResult: (_, bout) => editor.call(adminApi.removeBoutResult, { params: bout }),
  reopenPicks: (_, bout) => editor.call(adminApi.reopenBoutPicks, { params: bout }),
  /** Between two runs of the job, the picks change and the result ends up the same. */
  async repeatResultWithNewPick(game, bout, choice) {
    if (!bout.result) return;
    await editor.call(adminApi.removeBoutResult, { params: bout });
    await editBout(server, bout, { segmentKind: null });
    await editor.call(adminApi.reopenBoutPicks, { params: bout });
    await OPERATIONS.savePick(game, bout, choice);
    await editor.call(adminApi.postBoutResult, {
      params: bout,
      body: bout.result as adminApi.BoutResultInput,
    });
  },
  async replaceOpponent(game, bout, { corner }) {
    await editBout(server, bout, { [`${corner}FighterId`]: (await createFighter(server)).id });
    game.picks.delete(bout.id);
  },
  swapCorners: (_, bout) =>
    editBout(server, bout, { redFighterId: bout.blueFighterId, blueFighterId: bout.redFighterId }),
  moveBout: (_, bout, { segmentKind }) => editBout(server, bout, { segmentKind }),
  toggleBoutCancellation: (_, bout) =>
    editBout(server, bout, { isCancelled: bout.status !== 'cancelled' }),
  async toggleEventCancellation(_, bout) {
    const event = await getEvent({ id: bout.eventId });
    await editor.call(adminApi.setEventStatus, {
      params: event,
      body: { status: event.status === 'cancelled' ? 'scheduled' : 'cancelled' },
    });
  },
  toggleEventSeason: (game, bout) =>
    editEvent(server, bout.eventId, ({ startsAt }) => ({
      startsAt: addMs(
        game.startsAt,
        startsAt === game.startsAt.toISOString() ? -DAY_MS : 0,
      ).toISOString(),
    })),
  async recreateSeason(game) {
    await server.fetch(`/v1/admin/seasons/${game.season.id}`, {
      method: 'DELETE',
      token: editor.token,
    });
    game.season = await createSeason(server, game.seasonDates);
  },
  async mergeFighter(game, bout, { corner }) {
    const duplicateId = bout[`${corner}FighterId`];
    const survivor = await createFighter(server);
    await editor.call(adminApi.mergeFighters, { params: survivor, body: { duplicateId } });
    for (const pick of game.picks.get(bout.id)?.values() ?? []) {
      if (pick.winnerId === duplicateId) pick.winnerId = survivor.id;
    }
  },
  async deleteAccount({ fans }, _, { fanIndex }) {
    if (fans.length > 1) await fans.splice(fanIndex % fans.length, 1)[0].call(api.deleteMe);
  },
  repeatJob: (_, { eventId }) => enqueueJob(server.database, 'scoreEvent', { eventId }),
} satisfies Record<string, Operation>;

const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

const stepArbitrary = fc.record({
  operationName: fc.oneof(
    { weight: 1, arbitrary: fc.constant('postResult' as const) },
    { weight: 2, arbitrary: fc.constantFrom(...OPERATION_NAMES) },
  ),
  boutIndex: fc.nat(BOUT_COUNT - 1),
  choice: choiceArbitrary,
  shouldRunJobs: fc.boolean(),
});

function getEvent({ id }: { id: string }) {
  return server.guest.call(api.getEvent, { params: { id } });
}

/** A random step may be impossible in the current state, such as a pick on a locked bout. */
function ignoreConflict(error: unknown) {
  if (!(error instanceof api.ApiError && error.status === 409)) throw error;
}

function computePoints(game: Game, userId: string, events: api.FightEvent[]) {
  const bouts = events
    .filter((event) => event.status !== 'cancelled')
    .flatMap((event) => event.bouts);
  return sumBy(bouts, ({ id, result }) => {
    const pick = game.picks.get(id)?.get(userId);
    if (!pick || pick.winnerId !== result?.winnerId) return 0;
    return pick.method === result.method ? 15 : 10;
  });
}

async function assertLeaderboard(
  game: Game,
  leaderboard: { id: string },
  events: api.FightEvent[],
) {
  const totals = game.fans.map((fan) => computePoints(game, fan.id, events));
  const rankedTotals = totals.filter((points) => points > 0).sort((left, right) => right - left);
  const getRank = (points: number) => (points > 0 ? rankedTotals.indexOf(points) + 1 : null);

  const standings = await Promise.all(game.fans.map((fan) => getStanding(fan, leaderboard)));
  const { items } = await server.guest.call(api.listLeaderboardEntries, {
    params: leaderboard,
    query: {},
  });

  expect(standings).toMatchObject(
    totals.map((points) => ({
      points,
      rank: getRank(points),
      rankedPlayerCount: rankedTotals.length,
    })),
  );
  expect(items).toEqual(
    rankedTotals.map((points, index) => ({
      points,
      rank: getRank(points),
      position: index + 1,
      displayName: standings.find((standing) => standing.position === index + 1)?.displayName,
    })),
  );
}

async function runJobsAndAssertScores(game: Game) {
  await server.runDueJobs();
  const events = await Promise.all(game.events.map(getEvent));
  const seasonEvents = events.filter((event) => event.startsAt === game.startsAt.toISOString());
  await Promise.all([
    assertLeaderboard(game, game.season, seasonEvents),
    ...events.map((event) => assertLeaderboard(game, event, [event])),
    ...game.fans.map(async (fan) => {
      expect((await fan.call(api.getMyPoints)).totalPoints).toBe(
        computePoints(game, fan.id, events),
      );
    }),
  ]);
}

test(
  'after any sequence of changes, totals and ranks equal a computation from scratch',
  { timeout: 300_000 },
  async () => {
    const pickCount = FAN_COUNT * BOUT_COUNT;
    const property = fc.asyncProperty(
      fc.array(choiceArbitrary, { minLength: pickCount, maxLength: pickCount }),
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      async (initialChoices, steps) => {
        const game = await createGame();
        async function runOperation(operation: Operation, boutIndex: number, choice: Choice) {
          const { id, eventId } = game.bouts[boutIndex];
          const { bouts } = await getEvent({ id: eventId });
          await operation(
            game,
            bouts.find((bout) => bout.id === id),
            choice,
          );
        }

        for (const [index, choice] of initialChoices.entries()) {
          await runOperation(OPERATIONS.savePick, index % BOUT_COUNT, {
            ...choice,
            fanIndex: Math.floor(index / BOUT_COUNT),
          });
        }
        for (const { operationName, boutIndex, choice, shouldRunJobs } of steps) {
          await runOperation(OPERATIONS[operationName], boutIndex, choice).catch(ignoreConflict);
          if (shouldRunJobs) await runJobsAndAssertScores(game);
        }
        await runJobsAndAssertScores(game);
      },
    );

    await fc.assert(property, { seed: 301, numRuns: 10, unbiased: true, endOnFailure: true });
  },
);
