import type { ServerModule } from '../../server-module';

export const eventsModule: ServerModule = {};
