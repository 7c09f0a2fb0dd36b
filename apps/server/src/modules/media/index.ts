import type { ServerModule } from '../../server-module';

export {
  attachCaptions,
  createMediaAsset,
  deleteMediaAsset,
  endMediaAsset,
  getAssetDirectory,
  getCaptionsKey,
  getMediaSegmentKey,
  listRenditions,
  type Rendition,
  setRenditions,
} from './media-assets';
export {
  appendMediaSegments,
  findLastMediaSegment,
  getMediaSegmentEndMs,
  getRecordedRange,
  measureRangeSec,
  type NewMediaSegment,
} from './media-segments';
export { findMediaSegment, loadMediaTimeline, type MediaTimeline } from './media-timeline';
export {
  formatCaptionsPlaylist,
  formatMediaPlaylist,
  formatMultivariantPlaylist,
  PLAYLIST_TYPES,
  type PlaylistType,
} from './playlists';

export const mediaModule: ServerModule = {};
