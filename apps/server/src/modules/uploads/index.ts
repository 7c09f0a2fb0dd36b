import type { ServerModule } from '../../server-module';

export const uploadsModule: ServerModule = {};
