import { ApiError } from '@combat/contract';
import {
  createBroadcast,
  createBroadcastPreview,
  endBroadcast,
  getBroadcast,
  getVideoPipelineStatus,
  listBroadcasts,
  rotateStreamKey,
} from '@combat/contract/admin';
import type { z } from 'zod';

import type { HandlerOutput, Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { createPreviewUrl } from '../playback';
import { findMissingPrograms } from '../transcoding';
import {
  type BroadcastRow,
  closeBroadcast,
  getBroadcastStatus,
  incrementKeyVersion,
  insertBroadcast,
  loadBroadcast,
  selectBroadcasts,
} from './broadcasts';
import { getIngestAddresses, ingestRequestSchema, isIngestRequestAllowed } from './ingest-access';

export function registerBroadcastRoutes(router: Router, context: ServerContext): void {
  const { config, database } = context;

  function describeBroadcast(broadcast: BroadcastRow): HandlerOutput<typeof getBroadcast> {
    const status = getBroadcastStatus(broadcast, Date.now());
    return {
      ...broadcast,
      status,
      ingest: status === 'ended' ? null : getIngestAddresses(config, broadcast),
      health: status === 'no_worker' ? null : broadcast.health,
    };
  }

  router.register(getVideoPipelineStatus, async () => ({
    missingPrograms: await findMissingPrograms(config),
    hasIngestServer: config.MEDIAMTX_API_URL !== undefined,
  }));
  router.register(listBroadcasts, async ({ query }) => {
    const { items, total } = await selectBroadcasts(database, query);
    return { items: items.map(describeBroadcast), total };
  });
  router.register(getBroadcast, async ({ params }) =>
    describeBroadcast(await loadBroadcast(database, params.id)),
  );
  router.register(createBroadcast, async ({ transaction, body }) => {
    if (!config.MEDIAMTX_API_URL) {
      throw new ApiError(409, 'ingest_disabled', 'Live ingest needs MediaMTX at MEDIAMTX_API_URL.');
    }
    return describeBroadcast(await insertBroadcast(transaction, body));
  });
  router.register(createBroadcastPreview, async ({ transaction, params }) => {
    const { assetId, endedAt } = await loadBroadcast(transaction, params.id);
    return { hlsUrl: createPreviewUrl(config, assetId, endedAt ? 'full' : 'live') };
  });
  router.register(rotateStreamKey, async ({ transaction, params }) =>
    describeBroadcast(await incrementKeyVersion(transaction, params.id)),
  );
  router.register(endBroadcast, ({ transaction, params }) =>
    closeBroadcast(transaction, params.id),
  );

  router.app.post<{ Body: z.output<typeof ingestRequestSchema> }>(
    '/internal/ingest-access',
    { config: { access: 'signature' }, schema: { hide: true, body: ingestRequestSchema } },
    async ({ body }, reply) => {
      if (await isIngestRequestAllowed(context, body)) return reply.code(204).send();
      throw new ApiError(401, 'unauthenticated', 'password: Not valid for this path and action');
    },
  );
}
