import type { ServerModule } from '../../server-module';

export const calendarModule: ServerModule = {};
