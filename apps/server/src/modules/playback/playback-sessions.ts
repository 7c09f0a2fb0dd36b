import { ApiError, type createPlaybackSession, type PlaybackOptions } from '@combat/contract';
import { addMs, canAccessVideo, formatCount, SECOND_MS } from '@combat/domain';

import type { Database } from '../../database/connection';
import type { Session } from '../../http/access-control';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getMediaSegmentEndMs, getTimelineDurationMs, type MediaTimeline } from '../media';
import type { StoredVideo } from '../videos';
import { revokeOldestDevices } from './device-limit';
import type { MediaCatalog } from './media-catalog';
import { createHlsUrl, PLAYBACK_TOKEN_LIFETIME_MS } from './media-tokens';
import { isSessionFinishingBout, type PlaybackChecker } from './playback-status';
import {
  compileSessionInsertion,
  type PlaybackSessionIdentity,
  type SessionInserter,
} from './session-insertion';

/** Native players refuse a live playlist that is shorter than three target durations. */
const MIN_LIVE_SEGMENT_COUNT = 3;

interface PlaybackQueries {
  catalog: MediaCatalog;
  insertSession: SessionInserter;
  checkPlaybackSession: PlaybackChecker;
}

interface PlaybackRequest extends PlaybackOptions {
  videoId: string;
  session: Session | undefined;
}

interface PlaybackSource extends Pick<PlaybackOptions, 'isRewindable'> {
  video: StoredVideo;
  timeline: MediaTimeline;
}

export async function openPlaybackSession(
  { config, database }: ServerContext,
  { catalog, insertSession, checkPlaybackSession }: PlaybackQueries,
  { id, networkHash }: PlaybackSessionIdentity,
  request: PlaybackRequest,
): Promise<HandlerOutput<typeof createPlaybackSession>> {
  const { videoId, session, previousSessionId, isRewindable } = request;
  const video = await catalog.findVideo(videoId);
  if (!video) throw createNotFoundError('video');
  if (!session && video.access !== 'free')
    throw new ApiError(401, 'unauthenticated', 'Sign in to watch this.');

  const timeline = await catalog.findTimeline({ subject: id, sourceId: videoId });
  const deviceLimit = config.PLAYBACK_DEVICE_LIMIT;

  const row = { id, networkHash, videoId, sessionId: session?.id, userId: session?.userId };
  const insertion = await insertSession(row);
  const isEntitled = canAccessVideo(video, insertion);
  if (!isEntitled || !timeline || !hasPlayableMedia(timeline)) {
    await deletePlaybackSession(database, id);
    if (isEntitled) throw new ApiError(409, 'not_started', 'This stream hasn’t started yet.');
    if (timeline && session && previousSessionId) {
      const previousSession = { id: previousSessionId, videoId, sessionId: session.id };
      if (await isSessionFinishingBout(database, checkPlaybackSession, previousSession))
        return describePlaybackSession(config, previousSessionId, {
          video,
          timeline,
          isRewindable,
        });
    }
    throw createNotEntitledError(video);
  }
  if (session && !insertion.isInserted) {
    if (!request.shouldTakeOver) throw createDeviceLimitError(deviceLimit);
    await database.transaction().execute(async (transaction) => {
      await revokeOldestDevices(transaction, session, deviceLimit);
      await compileSessionInsertion(transaction, deviceLimit)([row]);
    });
  }
  return describePlaybackSession(config, id, { video, timeline, isRewindable });
}

function describePlaybackSession(
  config: ServerContext['config'],
  id: string,
  { video, timeline, isRewindable }: PlaybackSource,
): HandlerOutput<typeof createPlaybackSession> {
  const grant = { subject: id, sourceId: video.id };
  const isLive = !timeline.isComplete && video.kind === 'live';
  const durationMs = getTimelineDurationMs(timeline);
  const lastSegment = timeline.segments.at(-1);
  const { hlsUrl, expiresAt } = createHlsUrl(
    config,
    grant,
    isLive && !isRewindable ? 'live' : 'full',
  );
  return {
    id,
    hlsUrl,
    expiresAt,
    durationSec: durationMs / SECOND_MS,
    liveOriginAt:
      isLive && lastSegment ? new Date(getMediaSegmentEndMs(lastSegment) - durationMs) : null,
  };
}

export async function deletePlaybackSession(database: Database, id: string): Promise<void> {
  await database.deleteFrom('playbackSessions').where('id', '=', id).execute();
}

export async function deleteExpiredPlaybackSessions(database: Database): Promise<void> {
  const cutoff = addMs(Date.now(), -PLAYBACK_TOKEN_LIFETIME_MS);
  await database.deleteFrom('playbackSessions').where('createdAt', '<', cutoff).execute();
}

function hasPlayableMedia({ segments, isComplete }: MediaTimeline): boolean {
  return segments.length >= (isComplete ? 1 : MIN_LIVE_SEGMENT_COUNT);
}

function createNotEntitledError({ access }: StoredVideo): ApiError {
  const message =
    access === 'ppv' ? 'Buy the pay-per-view to watch this.' : 'Subscribe to watch this.';
  return new ApiError(403, 'not_entitled', message);
}

function createDeviceLimitError(deviceLimit: number): ApiError {
  const message = `Your account is already playing on ${formatCount(deviceLimit, 'other device')}.`;
  return new ApiError(409, 'device_limit', message);
}
