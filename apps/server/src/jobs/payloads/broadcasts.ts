export interface BroadcastJobPayloads {
  transcodeUpload: { uploadId: string };
}
