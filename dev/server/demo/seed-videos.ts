import {
  addMs,
  DAY_MS,
  getFamilyName,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type VideoKind,
} from '@combat/domain';
import type { Events } from '@combat/server/database/generated-types';
import { endMediaAsset } from '@combat/server/modules/media';
import { createVideo, setEventStream } from '@combat/server/modules/videos';
import { type Selectable, sql } from 'kysely';

import type { SceneName } from './artwork/scenes';
import { appendClip, createClipAsset, storeClip } from './clip';
import type { DemoSeed } from './demo-seed';
import { getCyclicItem } from './random';
import { isWomensDivision } from './seed-fighters/roster';

/** Events this close to today get free promotional videos. */
const PROMOTION_PERIOD_MS = 20 * DAY_MS;
const SIGN_OFF_DURATION_MS = 7 * MINUTE_MS;

const QUOTES = [
  'Five rounds is where I live',
  'Nobody has seen my best yet',
  'I only need one opening',
  'This camp changed everything',
  'The pressure is a privilege',
  'I came here to finish it',
  'My city is coming with me',
];

interface DemoEvent extends Selectable<Events> {
  headlinerName: string;
  headlinerWeightClass: string | null;
  lastBoutEndedAt: Date | null;
}

interface FeaturePlan {
  title: string;
  kind: VideoKind;
  scene: SceneName;
  durationSec: number;
}

export async function seedVideos(seed: DemoSeed, newEventIds: string[]): Promise<void> {
  const { transaction, mediaStore, now } = seed;
  await storeClip(mediaStore);
  for (const [index, event] of (await listDemoEvents(seed, newEventIds)).entries()) {
    await seedFeed(seed, event);
    if (Math.abs(event.startsAt.getTime() - now.getTime()) < PROMOTION_PERIOD_MS)
      await seedFreeVideos(seed, event, index);
  }
  await seedFightThumbnails(seed, newEventIds);
  // Each asset ended before its videos were created, so these jobs would change nothing.
  await sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs where task_identifier = 'syncAssetVideos' and run_at >= ${now}
  `.execute(transaction);
}

function listDemoEvents({ transaction }: DemoSeed, eventIds: string[]): Promise<DemoEvent[]> {
  return transaction
    .selectFrom('events')
    .innerJoin('bouts', (join) => join.onRef('eventId', '=', 'events.id').on('cardOrder', '=', 1))
    .innerJoin('fighters', 'fighters.id', 'blueFighterId')
    .selectAll('events')
    .select(['fighters.name as headlinerName', 'fighters.weightClass as headlinerWeightClass'])
    .select('bouts.endedAt as lastBoutEndedAt')
    .where(sql<boolean>`events.id = any(${eventIds})`)
    .where('events.status', '<>', 'cancelled')
    .orderBy('startsAt')
    .execute();
}

/** Streams, replays, chapters and fight videos all follow from the feed and the card. */
async function seedFeed({ transaction, now }: DemoSeed, event: DemoEvent): Promise<void> {
  const assetId = await createClipAsset(transaction, { name: event.name, source: 'broadcast' });
  const startMs = event.startsAt.getTime();
  if (event.lastBoutEndedAt) {
    const endMs = event.lastBoutEndedAt.getTime() + SIGN_OFF_DURATION_MS;
    await appendClip(transaction, assetId, { startMs, endMs }, 'archive');
    await endMediaAsset(transaction, assetId);
  } else {
    await appendClip(transaction, assetId, { startMs, endMs: now.getTime() });
  }
  await setEventStream(transaction, event.id, assetId);
}

/** Without a thumbnail of its own, every fight would show its event's poster. */
async function seedFightThumbnails(
  { transaction, artwork }: DemoSeed,
  eventIds: string[],
): Promise<void> {
  const fights = await transaction
    .selectFrom('videos')
    .innerJoin('bouts', 'bouts.id', 'boutId')
    .select(['videos.id', 'weightClass'])
    .where(sql<boolean>`videos.event_id = any(${eventIds})`)
    .orderBy('startsAt')
    .execute();
  const imageUrls = await Promise.all(
    fights.map(({ weightClass }, index) =>
      artwork.getImageUrl(isWomensDivision(weightClass) ? 'femaleFaceoff' : 'faceoff', index),
    ),
  );
  await sql`
    update videos set image_url = url
    from unnest(${fights.map((fight) => fight.id)}::uuid[], ${imageUrls}::text[]) as images (video_id, url)
    where id = video_id
  `.execute(transaction);
}

async function seedFreeVideos(seed: DemoSeed, event: DemoEvent, eventIndex: number): Promise<void> {
  const { transaction, artwork, now } = seed;
  const latestMs = Math.min(event.startsAt.getTime(), now.getTime()) - (eventIndex % 5) * HOUR_MS;
  for (const [index, plan] of planFreeVideos(event, eventIndex).entries()) {
    const { title, kind, scene, durationSec } = plan;
    const startsAt = addMs(latestMs, -(6 + index * 17) * HOUR_MS);
    const startMs = startsAt.getTime();
    const name = `${event.name}: ${title}`;
    const assetId = await createClipAsset(transaction, { name, source: 'upload' });
    await appendClip(
      transaction,
      assetId,
      { startMs, endMs: startMs + durationSec * SECOND_MS },
      'archive',
    );
    await endMediaAsset(transaction, assetId);
    await createVideo(transaction, {
      title,
      kind,
      assetId,
      startsAt,
      access: 'free',
      eventId: event.id,
      promotionId: event.promotionId,
      discipline: event.discipline,
      imageUrl: await artwork.getImageUrl(scene, eventIndex),
    });
  }
}

function planFreeVideos(event: DemoEvent, eventIndex: number): FeaturePlan[] {
  const variationSec = (eventIndex * 53) % 240;
  return [
    {
      title: `${getFamilyName(event.headlinerName)}: “${getCyclicItem(QUOTES, eventIndex)}”`,
      kind: 'interview',
      scene: isWomensDivision(event.headlinerWeightClass) ? 'femaleSolo' : 'solo',
      durationSec: 250 + variationSec,
    },
    eventIndex % 2 === 0
      ? {
          title: 'Press conference',
          kind: 'press',
          scene: 'belt',
          durationSec: 1900 + variationSec,
        }
      : {
          title: 'Ceremonial weigh-in',
          kind: 'press',
          scene: 'weighIn',
          durationSec: 1100 + variationSec,
        },
  ];
}
