import type { ServerModule } from '../../server-module';
import { closeAbandonedBroadcasts } from './broadcasts';
import { disconnectEncoder } from './mediamtx-api';
import { startPackagingService } from './packaging-service';
import { registerBroadcastRoutes } from './routes';

export const broadcastsModule: ServerModule = {
  registerRoutes: registerBroadcastRoutes,
  startService: startPackagingService,
  jobs: {
    disconnectEncoder: ({ config }, { broadcastId }) => disconnectEncoder(config, broadcastId),
    endAbandonedBroadcasts: ({ database }) => closeAbandonedBroadcasts(database),
  },
  schedules: { endAbandonedBroadcasts: '17 * * * *' },
};
