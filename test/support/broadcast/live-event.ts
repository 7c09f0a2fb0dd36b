import { randomUUID } from 'node:crypto';

import { createPlaybackSession } from '@combat/contract';
import { createBroadcast } from '@combat/contract/admin';
import { addMs, HOUR_MS } from '@combat/domain';
import { findLastMediaSegment } from '@combat/server/modules/media';
import { expect } from '@playwright/test';

import { createPromotion } from '../factories/events';
import type { Deployment, DeploymentUser } from './deployment';

/** Creates an event and its broadcast. The prelims have started; the pay-per-view is in an hour. */
export async function createLiveEvent({ database, admin }: Deployment) {
  const name = `Event ${randomUUID().slice(0, 8)}`;
  const startsAt = new Date();
  const { id: promotionId } = await createPromotion({ database }, name);
  const { id: eventId } = await database
    .insertInto('events')
    .values({ name, promotionId, startsAt, status: 'live', ppvProductId: randomUUID() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('segments')
    .values([
      { eventId, kind: 'prelims', channel: 'subscription', broadcastAt: startsAt },
      { eventId, kind: 'main', channel: 'ppv', broadcastAt: addMs(startsAt, HOUR_MS) },
    ])
    .execute();
  const broadcast = await admin.call(createBroadcast, { body: { eventId } });
  const loadStream = (access: 'subscription' | 'ppv') =>
    database
      .selectFrom('videos')
      .select(['id', 'title', 'segmentId'])
      .where((builder) => builder.and({ eventId, access }))
      .executeTakeFirstOrThrow();
  return { broadcast, prelims: await loadStream('subscription'), main: await loadStream('ppv') };
}

export async function waitForMediaSegments(
  { database }: Deployment,
  { assetId }: { assetId: string },
  newSegmentCount: number,
) {
  const getSequence = async () => (await findLastMediaSegment(database, assetId))?.sequence ?? -1;
  const expectedSequence = (await getSequence()) + newSegmentCount;
  await expect
    .poll(getSequence, { timeout: 90_000, intervals: [200] })
    .toBeGreaterThanOrEqual(expectedSequence);
}

function parsePlaylistUrls(playlist: string, playlistUrl: string) {
  return (playlist.match(/^[^#\n].*$/gm) ?? []).map((uri) => new URL(uri, playlistUrl).href);
}

export async function fetchPlaylistUrls(deployment: Deployment, playlistUrl: string) {
  const response = await deployment.fetch(playlistUrl);
  if (!response.ok) throw new Error(`The playlist request returned status ${response.status}`);
  return parsePlaylistUrls(await response.text(), playlistUrl) as [string, ...string[]];
}

/** Opens a playback session, and returns the URL of each rendition's playlist, smallest first. */
export async function openRenditions(deployment: Deployment, fan: DeploymentUser, videoId: string) {
  const { hlsUrl } = await fan.call(createPlaybackSession, { params: { id: videoId }, body: {} });
  return fetchPlaylistUrls(deployment, hlsUrl);
}
