import { z } from 'zod';

import type { ServerConfig } from '../../config/server-config';
import { getControlPassword, getIngestPath } from './ingest-access';

const REQUEST_TIMEOUT_MS = 2000;

const pathListSchema = z.object({
  items: z.array(
    z.object({
      name: z.string(),
      online: z.boolean(),
      /** `type` is `srtConn`, `rtmpConn` or `rtmpsConn`. */
      source: z.object({ type: z.string(), id: z.string() }).nullable(),
      tracks2: z.array(z.unknown()),
      inboundBytes: z.number(),
    }),
  ),
});

export interface EncoderConnection {
  id: string;
  protocol: string;
  /** Changes with the codecs, the picture size or the audio format. */
  tracks: string;
  trackCount: number;
  receivedBytes: number;
}

export async function findEncoderConnection(
  config: ServerConfig,
  broadcastId: string,
): Promise<EncoderConnection | undefined> {
  // MediaMTX logs an error for each request of an absent path, so the list is read instead.
  const response = await callApi(config, 'GET', 'paths/list');
  const { items } = pathListSchema.parse(await response.json());
  const path = items.find(({ name }) => name === getIngestPath(broadcastId));
  if (!path?.online || !path.source) return undefined;
  return {
    id: path.source.id,
    protocol: path.source.type.replace(/Conn$/, ''),
    tracks: JSON.stringify(path.tracks2),
    trackCount: path.tracks2.length,
    receivedBytes: path.inboundBytes,
  };
}

/** MediaMTX checks the stream key only when a connection opens. */
export async function disconnectEncoder(config: ServerConfig, broadcastId: string): Promise<void> {
  if (!config.MEDIAMTX_API_URL) return;
  const connection = await findEncoderConnection(config, broadcastId);
  if (connection)
    await callApi(config, 'POST', `${connection.protocol}conns/kick/${connection.id}`);
}

async function callApi(config: ServerConfig, method: string, path: string): Promise<Response> {
  const response = await fetch(`${config.MEDIAMTX_API_URL}/v3/${path}`, {
    method,
    headers: { authorization: `Basic ${btoa(`worker:${getControlPassword(config)}`)}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error('MediaMTX did not respond at MEDIAMTX_API_URL', { cause });
  });
  if (!response.ok) throw new Error(`MediaMTX returned status ${response.status} for ${path}`);
  return response;
}
