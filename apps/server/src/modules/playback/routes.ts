import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import type { MediaCatalog } from './media-catalog';
import { createPreviewUrl } from './media-tokens';
import { listProgress, saveProgress } from './playback-progress';
import { openPlaybackSession } from './playback-sessions';
import { createPlaybackChecker } from './playback-status';
import { createSessionInserter } from './session-insertion';
import type { SessionValidator } from './session-validator';
import { listViewerCounts } from './viewer-counts';

export function registerPlaybackRoutes(
  router: Router,
  context: ServerContext,
  catalog: MediaCatalog,
  validator: SessionValidator,
): void {
  const { config, database, preparedDatabase } = context;
  const checkPlaybackSession = createPlaybackChecker(preparedDatabase);
  const insertSession = createSessionInserter(preparedDatabase, config.PLAYBACK_DEVICE_LIMIT);
  const queries = { catalog, insertSession, checkPlaybackSession };

  router.register(api.createPlaybackSession, ({ params, body, session, request }) =>
    validator.admitViewer({ address: request.ip, userId: session?.userId ?? null }, (identity) =>
      openPlaybackSession(context, queries, identity, { videoId: params.id, session, ...body }),
    ),
  );
  router.register(api.getPlaybackStatus, async ({ params, session }) => {
    const { status, userId } = await checkPlaybackSession(params.id);
    return { status: userId === (session?.userId ?? null) ? status : 'ended' };
  });
  router.register(api.listPlaybackProgress, ({ session, query }) =>
    listProgress(database, session.userId, query),
  );
  router.register(api.savePlaybackProgress, ({ session: { userId }, params: { videoId }, body }) =>
    saveProgress(preparedDatabase, { userId, videoId }, body.positionSec),
  );
  router.register(adminApi.createVideoPreview, ({ params }) => ({
    hlsUrl: createPreviewUrl(context.config, params.id, 'full'),
  }));
  router.register(adminApi.listViewerCounts, async ({ params }) => ({
    points: await listViewerCounts(database, params.id),
  }));
}
