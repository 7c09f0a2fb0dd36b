import { randomUUID } from 'node:crypto';

import type { AdminListQuery } from '@combat/contract/admin';
import { type Selectable, sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database } from '../../database/connection';
import type { MediaAssets, MediaSource } from '../../database/generated-types';
import { matchSubstring } from '../../database/like-pattern';
import type { MediaStore } from '../../interfaces/media-store';
import { enqueueJob } from '../../jobs/enqueue-job';

export interface Rendition {
  /** Lower-case letters and digits, such as `720p`. */
  name: string;
  width: number;
  height: number;
  /** Peak bits per second. */
  bandwidth: number;
  /** RFC 6381 codecs, such as `avc1.64001f,mp4a.40.2`. */
  codecs: string;
}

export interface CaptionTrack {
  /** A BCP 47 tag. */
  language: string;
  label: string;
}

export interface MediaAsset {
  id: string;
  directory: string;
}

interface NewMediaAsset {
  /** Shown to staff in pickers. */
  name: string;
  source: MediaSource;
  renditions?: readonly Rendition[];
  /** A directory whose files the asset shares with others. Deleting the asset leaves them. */
  sharedDirectory?: string;
}

export function getAssetDirectory(assetId: string): string {
  return `assets/${assetId}`;
}

export function getMediaSegmentKey(
  directory: string,
  renditionName: string,
  fileName: string,
): string {
  return `${directory}/${renditionName}/${fileName}`;
}

export function getCaptionsKey(assetId: string, language: string): string {
  return `${getAssetDirectory(assetId)}/captions/${language}.vtt`;
}

export async function createMediaAsset(
  transaction: Database,
  { name, source, renditions = [], sharedDirectory }: NewMediaAsset,
): Promise<MediaAsset> {
  const id = randomUUID();
  const directory = sharedDirectory ?? getAssetDirectory(id);
  await transaction
    .insertInto('mediaAssets')
    .values({ id, name, source, directory, createdAt: new Date() })
    .execute();
  if (renditions.length > 0) await setRenditions(transaction, id, renditions);
  return { id, directory };
}

/** Call it before the first media segment is appended: each one must exist in every rendition. */
export async function setRenditions(
  transaction: Database,
  assetId: string,
  renditions: readonly Rendition[],
): Promise<void> {
  await transaction.deleteFrom('mediaRenditions').where('assetId', '=', assetId).execute();
  await transaction
    .insertInto('mediaRenditions')
    .values(
      renditions.map(({ name, width, height, bandwidth, codecs }) => ({
        assetId,
        name,
        width,
        height,
        bandwidth,
        codecs,
      })),
    )
    .execute();
}

/** Adds or replaces a caption track. Store its WebVTT file at `getCaptionsKey` first. */
export async function attachCaptions(
  transaction: Database,
  assetId: string,
  { language, label }: CaptionTrack,
): Promise<void> {
  await transaction
    .insertInto('mediaCaptions')
    .values({ assetId, language, label })
    .onConflict((conflict) => conflict.columns(['assetId', 'language']).doUpdateSet({ label }))
    .execute();
  await enqueueJob(transaction, 'syncAssetVideos', { assetId });
}

/** Marks the asset complete, which ends its playlists and turns its live streams into replays. */
export async function endMediaAsset(
  transaction: Database,
  assetId: string,
  { posterUrl }: { posterUrl?: string } = {},
): Promise<void> {
  await transaction
    .updateTable('mediaAssets')
    .set({ endedAt: new Date(), posterUrl })
    .where('id', '=', assetId)
    .execute();
  await enqueueJob(transaction, 'syncAssetVideos', { assetId });
}

/** Fails with a foreign key violation, before any file is deleted, while a video uses the asset. */
export async function deleteMediaAsset(
  database: Database,
  mediaStore: MediaStore,
  assetId: string,
): Promise<void> {
  await database.deleteFrom('mediaAssets').where('id', '=', assetId).execute();
  await mediaStore.deleteDirectory(getAssetDirectory(assetId));
}

export function listMediaAssets(
  database: Database,
  query: AdminListQuery & { source?: MediaSource },
): Promise<{ items: (Selectable<MediaAssets> & { videoCount: number })[]; total: number }> {
  let selection = database
    .selectFrom('mediaAssets')
    .selectAll()
    .select(
      sql<number>`(select count(*) from videos where asset_id = media_assets.id)`.as('videoCount'),
    )
    .where(matchSubstring('name', query.q));
  if (query.source) selection = selection.where('source', '=', query.source);
  return selectAdminList(database, selection, query);
}
