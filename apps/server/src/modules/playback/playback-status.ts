import { canAccessVideo, canFinishBout, type PlaybackStatus } from '@combat/domain';
import { sql } from 'kysely';

import { createBatchedQuery } from '../../database/batched-query';
import type { Database } from '../../database/connection';
import { getEntitlement, selectEntitlement, selectPpvEventIds } from '../billing';

interface PlaybackCheck {
  status: PlaybackStatus;
  /** Null for a guest and for a revoked playback session. */
  userId: string | null;
}

/** Decides whether the viewer's payments still cover a playback session. */
export type PlaybackChecker = (playbackSessionId: string) => Promise<PlaybackCheck>;

export function createPlaybackChecker(database: Database): PlaybackChecker {
  const viewerId = sql.ref<string>('sessions.userId');
  const findSessions = createBatchedQuery(database, { id: 'uuid' }, ({ id }, now) =>
    database
      .selectFrom('playbackSessions')
      .innerJoin('videos', 'videos.id', 'videoId')
      .leftJoin('sessions', 'sessions.id', 'sessionId')
      .select(['sessions.userId', 'entitledAt', 'kind', 'access', 'eventId', 'isIncludedInPpv'])
      .select([
        selectEntitlement(viewerId, now).as('entitlement'),
        selectPpvEventIds(viewerId, now).as('ppvEventIds'),
      ])
      .where('playbackSessions.id', '=', id)
      .where('isListed', '=', true),
  );

  return async (id) => {
    const [row] = await findSessions({ id });
    if (!row) return { status: 'ended', userId: null };

    const { userId, eventId, entitledAt } = row;
    if (canAccessVideo(row, row)) return { status: 'active', userId };
    const hasExpiredMidStream =
      row.kind === 'live' && row.access === 'subscription' && row.entitlement === 'expired';
    const isFinishingBout =
      hasExpiredMidStream &&
      userId !== null &&
      eventId !== null &&
      (await hasBoutToFinish(database, { userId, eventId, entitledAt }));
    return { status: isFinishingBout ? 'finishing_bout' : 'ended', userId };
  };
}

/** False also when the playback session belongs to another video or another sign-in. */
export async function isSessionFinishingBout(
  database: Database,
  checkPlaybackSession: PlaybackChecker,
  playbackSession: { id: string; videoId: string; sessionId: string },
): Promise<boolean> {
  const row = await database
    .selectFrom('playbackSessions')
    .select('id')
    .where((builder) => builder.and(playbackSession))
    .executeTakeFirst();
  return row !== undefined && (await checkPlaybackSession(row.id)).status === 'finishing_bout';
}

async function hasBoutToFinish(
  database: Database,
  { userId, eventId, entitledAt }: { userId: string; eventId: string; entitledAt: Date },
): Promise<boolean> {
  const bout = await database
    .selectFrom('bouts')
    .select('startedAt')
    .where('eventId', '=', eventId)
    .where('status', '=', 'live')
    .executeTakeFirst();
  if (!bout?.startedAt || (await isSubscriptionRefunded(database, userId))) return false;
  // A subscription that awaited its renewal was active after its expiry time.
  const { entitlementExpiresAt } = await getEntitlement(database, userId);
  const endedAtMs = Math.max(entitledAt.getTime(), entitlementExpiresAt?.getTime() ?? 0);
  return canFinishBout(bout.startedAt, endedAtMs, Date.now());
}

async function isSubscriptionRefunded(database: Database, userId: string): Promise<boolean> {
  const lastPeriod = await database
    .selectFrom('currentTransactions')
    .select('isRefunded')
    .where('userId', '=', userId)
    .where('expiresAt', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastPeriod?.isRefunded ?? false;
}
