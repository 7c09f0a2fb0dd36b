import type { ServerModule } from '../../server-module';

export const rankingsModule: ServerModule = {};
