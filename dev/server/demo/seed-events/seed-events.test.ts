import { listEvents } from '@combat/contract';
import { DAY_MS, findLiveBout, HOUR_MS, MINUTE_MS, toEpochMs } from '@combat/domain';
import { publishChange } from '@combat/server/database/changes';
import { expect, test } from 'vitest';

import { advanceClock } from '../../../../test/support/clock';
import { editEvent, fetchEvent, postResult } from '../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { seedFighters } from '../seed-fighters';
import { seedEvents } from '.';

const server = await setUpTestServer();

async function runSeed({ isFirstRun = false } = {}) {
  const eventIds = await server.database.transaction().execute(async (transaction) => {
    const seed = {
      transaction,
      isFirstRun,
      now: new Date(),
      mediaStore: server.context.mediaStore,
      artwork: { getImageUrl: () => Promise.resolve(`/images/${'0'.repeat(32)}/full.webp`) },
    };
    if (isFirstRun) await seedFighters(seed);
    await publishChange(transaction, ['events']);
    return seedEvents(seed);
  });
  await server.context.changes.flush();
  return eventIds;
}

async function loadUpcomingEvents() {
  const { items } = await server.guest.call(listEvents, { query: { period: 'upcoming' } });
  return Promise.all(items.map(({ id }) => fetchEvent(server, id)));
}

async function expectLiveAndUpcomingEvents() {
  const [liveEvent, ...laterEvents] = await loadUpcomingEvents();
  const [, prelims, mainCard] = liveEvent!.segments;
  expect(liveEvent!.status).toBe('live');
  expect(liveEvent!.bouts.filter((bout) => bout.endedAt)).toHaveLength(5);
  expect(findLiveBout(liveEvent!.bouts)?.segmentId).toBe(prelims!.id);
  expect([prelims!.channel, mainCard!.channel]).toEqual(['subscription', 'ppv']);
  expect((toEpochMs(mainCard!.broadcastAt) - Date.now()) / HOUR_MS).toBeCloseTo(2, 0);
  expect(laterEvents.map(({ status }) => status)).not.toContain('live');
  expect(toEpochMs(laterEvents[0]!.startsAt)).toBeGreaterThan(Date.now() + 2 * DAY_MS);
  return liveEvent!;
}

test('every start has a live event and upcoming ones, and keeps what a user changed', async () => {
  expect(await runSeed({ isFirstRun: true })).toHaveLength(33);
  const firstLiveEvent = await expectLiveAndUpcomingEvents();
  const bookedIds = (await loadUpcomingEvents())
    .filter(({ status }) => status !== 'cancelled')
    .flatMap(({ bouts }) => bouts.flatMap((bout) => [bout.redFighterId, bout.blueFighterId]));
  expect(new Set(bookedIds).size).toBe(bookedIds.length);

  const mainBout = firstLiveEvent.bouts[0]!;
  await editEvent(server, firstLiveEvent.id, () => ({ name: 'Renamed' }));
  await postResult(server, mainBout.id, { winnerId: mainBout.blueFighterId });
  advanceClock(10 * MINUTE_MS);
  expect(await runSeed()).toEqual([]);

  advanceClock(60 * DAY_MS);
  await runSeed();
  expect((await expectLiveAndUpcomingEvents()).id).not.toBe(firstLiveEvent.id);
  const staleEvent = await fetchEvent(server, firstLiveEvent.id);
  expect(staleEvent).toMatchObject({ name: 'Renamed', status: 'completed' });
  expect(staleEvent.bouts.filter((bout) => !bout.result)).toEqual([]);
  expect(staleEvent.bouts[0]!.result?.winnerId).toBe(mainBout.blueFighterId);
});
