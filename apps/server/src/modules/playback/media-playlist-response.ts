import { gzipSync } from 'node:zlib';

import { once } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { formatMediaPlaylist, type MediaTimeline, type PlaylistType } from '../media';

export const PLAYLIST_CONTENT_TYPE = 'application/vnd.apple.mpegurl';

interface PlaylistBody {
  identity: Buffer;
  getGzip: () => Buffer;
}

/** A timeline keeps its array until it gains a media segment, so each text is built only once. */
const bodiesBySegments = new WeakMap<MediaTimeline['segments'], Map<string, PlaylistBody>>();

export function sendMediaPlaylist(
  request: FastifyRequest,
  reply: FastifyReply,
  timeline: MediaTimeline,
  type: PlaylistType,
): FastifyReply {
  const body = getPlaylistBody(timeline, type);
  reply
    .type(PLAYLIST_CONTENT_TYPE)
    .header('cache-control', `public, max-age=${timeline.isComplete ? 10 : 1}`)
    .header('vary', 'accept-encoding');
  return request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(body.getGzip())
    : reply.send(body.identity);
}

function getPlaylistBody(timeline: MediaTimeline, type: PlaylistType): PlaylistBody {
  const bodies = bodiesBySegments.get(timeline.segments) ?? new Map<string, PlaylistBody>();
  const key = `${type} ${timeline.isComplete}`;
  let body = bodies.get(key);
  if (!body) {
    const identity = Buffer.from(formatMediaPlaylist(timeline, type));
    body = { identity, getGzip: once(() => gzipSync(identity)) };
    bodiesBySegments.set(timeline.segments, bodies.set(key, body));
  }
  return body;
}
