import { addMs, HOUR_MS } from '@combat/domain';

import type { SceneName } from './artwork/scenes';
import type { DemoSeed } from './demo-seed';

const MAX_GALLERY_COUNT = 8;
const PHOTOS_PER_PRESENTER = 3;

const GALLERY_PHOTOS: [SceneName, string][] = [
  ['arena', 'A full house ten minutes before the first walkout'],
  ['weighIn', 'On the scale with 200 grams to spare'],
  ['faceoff', 'The headliners meet for the last time before the bell'],
  ['solo', 'A quiet moment in the tunnel'],
  ['belt', 'The belt arrives at cageside'],
  ['faceoff', 'Neither co-main fighter would look away first'],
  ['arena', 'The lights go down for the main card'],
  ['solo', 'Final instructions from the corner'],
  ['weighIn', 'Ceremonial weigh-ins drew a crowd of their own'],
];

const PRESENTERS = [
  {
    name: 'Amara Nwosu',
    hometown: 'Manchester, England',
    heightCm: 175,
    facts: [
      'Has carried the round card at 64 events',
      'Holds a purple belt in Brazilian jiu-jitsu',
      'Studies physiotherapy between fight weeks',
    ],
  },
  {
    name: 'Inês Carvalho',
    hometown: 'Porto, Portugal',
    heightCm: 170,
    facts: [
      'Speaks four languages, and interprets at press conferences',
      'Surfs every morning when she is at home',
      'Joined the team after hosting a fan festival',
    ],
  },
  {
    name: 'Hana Morita',
    hometown: 'Osaka, Japan',
    heightCm: 166,
    facts: [
      'A former national junior karate medallist',
      'Designs the team’s jackets',
      'Keeps a ticket stub from every arena',
    ],
  },
  {
    name: 'Zofia Lis',
    hometown: 'Gdańsk, Poland',
    heightCm: 178,
    facts: [
      'Danced with a touring company for six years',
      'Presents the weigh-in show',
      'Has run three marathons',
    ],
  },
];

export async function seedPhotos(seed: DemoSeed): Promise<void> {
  if (!seed.isFirstRun) return;
  await seedGalleries(seed);
  await seedPresenters(seed);
}

async function seedGalleries({ transaction, artwork }: DemoSeed): Promise<void> {
  const events = await transaction
    .selectFrom('events')
    .select(['id', 'name', 'startsAt'])
    .where('status', '=', 'completed')
    .orderBy('startsAt', 'desc')
    .limit(MAX_GALLERY_COUNT)
    .execute();
  for (const [eventIndex, event] of events.entries()) {
    // Each gallery starts at another photo, so that the covers differ.
    const descriptions = [
      ...GALLERY_PHOTOS.slice(eventIndex),
      ...GALLERY_PHOTOS.slice(0, eventIndex),
    ];
    const photos = await Promise.all(
      descriptions.map(async ([scene, caption], index) => ({
        url: await artwork.getImageUrl(scene, eventIndex + index),
        caption,
      })),
    );
    await transaction
      .insertInto('galleries')
      .values({
        title: `${event.name} in pictures`,
        eventId: event.id,
        containsResults: true,
        photos: JSON.stringify(photos),
        publishedAt: addMs(event.startsAt, 8 * HOUR_MS),
      })
      .execute();
  }
}

async function seedPresenters({ transaction, artwork }: DemoSeed): Promise<void> {
  for (const [presenterIndex, presenter] of PRESENTERS.entries()) {
    const photoUrls = await Promise.all(
      Array.from({ length: PHOTOS_PER_PRESENTER }, (_, index) =>
        artwork.getImageUrl('presenter', presenterIndex + index * PRESENTERS.length),
      ),
    );
    await transaction
      .insertInto('presenters')
      .values({ ...presenter, photoUrls })
      .execute();
  }
}
