export interface PlaybackJobPayloads {
  /** Scheduled for the next time at which one of the event's videos starts, ends or is released. */
  syncEventVideos: { eventId: string };
  /** Enqueued when a media asset ends. */
  syncAssetVideos: { assetId: string };
  /** Enqueued when staff delete a media asset. */
  deleteAssetFiles: { assetId: string };
  /** Enqueued when a fighter is renamed or merged: titles and search text contain the name. */
  syncFighterVideos: { fighterId: string };
  sampleViewerCounts: object;
  deleteExpiredPlaybackSessions: object;
}
