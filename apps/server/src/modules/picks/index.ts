import type { ServerModule } from '../../server-module';

export const picksModule: ServerModule = {};
