export interface PlaybackJobPayloads {
  deleteExpiredPlaybackSessions: object;
}
