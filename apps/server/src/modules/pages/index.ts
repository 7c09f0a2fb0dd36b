import type { ServerModule } from '../../server-module';
import { registerPageRoutes } from './routes';

export const pagesModule: ServerModule = { registerRoutes: registerPageRoutes };
