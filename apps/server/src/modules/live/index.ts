import type { ServerModule } from '../../server-module';

export const liveModule: ServerModule = {};
