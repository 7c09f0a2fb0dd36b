import {
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import type { MediaStore } from '../interfaces/media-store';

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_TIMEOUT_MS = 10_000;

export interface S3MediaStoreOptions {
  bucket: string;
  region: string;
  /** The origin of an S3-compatible service. The default is Amazon S3. */
  endpoint?: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3MediaStore({ bucket, ...options }: S3MediaStoreOptions): MediaStore {
  const client = new S3Client({
    ...options,
    forcePathStyle: options.endpoint !== undefined,
    // Several S3-compatible services refuse the optional checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });

  return {
    async putObject(key, content) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
    },
    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async deleteDirectory(directory) {
      // A page has at most 1,000 keys, which is also the limit of DeleteObjects.
      const pages = paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${directory}/` });
      for await (const { Contents = [] } of pages) {
        if (Contents.length === 0) continue;
        const { Errors: [failure] = [] } = await client.send(
          new DeleteObjectsCommand({
            Bucket: bucket,
            Delete: { Objects: Contents.map(({ Key }) => ({ Key })), Quiet: true },
          }),
        );
        if (failure) throw new Error(`Cannot delete media key "${failure.Key}": ${failure.Code}`);
      }
    },
  };
}
