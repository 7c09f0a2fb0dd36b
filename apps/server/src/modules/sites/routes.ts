import type { FastifyInstance, FastifyReply } from 'fastify';

import { UNLISTED_PUBLIC_ROUTE } from '../../http/access-control';
import { createNotFoundError } from '../../http/errors';
import type { ServerContext } from '../../server-context';
import { addLinkPreview } from './link-preview';

/** Paths of the server's own routes, for which the web app is never the answer. */
const SERVER_PATH_PATTERN = /^(v1|dev|health|images|media|metrics|internal|webhooks)(\/|$)/;
const FILE_PATH_PATTERN = /^assets\b|\.\w+$/;

/** The files of a single-page application. */
export interface Site {
  loadIndexHtml(): Promise<string>;
  sendFile(reply: FastifyReply, filePath: string): FastifyReply;
}

interface Sites {
  webApp: Site;
  console: Site;
}

interface WildcardRoute {
  Params: { '*': string };
}

/** Serves the console at /admin, and the web app at every path that no other route has. */
export function registerSites(app: FastifyInstance, context: ServerContext, sites: Sites): void {
  app.get('/admin', UNLISTED_PUBLIC_ROUTE, (_request, reply) => reply.redirect('/admin/'));
  app.get<WildcardRoute>('/admin/*', UNLISTED_PUBLIC_ROUTE, async ({ params }, reply) =>
    params['*'] === ''
      ? sendHtml(reply, await sites.console.loadIndexHtml())
      : sites.console.sendFile(reply, params['*']),
  );
  app.get<WildcardRoute>(
    '/*',
    UNLISTED_PUBLIC_ROUTE,
    async ({ params: { '*': pagePath } }, reply) => {
      if (FILE_PATH_PATTERN.test(pagePath)) return sites.webApp.sendFile(reply, pagePath);
      if (SERVER_PATH_PATTERN.test(pagePath)) throw createNotFoundError('address');
      return sendHtml(
        reply,
        await addLinkPreview(context, pagePath, await sites.webApp.loadIndexHtml()),
      );
    },
  );
}

function sendHtml(reply: FastifyReply, markup: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(markup);
}
