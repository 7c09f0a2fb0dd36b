import { UNLISTED_PUBLIC_ROUTE } from '../../http/access-control';
import type { ServerModule } from '../../server-module';

export const statusModule: ServerModule = {
  registerRoutes({ app }, { changes }) {
    app.get('/health/live', UNLISTED_PUBLIC_ROUTE, () => ({ isAlive: true }));
    // The LISTEN connection is checked every second, so it shows whether the database answers.
    app.get('/health/ready', UNLISTED_PUBLIC_ROUTE, (_request, reply) =>
      reply.code(changes.isConnected ? 200 : 503).send({ isReady: changes.isConnected }),
    );
    app.get('/openapi.json', UNLISTED_PUBLIC_ROUTE, () => app.swagger());
  },
};
