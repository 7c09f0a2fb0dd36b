import { createHmac, hash, timingSafeEqual } from 'node:crypto';

import { idSchema } from '@combat/contract';
import type { BroadcastDetails } from '@combat/contract/admin';
import { z } from 'zod';

import { deriveKey } from '../../config/derive-key';
import type { ServerConfig } from '../../config/server-config';
import type { ServerContext } from '../../server-context';

const APPLICATION_NAME = 'live';

/** What MediaMTX posts for each connection and each request to its control API. */
export const ingestRequestSchema = z.object({
  action: z.string(),
  path: z.string(),
  password: z.string(),
});

interface KeyedBroadcast {
  id: string;
  keyVersion: number;
}

export function getIngestPath(broadcastId: string): string {
  return `${APPLICATION_NAME}/${broadcastId}`;
}

export function getIngestAddresses(
  config: ServerConfig,
  broadcast: KeyedBroadcast,
): NonNullable<BroadcastDetails['ingest']> {
  const { hostname } = new URL(config.PUBLIC_URL);
  const { INGEST_SRT_URL = `srt://${hostname}:8890`, INGEST_RTMP_URL = `rtmp://${hostname}:1935` } =
    config;
  const streamKey = getStreamKey(config, broadcast);
  return {
    srtUrl: `${INGEST_SRT_URL}?streamid=publish:${getIngestPath(broadcast.id)}:encoder:${streamKey}&pkt_size=1316`,
    rtmpUrl: `${INGEST_RTMP_URL}/${APPLICATION_NAME}`,
    rtmpStreamKey: `${broadcast.id}?user=encoder&pass=${streamKey}`,
  };
}

/** The URL from which a worker reads the feed. Staff never see it. */
export function getFeedUrl(config: ServerConfig, broadcastId: string): string {
  const password = getReadPassword(config, broadcastId);
  return `${config.MEDIAMTX_RTMP_URL}/${getIngestPath(broadcastId)}?user=worker&pass=${password}`;
}

export function getControlPassword(config: ServerConfig): string {
  return derivePassword(config, 'api');
}

/** The stream key permits only publishing, so the ingest ports never reveal a paid stream. */
export async function isIngestRequestAllowed(
  { config, database }: ServerContext,
  { action, path, password }: z.output<typeof ingestRequestSchema>,
): Promise<boolean> {
  if (action === 'api') return isSameSecret(password, getControlPassword(config));
  const broadcastId = idSchema.safeParse(path.split('/')[1]).data;
  if (!broadcastId || path !== getIngestPath(broadcastId)) return false;
  if (action === 'read') return isSameSecret(password, getReadPassword(config, broadcastId));
  if (action !== 'publish') return false;
  const broadcast = await database
    .selectFrom('broadcasts')
    .select(['id', 'keyVersion'])
    .where('id', '=', broadcastId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return broadcast !== undefined && isSameSecret(password, getStreamKey(config, broadcast));
}

function getStreamKey(config: ServerConfig, { id, keyVersion }: KeyedBroadcast): string {
  return derivePassword(config, `publish ${id} ${keyVersion}`);
}

function getReadPassword(config: ServerConfig, broadcastId: string): string {
  return derivePassword(config, `read ${broadcastId}`);
}

function derivePassword({ SECRET_KEY }: ServerConfig, scope: string): string {
  const hmac = createHmac('sha256', deriveKey(SECRET_KEY, 'ingest'));
  return hmac.update(scope).digest('hex').slice(0, 32);
}

function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}
