import {
  getPickGame,
  listArticles,
  listEvents,
  listLeaderboardEntries,
  listVenues,
} from '@combat/contract';
import { DAY_MS, HOUR_MS, toEpochMs } from '@combat/domain';
import { expect, test } from 'vitest';

import { advanceClock } from '../../../test/support/clock';
import { createSubscriber } from '../../../test/support/factories/videos';
import { startPlayback } from '../../../test/support/hls-client';
import { setUpTestServer } from '../../../test/support/server-fixture';
import { seedDemoData } from '.';

const server = await setUpTestServer();
await seedDemoData(server.context);

test(
  'a start 200 days later has a live stream, news, a new season, and an upcoming event with streams, tickets and venues',
  { timeout: 180_000 },
  async () => {
    advanceClock(200 * DAY_MS);
    await seedDemoData(server.context);
    await server.runDueJobs();

    const { guest } = server;
    const [liveEvent, nextEvent] = (await guest.call(listEvents, { query: {} })).items;
    expect(liveEvent!.status).toBe('live');
    const playback = await startPlayback(
      await createSubscriber(server),
      liveEvent!.segments[1]!.streamId!,
    );
    expect(await playback.fetchStatus()).toBe(200);

    expect(nextEvent).toMatchObject({ status: 'scheduled', ticketsOnSale: true });
    expect(nextEvent!.segments.map(({ streamId }) => streamId !== null)).toEqual([
      true,
      true,
      true,
    ]);
    const venues = await guest.call(listVenues, { query: { lat: 38.72, lng: -9.14 } });
    expect(venues.items.flatMap(({ eventIds }) => eventIds)).toContain(nextEvent!.id);

    const [article] = (await guest.call(listArticles, { query: {} })).items;
    expect(toEpochMs(article!.publishedAt)).toBeGreaterThan(Date.now() - HOUR_MS);

    const { seasons } = await guest.call(getPickGame);
    expect(seasons).toHaveLength(2);
    const leaderboard = await guest.call(listLeaderboardEntries, {
      params: seasons[0]!,
      query: {},
    });
    expect(leaderboard.items).not.toEqual([]);
  },
);
