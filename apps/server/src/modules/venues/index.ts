import type { ServerModule } from '../../server-module';

export const venuesModule: ServerModule = {};
