import { type Endpoint, type EndpointRequest, resolveTags } from '@combat/contract';
import { MINUTE_MS, type StaffAccessLevel } from '@combat/domain';
import { pickBy } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { Database, Transaction } from '../database/connection';
import type { ServerContext } from '../server-context';
import {
  enforceAccessLevels,
  isStaffAccessLevel,
  type RouteDescription,
  type Session,
  type SessionReader,
} from './access-control';
import { type AuditRecord, writeAuditEntry } from './audit-log';
import type { CachePolicy, ResponseCache } from './response-cache';

const DEFAULT_CACHE_TTL_MS = MINUTE_MS;
const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

type SessionInput<E extends Endpoint> = E['access'] extends 'public'
  ? unknown
  : { session: E['access'] extends 'optional' ? Session | undefined : Session };

/** A staff write runs in the transaction that also stores its audit entry. */
type TransactionInput<E extends Endpoint> = E extends {
  access: StaffAccessLevel;
  method: Exclude<Endpoint['method'], 'GET'>;
}
  ? { transaction: Transaction }
  : unknown;

export type HandlerInput<E extends Endpoint> = EndpointRequest<E> &
  SessionInput<E> &
  TransactionInput<E> & { request: FastifyRequest };

/** The response schema parses this value, which drops every field that it does not declare. */
export type HandlerOutput<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.input<E['response']>
  : unknown;

type AuditInput = Pick<AuditRecord, 'action' | 'details' | 'targetId'>;

export interface Router {
  /** For routes that are not JSON (webhooks, media, uploads). Each must set `config.access`. */
  app: FastifyInstance;
  routes: readonly RouteDescription[];
  register<E extends Endpoint>(
    endpoint: E,
    handler: (input: HandlerInput<E>) => Promise<HandlerOutput<E>> | HandlerOutput<E>,
  ): void;
  /** Answers a public GET that is not JSON from the response cache. */
  sendCached(
    request: FastifyRequest,
    reply: FastifyReply,
    policy: CachePolicy,
    loadText: () => Promise<string>,
  ): Promise<void>;
  /** Runs `write` and stores its audit entry in one transaction. `register` does this by itself. */
  runStaffWrite<Result>(
    request: FastifyRequest,
    audit: AuditInput,
    write: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Stores an audit entry for a read that hands out personal data in bulk. */
  auditExport(request: FastifyRequest): Promise<void>;
}

type UntypedHandler = (input: object) => Promise<unknown>;
type RouteHandler = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

export function createRouter(
  app: FastifyInstance,
  { database, changes }: ServerContext,
  cache: ResponseCache,
  sessions: SessionReader,
): Router {
  const routes = enforceAccessLevels(app, sessions);

  const runStaffWrite: Router['runStaffWrite'] = async (request, audit, write) => {
    const output = await database.transaction().execute(async (transaction) => {
      const result = await write(transaction);
      await auditRequest(transaction, request, { ...audit, targetId: getId(result) });
      return result;
    });
    // The author's next read through this process must not come from the cache.
    await changes.flush();
    return output;
  };

  const sendCached: Router['sendCached'] = async (request, reply, policy, loadText) => {
    const response = await cache.load(request.url, policy, loadText);
    response.send(request.raw, reply.hijack().raw);
  };

  function createCachedHandler(endpoint: Endpoint, handler: UntypedHandler): RouteHandler {
    const { ttlMs = DEFAULT_CACHE_TTL_MS } = endpoint;
    return (request, reply) =>
      sendCached(
        request,
        reply,
        { tags: resolveTags(endpoint, request.params), ttlMs, contentType: JSON_CONTENT_TYPE },
        async () => serializeResponse(endpoint, await handler(getHandlerInput(request))),
      );
  }

  function createUncachedHandler(endpoint: Endpoint, handler: UntypedHandler): RouteHandler {
    const isStaffWrite = endpoint.method !== 'GET' && isStaffAccessLevel(endpoint.access);
    return async (request, reply) => {
      const input = getHandlerInput(request);
      const output = isStaffWrite
        ? await runStaffWrite(
            request,
            { action: endpoint.summary, details: request.body },
            (transaction) => handler({ ...input, transaction }),
          )
        : await handler(input);
      reply.header('cache-control', 'no-store');
      return endpoint.response
        ? reply.type(JSON_CONTENT_TYPE).send(serializeResponse(endpoint, output))
        : reply.code(204).send();
    };
  }

  function registerEndpoint(endpoint: Endpoint, handler: UntypedHandler): void {
    const { method, path, summary, access, params, query, headers, body, response } = endpoint;
    const isCached = method === 'GET' && access === 'public';
    app.route({
      method,
      url: path,
      config: { access },
      schema: {
        summary,
        security: access === 'public' ? [] : [{ session: [] }],
        ...pickBy(
          { params, querystring: query, headers, body, response: response && { 200: response } },
          Boolean,
        ),
      },
      handler: (isCached ? createCachedHandler : createUncachedHandler)(endpoint, handler),
    });
  }

  return {
    app,
    routes,
    runStaffWrite,
    auditExport: (request) =>
      auditRequest(database, request, { action: String(request.routeOptions.schema?.summary) }),
    sendCached,
    register: registerEndpoint as Router['register'],
  };
}

function auditRequest(
  database: Database,
  request: FastifyRequest,
  audit: AuditInput,
): Promise<void> {
  return writeAuditEntry(database, {
    ...audit,
    actorId: request.session?.userId ?? null,
    route: `${request.method} ${request.routeOptions.url}`,
    targetId: getId(request.params) ?? audit.targetId,
  });
}

function serializeResponse(endpoint: Endpoint, output: unknown): string {
  return JSON.stringify(endpoint.response?.parse(output));
}

function getHandlerInput(request: FastifyRequest): object {
  const { params, query, headers, body, session } = request;
  return { params, query, headers, body, session, request };
}

function getId(value: unknown): string | undefined {
  return (value as { id?: string } | undefined)?.id;
}
