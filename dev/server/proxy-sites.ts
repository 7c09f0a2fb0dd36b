import type { Server } from '@combat/server/build-server';
import { UNLISTED_PUBLIC_ROUTE } from '@combat/server/http/access-control';
import { registerSites, type Site } from '@combat/server/modules/sites';
import replyFrom from '@fastify/reply-from';
import { WebSocket } from 'ws';

function createProxySite(indexUrl: string): Site {
  return {
    async loadIndexHtml() {
      const response = await fetch(indexUrl, { headers: { accept: 'text/html' } });
      return response.text();
    },
    sendFile: (reply) => reply.from(new URL(indexUrl).origin + reply.request.url),
  };
}

/** Serves Metro and Vite from the API's origin, as production serves their output. */
export async function registerBundlerSites(
  { app, context }: Server,
  metroUrl: string,
  viteUrl: string,
): Promise<void> {
  await app.register(replyFrom);
  registerSites(app, context, {
    webApp: createProxySite(metroUrl),
    console: createProxySite(`${viteUrl}/admin/`),
  });

  // The routes that Fast Refresh and the error overlay use.
  app.post('/symbolicate', UNLISTED_PUBLIC_ROUTE, (request, reply) =>
    reply.from(metroUrl + request.url),
  );
  for (const socketPath of ['/hot', '/message']) {
    app.get(socketPath, { ...UNLISTED_PUBLIC_ROUTE, websocket: true }, (socket) => {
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
