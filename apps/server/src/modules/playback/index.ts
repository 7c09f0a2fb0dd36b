import type { ServerModule } from '../../server-module';
import { createMediaCatalog } from './media-catalog';
import { registerMediaRoutes } from './media-routes';
import { deleteExpiredPlaybackSessions } from './playback-sessions';
import { registerPlaybackRoutes } from './routes';
import { createSessionValidator } from './session-validator';
import { sampleViewerCounts } from './viewer-counts';

export { createPreviewUrl } from './media-tokens';
export { isWatchingEvent } from './viewer-counts';

export const playbackModule: ServerModule = {
  registerRoutes(router, context) {
    const catalog = createMediaCatalog(context);
    const validator = createSessionValidator(context);
    registerPlaybackRoutes(router, context, catalog, validator);
    registerMediaRoutes(router, context, catalog, validator);
  },
  jobs: {
    sampleViewerCounts: ({ database }) => sampleViewerCounts(database),
    deleteExpiredPlaybackSessions: ({ database }) => deleteExpiredPlaybackSessions(database),
  },
  schedules: { sampleViewerCounts: '* * * * *', deleteExpiredPlaybackSessions: '17 * * * *' },
};
