import { ApiError, idSchema } from '@combat/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { createNotFoundError } from '../../http/errors';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import {
  findMediaSegment,
  formatCaptionsPlaylist,
  formatMultivariantPlaylist,
  getCaptionsKey,
  getMediaSegmentKey,
  type MediaTimeline,
  PLAYLIST_TYPES,
} from '../media';
import type { MediaCatalog } from './media-catalog';
import { PLAYLIST_CONTENT_TYPE, sendMediaPlaylist } from './media-playlist-response';
import {
  createMediaPathPrefix,
  type MediaGrant,
  PREVIEW_SUBJECT,
  verifyToken,
} from './media-tokens';
import type { SessionValidator } from './session-validator';

const MEDIA_PREFIX = '/media/:token/:sourceId';

/** All viewers of a live stream ask for the same few media segments within seconds. */
const SEGMENT_CACHE_OPTIONS = { maxSize: 32 * 1024 * 1024, ttl: 30_000 };

const tokenParamsSchema = z.object({ token: z.string(), sourceId: idSchema });
const playlistParamsSchema = tokenParamsSchema.extend({ type: z.enum(PLAYLIST_TYPES) });
const renditionParamsSchema = tokenParamsSchema.extend({ rendition: z.string() });
const captionsParamsSchema = tokenParamsSchema.extend({ language: z.string() });

interface MediaRoute<Params> {
  path: string;
  summary: string;
  params: z.ZodType<Params>;
  tokenPurpose?: 'entry';
  /** For a caller that caches the answer itself. */
  isAlwaysRevalidated?: boolean;
}

interface MediaRequest<Params> {
  params: Params;
  grant: MediaGrant;
  request: FastifyRequest;
  reply: FastifyReply;
}

export function registerMediaRoutes(
  { app }: Router,
  { config, mediaStore }: ServerContext,
  catalog: MediaCatalog,
  validator: SessionValidator,
): void {
  const recentSegments = new LRUCache<string, Buffer>({
    ...SEGMENT_CACHE_OPTIONS,
    sizeCalculation: (content, key) => content.length + key.length,
    fetchMethod: readObject,
    // An eviction must not fail the requests that wait for that read.
    ignoreFetchAbort: true,
  });

  function registerRoute<Params extends z.output<typeof tokenParamsSchema>>(
    route: MediaRoute<Params>,
    handler: (request: MediaRequest<Params>) => FastifyReply | Promise<FastifyReply>,
  ): void {
    const schema = { summary: route.summary, params: route.params };
    app.get(route.path, { config: { access: 'signature' }, schema }, async (request, reply) => {
      // Also on a refusal, so that a player at another origin can read the status.
      reply.header('access-control-allow-origin', '*');
      const params = request.params as Params;
      const grant = verifyToken(config, route.tokenPurpose ?? 'media', params) ?? refuseAccess();
      const client = { address: request.ip, canUseCache: !route.isAlwaysRevalidated };
      if (
        grant.subject !== PREVIEW_SUBJECT &&
        !(await validator.validateRequest(grant.subject, client))
      )
        refuseAccess();
      return handler({ params, grant, request, reply });
    });
  }

  async function getTimeline(grant: MediaGrant, sequence?: number): Promise<MediaTimeline> {
    return (await catalog.findTimeline(grant, sequence)) ?? refuseAccess();
  }

  async function getCaptionedTimeline(grant: MediaGrant, language: string): Promise<MediaTimeline> {
    const timeline = await getTimeline(grant);
    if (!timeline.captions.some((track) => track.language === language))
      throw createNotFoundError('caption track');
    return timeline;
  }

  async function readObject(key: string): Promise<Buffer> {
    const content = await mediaStore.getObject(key);
    if (!content) throw createNotFoundError('media file');
    return content;
  }

  registerRoute(
    {
      path: '/v1/playlists/:token/:sourceId/:type.m3u8',
      summary: 'Exchange a signed HLS URL for the multivariant playlist',
      params: playlistParamsSchema,
      tokenPurpose: 'entry',
    },
    async ({ params, grant, reply }) => {
      const pathPrefix = createMediaPathPrefix(config, grant);
      const text = formatMultivariantPlaylist(await getTimeline(grant), params.type, pathPrefix);
      return reply.type(PLAYLIST_CONTENT_TYPE).header('cache-control', 'no-store').send(text);
    },
  );

  registerRoute(
    {
      path: '/internal/media-access/:token/:sourceId',
      summary: 'Check a media token for a caching edge',
      params: tokenParamsSchema,
      isAlwaysRevalidated: true,
    },
    ({ reply }) => reply.code(204).send(),
  );

  registerRoute(
    {
      path: `${MEDIA_PREFIX}/:rendition/:type.m3u8`,
      summary: 'Get a media playlist',
      params: renditionParamsSchema.extend(playlistParamsSchema.shape),
    },
    async ({ params, grant, request, reply }) => {
      const timeline = await getTimeline(grant);
      assertRendition(timeline, params.rendition);
      return sendMediaPlaylist(request, reply, timeline, params.type);
    },
  );

  registerRoute(
    {
      path: `${MEDIA_PREFIX}/:rendition/:sequence.ts`,
      summary: 'Get a media segment',
      params: renditionParamsSchema.extend({ sequence: z.coerce.number().int() }),
    },
    async ({ params: { rendition, sequence }, grant, reply }) => {
      const timeline = await getTimeline(grant, sequence);
      assertRendition(timeline, rendition);
      const { fileName } = findMediaSegment(timeline, sequence) ?? refuseAccess();
      const content = await recentSegments.forceFetch(
        getMediaSegmentKey(timeline.directory, rendition, fileName),
      );
      return reply.type('video/mp2t').header('cache-control', 'public, max-age=3600').send(content);
    },
  );

  registerRoute(
    {
      path: `${MEDIA_PREFIX}/captions/:language.m3u8`,
      summary: 'Get the playlist of a caption track',
      params: captionsParamsSchema,
    },
    async ({ params: { language }, grant, reply }) => {
      const text = formatCaptionsPlaylist(await getCaptionedTimeline(grant, language), language);
      reply.header('cache-control', 'public, max-age=10');
      return reply.type(PLAYLIST_CONTENT_TYPE).send(text);
    },
  );

  registerRoute(
    {
      path: `${MEDIA_PREFIX}/captions/:language.vtt`,
      summary: 'Get a caption track',
      params: captionsParamsSchema,
    },
    async ({ params: { language }, grant, reply }) => {
      const { assetId } = await getCaptionedTimeline(grant, language);
      const content = await readObject(getCaptionsKey(assetId, language));
      reply.header('cache-control', 'public, max-age=60');
      return reply.type('text/vtt; charset=utf-8').send(content);
    },
  );
}

function assertRendition({ renditions }: MediaTimeline, name: string): void {
  if (!renditions.some((rendition) => rendition.name === name))
    throw createNotFoundError('rendition');
}

function refuseAccess(): never {
  throw new ApiError(403, 'forbidden', 'This playback session does not give access to that media.');
}
