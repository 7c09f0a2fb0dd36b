import { createServer, type RequestListener, type Server } from 'node:http';

import { ApiError } from '@combat/contract';
import { brand } from '@combat/domain';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { ServerContext } from '../server-context';
import { handleRequestsAfterAccepts } from './accept-priority';
import { sendApiError, toApiError } from './error-handler';
import { createFieldError, createNotFoundError } from './errors';
import { createRateLimit } from './rate-limit';
import { compileRequestValidator } from './request-validator';
import type { ResponseCache } from './response-cache';

export const MAX_BODY_BYTES = 256 * 1024;
const MAX_PATH_PARAMETER_LENGTH = 1000;

/** Longer than the idle timeout of nginx and common load balancers (60 s). */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_INTERVAL_MS = 100;

/** Creates the Fastify instance with what every route shares: limits, validation and errors. */
export async function createHttpApp(
  { config, logger, errorReporter }: ServerContext,
  cache: ResponseCache,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = Fastify({
    loggerInstance,
    // Request logs would contain media tokens and search text.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: () => loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    forceCloseConnections: 'idle',
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    serverFactory: (handleRequest) => createCachingServer(cache, handleRequest),
    frameworkErrors: (_error, _request, reply) =>
      void sendApiError(reply, createFieldError('url', 'Malformed URL')),
  });

  // Many HTTP clients send this content type on every request, also on one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );
  app.setValidatorCompiler(compileRequestValidator);
  // The router serializes responses itself; a route's response schema is for OpenAPI only.
  app.setSerializerCompiler(() => JSON.stringify);

  const limitAddressRequests = createRateLimit(config.ADDRESS_REQUESTS_PER_MINUTE);
  app.addHook('onRequest', (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
    return limitAddressRequests(request.ip);
  });

  // Fastify closes only the connections that are idle when the shutdown begins.
  app.addHook('preClose', (done) => {
    const timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS).unref();
    app.server.once('close', () => clearInterval(timer));
    done();
  });

  app.setNotFoundHandler((_request, reply) => sendApiError(reply, createNotFoundError('address')));
  app.setErrorHandler((error, request, reply) => {
    const apiError = toApiError(error);
    if (apiError) return sendApiError(reply, apiError);
    const source = `${request.method} ${request.routeOptions.url}`;
    logger.error({ err: error, source }, 'Request failed');
    errorReporter.reportError(error, { source, userId: request.session?.userId });
    return sendApiError(
      reply,
      new ApiError(500, 'internal', 'Something went wrong on our side. Try again.'),
    );
  });

  await app.register(websocket, { options: { maxPayload: MAX_BODY_BYTES } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${brand.name} API`, version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}

/** Answers cache hits before Fastify routes them: a hit then costs less than refusing it would. */
function createCachingServer(cache: ResponseCache, handleRequest: RequestListener): Server {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  handleRequestsAfterAccepts(server, (request, response) => {
    // During shutdown Fastify answers, and closes the keep-alive connection.
    const cachedResponse =
      server.listening && request.method === 'GET' && cache.getFresh(request.url ?? '');
    if (cachedResponse) cachedResponse.send(request, response);
    else handleRequest(request, response);
  });
  return server;
}
