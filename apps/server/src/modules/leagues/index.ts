import type { ServerModule } from '../../server-module';

export const leaguesModule: ServerModule = {};
