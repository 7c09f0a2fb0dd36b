export interface BroadcastJobPayloads {
  disconnectEncoder: { broadcastId: string };
  endAbandonedBroadcasts: object;
  transcodeUpload: { uploadId: string };
  deleteExpiredUploads: object;
}
