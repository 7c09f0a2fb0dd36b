import type { ServerModule } from '../../server-module';
import { registerCalendarRoutes } from './routes';

export const calendarModule: ServerModule = { registerRoutes: registerCalendarRoutes };
