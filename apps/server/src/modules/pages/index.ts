import type { ServerModule } from '../../server-module';

export const pagesModule: ServerModule = {};
