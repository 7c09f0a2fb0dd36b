import * as adminApi from '@combat/contract/admin';
import { addMs, type Corner, DAY_MS, foldText, MINUTE_MS } from '@combat/domain';
import { publishChange } from '@combat/server/database/changes';

import type { TestServer, TestUser } from '../test-server';
import { postResult } from './events';
import { createContest } from './picks';
import { createStreamedEvent } from './videos';

const DIVISION = 'Openweight';
const BOUT_INTERVAL_MS = 10 * MINUTE_MS;

/** In card order. */
const MATCHUPS = [
  { red: 'Aaron Abara', blue: 'Abel Acosta' },
  { red: 'Adam Adler', blue: 'Aden Agnew' },
];

const FINISHES = {
  red: { method: 'ko_tko', round: 1, time: '0:42', durationMs: 2 * MINUTE_MS },
  blue: { method: 'submission', round: 2, time: '3:15', durationMs: 9 * MINUTE_MS },
} as const;

type FightNight = Awaited<ReturnType<typeof startFightNight>>;

/** A live event with fixed names and two bouts in its first stream. `fan` has picked red in both. */
export async function startFightNight(server: TestServer, fan: TestUser, startsAt: Date) {
  const { database } = server;
  const event = await createStreamedEvent(server, {
    name: 'Midnight Open',
    startsAt,
    elapsedMs: Date.now() - startsAt.getTime(),
  });
  const bouts = event.bouts.slice(0, MATCHUPS.length);
  await database.deleteFrom('bouts').where('id', '=', event.bouts[2].id).execute();
  await database
    .updateTable('bouts')
    .set({ segmentId: event.segments[2].id })
    .where('eventId', '=', event.id)
    .execute();
  const division = await database
    .insertInto('divisions')
    .values({ name: DIVISION, sortOrder: 99 })
    .returningAll()
    .executeTakeFirstOrThrow();

  for (const [index, bout] of bouts.entries()) {
    for (const [corner, name] of Object.entries(MATCHUPS[index])) {
      await database
        .updateTable('fighters')
        .set({
          name,
          searchText: foldText(name),
          weightClass: DIVISION,
          baseWins: 9,
          baseKoWins: 4,
        })
        .where('id', '=', bout[`${corner as Corner}FighterId`])
        .execute();
    }
    const pick = { userId: fan.id, boutId: bout.id, winnerId: bout.redFighterId };
    await database
      .insertInto('picks')
      .values({ ...pick, method: 'ko_tko', matchupVersion: 1, pickedAt: startsAt })
      .execute();
  }
  const admin = await server.createUser({ staffRole: 'admin' });
  const night = { ...event, bouts, division, admin };
  await publishRanking(night, addMs(startsAt, -30 * DAY_MS), 'red');
  await publishChange(database, ['events', 'fighters']);
  await server.context.changes.flush();
  return night;
}

/** Lets `corner` win every bout, then publishes a ranking, a report, a gallery and the prizes. */
export async function finishFightNight(server: TestServer, night: FightNight, corner: Corner) {
  const { database } = server;
  const { id: eventId, admin, startsAt } = night;
  const { durationMs, ...finish } = FINISHES[corner];
  for (const [index, bout] of night.bouts.toReversed().entries()) {
    const startedAt = addMs(startsAt, MINUTE_MS + index * (durationMs + BOUT_INTERVAL_MS));
    await database
      .updateTable('bouts')
      .set({ startedAt, endedAt: addMs(startedAt, durationMs) })
      .where('id', '=', bout.id)
      .execute();
    await postResult(server, bout.id, { ...finish, winnerId: bout[`${corner}FighterId`] });
  }
  await admin.call(adminApi.setEventStatus, { params: night, body: { status: 'completed' } });
  await server.runDueJobs();
  await admin.call(adminApi.closeContest, { params: await createContest(server, { eventId }) });
  await publishRanking(night, startsAt, corner);

  const title = `${MATCHUPS[0][corner]} takes the belt`;
  const coverage = { title, eventId, containsResults: true };
  const article = await database
    .insertInto('articles')
    .values({
      ...coverage,
      body: `${title}.`,
      fighterIds: [String(night.bouts[0][`${corner}FighterId`])],
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await admin.call(adminApi.publishArticle, {
    params: article,
    body: { rowVersion: article.rowVersion, isAlertRequested: true },
  });
  const publishedAt = addMs(startsAt, 30 * MINUTE_MS);
  await database
    .updateTable('articles')
    .set({ publishedAt })
    .where('id', '=', article.id)
    .execute();
  const photos = JSON.stringify([{ url: `/images/${'0'.repeat(32)}/full.webp`, caption: title }]);
  const gallery = await database
    .insertInto('galleries')
    .values({ ...coverage, photos, publishedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await publishChange(database, ['articles', 'galleries']);
  await server.runDueJobs();
  const fightVideo = await database
    .selectFrom('videos')
    .select('id')
    .where('boutId', '=', night.bouts[0].id)
    .executeTakeFirstOrThrow();
  return { article, gallery, fightVideo };
}

function publishRanking({ admin, bouts, division }: RankedNight, date: Date, champion: Corner) {
  const entries = (['red', 'blue'] as const).map((corner) => ({
    fighterId: String(bouts[0][`${corner}FighterId`]),
    rank: corner === champion ? 0 : 1,
    isInterim: false,
  }));
  return admin.call(adminApi.createRankingList, {
    body: { divisionId: division.id, publishedOn: date.toISOString().slice(0, 10), entries },
  });
}

interface RankedNight {
  admin: TestUser;
  bouts: { redFighterId: string; blueFighterId: string | null }[];
  division: { id: string };
}
