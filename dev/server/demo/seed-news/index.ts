import { getEvent } from '@combat/contract';
import { addMs, HOUR_MS } from '@combat/domain';
import type { Articles } from '@combat/server/database/generated-types';
import { loadFightEvent } from '@combat/server/modules/events';
import type { Insertable } from 'kysely';

import type { DemoSeed } from '../demo-seed';
import { writeEventStories } from './event-stories';
import { FEATURES } from './features';

/** Older events have no coverage. */
const COVERED_EVENT_COUNT = 21;

/** `newEventIds` is oldest first. */
export async function seedNews(seed: DemoSeed, newEventIds: string[]): Promise<void> {
  const articles = seed.isFirstRun ? await createFeatureRows(seed) : [];
  for (const [eventIndex, eventId] of newEventIds.slice(-COVERED_EVENT_COUNT).entries()) {
    articles.push(...(await createCoverageRows(seed, eventId, eventIndex)));
  }
  if (articles.length > 0) await seed.transaction.insertInto('articles').values(articles).execute();
}

async function createFeatureRows({
  transaction,
  artwork,
  now,
}: DemoSeed): Promise<Insertable<Articles>[]> {
  const fighters = await transaction.selectFrom('fighters').select(['id', 'name']).execute();
  const idsByName = new Map(fighters.map(({ id, name }) => [name, id]));
  return Promise.all(
    FEATURES.map(async ({ title, tag, ageHours, image, fighterNames, blocks }) => ({
      title,
      body: blocks.join('\n\n'),
      tags: [tag],
      imageUrl: await artwork.getImageUrl(...image),
      fighterIds: fighterNames.flatMap((name) => idsByName.get(name) ?? []),
      publishedAt: addMs(now, -ageHours * HOUR_MS),
    })),
  );
}

async function createCoverageRows(
  { transaction, artwork, now }: DemoSeed,
  eventId: string,
  eventIndex: number,
): Promise<Insertable<Articles>[]> {
  const event = getEvent.response.parse(await loadFightEvent(transaction, eventId));
  const [mainBout] = event.bouts;
  if (!mainBout?.blueFighter) return [];
  const { redFighter: red, blueFighter: blue } = mainBout;
  const arenaImageUrl = await artwork.getImageUrl('arena', eventIndex);
  const stories = writeEventStories({ event, mainBout, red, blue, arenaImageUrl, eventIndex, now });
  return Promise.all(
    stories.map(async ({ tag, image, blocks, ...story }) => ({
      ...story,
      body: blocks.join('\n\n'),
      tags: [tag],
      imageUrl: image ? await artwork.getImageUrl(...image) : event.imageUrl,
      fighterIds: [red.id, blue.id],
      eventId,
    })),
  );
}
