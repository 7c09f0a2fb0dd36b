import type { ServerModule } from '../../server-module';
import { sendPrizeEmail } from './prize-email';
import { registerPrizeRoutes } from './routes';

export const prizesModule: ServerModule = {
  registerRoutes: registerPrizeRoutes,
  jobs: { sendPrizeEmail },
};
