import type { ServerModule } from '../../server-module';

export const spoilersModule: ServerModule = {};
