import type { ServerModule } from '../../server-module';

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

export const statusModule: ServerModule = {
  registerRoutes({ app }, { changes }) {
    app.get('/health/live', ROUTE_OPTIONS, () => ({ isAlive: true }));
    // The LISTEN connection is checked every second, so it shows whether the database answers.
    app.get('/health/ready', ROUTE_OPTIONS, (_request, reply) =>
      reply.code(changes.isConnected ? 200 : 503).send({ isReady: changes.isConnected }),
    );
    app.get('/openapi.json', ROUTE_OPTIONS, () => app.swagger());
  },
};
