import type { ServerModule } from '../../server-module';

export const playbackModule: ServerModule = {};
