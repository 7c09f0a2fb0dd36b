import type { ServerModule } from '../../server-module';

export const locationsModule: ServerModule = {};
