import type { ServerModule } from '../../server-module';

export const broadcastsModule: ServerModule = {};
