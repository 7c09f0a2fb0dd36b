import type { ServerModule } from '../../server-module';

export const fightersModule: ServerModule = {};
