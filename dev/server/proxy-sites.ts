import type { Site } from '@combat/server/modules/sites';
import replyFrom from '@fastify/reply-from';
import type { FastifyInstance } from 'fastify';
import { WebSocket } from 'ws';

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves a bundler's development server from the API's origin, as production serves its output. */
export function createProxySite(indexUrl: string): Site {
  return {
    async loadIndexHtml() {
      const response = await fetch(indexUrl, { headers: { accept: 'text/html' } });
      return response.text();
    },
    sendFile: (reply) => reply.from(new URL(indexUrl).origin + reply.request.url),
  };
}

/** Enables `createProxySite`, and relays the routes that Fast Refresh and the error overlay use. */
export async function registerBundlerProxy(app: FastifyInstance, metroUrl: string): Promise<void> {
  await app.register(replyFrom);
  app.post('/symbolicate', ROUTE_OPTIONS, (request, reply) => reply.from(metroUrl + request.url));
  for (const socketPath of ['/hot', '/message']) {
    app.get(socketPath, { ...ROUTE_OPTIONS, websocket: true }, (socket) => {
      const upstream = new WebSocket(metroUrl + socketPath);
      socket.pause();
      upstream.on('open', () => socket.resume());
      relayMessages(socket, upstream);
      relayMessages(upstream, socket);
    });
  }
}

function relayMessages(source: WebSocket, target: WebSocket): void {
  source.on('message', (data, isBinary) => target.send(data, { binary: isBinary }));
  source.on('close', () => target.terminate());
  source.on('error', () => target.terminate());
}
