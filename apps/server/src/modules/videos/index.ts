import type { ServerModule } from '../../server-module';

export const videosModule: ServerModule = {};
