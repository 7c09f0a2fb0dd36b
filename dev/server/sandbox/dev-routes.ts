import { ApiError } from '@combat/contract';
import type { ServerContext } from '@combat/server/server-context';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { renderDevPage } from './dev-page';
import type { Sandbox } from './sandbox';

export async function registerDevRoutes(
  app: FastifyInstance,
  context: ServerContext,
  sandboxes: readonly Sandbox[],
): Promise<void> {
  await app.register(
    async (scope) => {
      await scope.register(formBody);
      scope.addHook('onRequest', (request, _reply, done) => {
        done(
          isCrossSite(request)
            ? new ApiError(403, 'forbidden', 'origin: /dev accepts no request from another site')
            : undefined,
        );
      });
      scope.addHook('onSend', (request, reply, payload, done) => {
        const isForm = request.headers['content-type'] === 'application/x-www-form-urlencoded';
        if (isForm && reply.statusCode < 300) reply.code(303).header('location', '/dev');
        done(null, payload);
      });
      scope.get('/', { config: { access: 'public' } }, async (_request, reply) =>
        reply
          .type('text/html; charset=utf-8')
          .send((await renderDevPage(context, sandboxes)).markup),
      );
      for (const sandbox of sandboxes) sandbox.registerRoutes(scope.withTypeProvider(), context);
    },
    { prefix: '/dev' },
  );
}

function isCrossSite({ headers, host }: FastifyRequest): boolean {
  return headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
}
