import type { ServerModule } from '../../server-module';
import { registerPhotoRoutes } from './routes';

export const photosModule: ServerModule = { registerRoutes: registerPhotoRoutes };
