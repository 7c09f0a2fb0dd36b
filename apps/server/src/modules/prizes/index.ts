import type { ServerModule } from '../../server-module';

export const prizesModule: ServerModule = {};
