import { readFile } from 'node:fs/promises';
import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../../server-context';
import { registerSites, type Site } from './routes';

/** Expo and Vite put a content hash in the name of each file under these directories. */
const HASHED_FILE_PATTERN = /^(assets|_expo\/static)\//;

/** Stripe.js serves the ticket form, and also RevenueCat's checkout on the web. */
const STRIPE_ORIGINS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

/** Serves `web/` and `console/` of `sitesDirectory`, with security headers. */
export async function registerBuiltSites(
  app: FastifyInstance,
  context: ServerContext,
  sitesDirectory: string,
): Promise<void> {
  const { PUBLIC_URL } = context.config;
  await app.register(async (scope) => {
    await scope.register(fastifyStatic, { serve: false, preCompressed: true });
    await scope.register(helmet, {
      crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
      strictTransportSecurity: { includeSubDomains: false },
      contentSecurityPolicy: {
        directives: {
          scriptSrc: ["'self'", ...STRIPE_ORIGINS],
          frameSrc: [...STRIPE_ORIGINS, 'https://hooks.stripe.com'],
          connectSrc: ["'self'", PUBLIC_URL, 'https:'],
          imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
          mediaSrc: ["'self'", PUBLIC_URL, 'blob:'],
          workerSrc: ["'self'", 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
    });
    registerSites(scope, context, {
      webApp: createDirectorySite(path.resolve(sitesDirectory, 'web')),
      console: createDirectorySite(path.resolve(sitesDirectory, 'console')),
    });
  });
}

function createDirectorySite(directory: string): Site {
  return {
    loadIndexHtml: once(() => readFile(path.join(directory, 'index.html'), 'utf8')),
    sendFile: (reply, filePath) =>
      reply.sendFile(
        filePath,
        directory,
        HASHED_FILE_PATTERN.test(filePath) ? { maxAge: '1y', immutable: true } : { maxAge: 0 },
      ),
  };
}
