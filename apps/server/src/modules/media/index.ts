import * as api from '@combat/contract/admin';

import type { ServerModule } from '../../server-module';
import { deleteUnusedAsset } from './delete-unused-asset';
import { getAssetDirectory, listMediaAssets } from './media-assets';

export {
  attachCaptions,
  createMediaAsset,
  deleteMediaAsset,
  endMediaAsset,
  getAssetDirectory,
  getCaptionsKey,
  getMediaSegmentKey,
  type Rendition,
  setRenditions,
} from './media-assets';
export {
  appendMediaSegments,
  findLastMediaSegment,
  getMediaSegmentEndMs,
  measureRecordings,
  type NewMediaSegment,
  type Recording,
} from './media-segments';
export {
  findMediaSegment,
  getTimelineDurationMs,
  loadMediaTimeline,
  type MediaTimeline,
} from './media-timeline';
export {
  formatCaptionsPlaylist,
  formatMediaPlaylist,
  formatMultivariantPlaylist,
  PLAYLIST_TYPES,
  type PlaylistType,
} from './playlists';

export const mediaModule: ServerModule = {
  registerRoutes(router, { database }) {
    router.register(api.listMediaAssets, ({ query }) => listMediaAssets(database, query));
    router.register(api.deleteMediaAsset, ({ transaction, params }) =>
      deleteUnusedAsset(transaction, params.id),
    );
  },
  jobs: {
    deleteAssetFiles: ({ mediaStore }, { assetId }) =>
      mediaStore.deleteDirectory(getAssetDirectory(assetId)),
  },
};
