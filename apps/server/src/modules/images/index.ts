import type { ServerModule } from '../../server-module';
import { registerImageRoutes } from './routes';

export { storeImage } from './store-image';

export const imagesModule: ServerModule = { registerRoutes: registerImageRoutes };
