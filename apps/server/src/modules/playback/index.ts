import type { ServerModule } from '../../server-module';
import { createMediaCatalog } from './media-catalog';
import { registerMediaRoutes } from './media-routes';
import { deleteExpiredPlaybackSessions } from './playback-sessions';
import { registerPlaybackRoutes } from './routes';
import { sampleViewerCounts } from './viewer-counts';

export { createPreviewUrl } from './media-tokens';
export { isWatchingEvent } from './viewer-counts';

export const playbackModule: ServerModule = {
  registerRoutes(router, context) {
    const catalog = createMediaCatalog(context);
    registerPlaybackRoutes(router, context, catalog);
    registerMediaRoutes(router, context, catalog);
  },
  jobs: {
    sampleViewerCounts: ({ database }) => sampleViewerCounts(database),
    deleteExpiredPlaybackSessions: ({ database }) => deleteExpiredPlaybackSessions(database),
  },
  schedules: { sampleViewerCounts: '* * * * *', deleteExpiredPlaybackSessions: '17 * * * *' },
};
