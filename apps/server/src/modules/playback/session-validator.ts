import { createHmac, randomUUID } from 'node:crypto';

import { SECOND_MS } from '@combat/domain';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';

import { deriveKey } from '../../config/derive-key';
import { publishUserChange } from '../../database/changes';
import type { ServerContext } from '../../server-context';
import { deletePlaybackSession } from './playback-sessions';
import { createPlaybackChecker } from './playback-status';
import { RefreshingCache } from './refreshing-cache';
import { createActivityRecorder } from './session-activity';
import type { PlaybackSessionIdentity } from './session-insertion';

export const REVALIDATION_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_NETWORK_COUNT = 5;
const MAX_CACHED_SESSION_COUNT = 100_000;

interface Validation {
  isAllowed: boolean;
  userId: string | null;
}

export interface SessionValidator {
  /** Resolves to whether a request from `address` may use the playback session. */
  validateRequest(
    playbackSessionId: string,
    request: { address: string; canUseCache: boolean },
  ): Promise<boolean>;
  /**
   * Runs `openSession`, which must check access and store the playback session. Its success counts
   * as the first validation of `address`, so that the first media requests need no query.
   */
  admitViewer<Result>(
    viewer: { address: string; userId: string | null },
    openSession: (identity: PlaybackSessionIdentity) => Promise<Result>,
  ): Promise<Result>;
}

export function createSessionValidator(context: ServerContext): SessionValidator {
  const { changes, config, logger, preparedDatabase: database } = context;
  const checkPlaybackSession = createPlaybackChecker(database);
  const recordActivity = createActivityRecorder(database, config.PLAYBACK_DEVICE_LIMIT);
  const networkKey = deriveKey(config.SECRET_KEY, 'playback-network');
  const logFailure = (error: unknown): void =>
    logger.warn({ err: error }, 'Could not revalidate a playback session');
  const validations = new RefreshingCache<Validation>({
    maxSize: MAX_CACHED_SESSION_COUNT,
    getMaxAgeMs: () => REVALIDATION_INTERVAL_MS,
    getTag: ({ userId }) => userId,
    onStaleValue: logFailure,
  });
  const endedSessionIds = new LRUCache<string, true>({ max: MAX_CACHED_SESSION_COUNT / 10 });
  changes.on('change', ({ userId }) => userId !== undefined && validations.invalidateTag(userId));
  changes.on('reset', () => validations.invalidateAll());

  async function endSession(id: string, userId: string | null): Promise<Validation> {
    endedSessionIds.set(id, true);
    await deletePlaybackSession(database, id);
    if (userId !== null) await publishUserChange(database, userId, ['my-playback']);
    return { isAllowed: false, userId };
  }

  async function validateSession(id: string, networkHash: string): Promise<Validation> {
    const { status, userId } = await checkPlaybackSession(id);
    if (status === 'ended') return endSession(id, userId);
    const activity = await recordActivity({ id, networkHash, isEntitled: status === 'active' });
    if (activity && activity.networkCount > MAX_NETWORK_COUNT) return endSession(id, userId);
    return { isAllowed: activity !== undefined, userId };
  }

  function hashKey(key: string): string {
    return createHmac('sha256', networkKey).update(key).digest('hex').slice(0, 16);
  }

  return {
    async validateRequest(id, { address, canUseCache }) {
      if (endedSessionIds.has(id)) return false;
      const key = getValidationKey(id, address);
      const { isAllowed } = await validations.getValue(
        key,
        // Without the database, a validly signed token passes unless it is known to be refused.
        (previous = { isAllowed: true, userId: null }) =>
          validateSession(id, hashKey(key)).catch((error: unknown) => {
            logFailure(error);
            return previous;
          }),
        () => canUseCache,
      );
      return isAllowed && !endedSessionIds.has(id);
    },
    async admitViewer({ address, userId }, openSession) {
      const id = randomUUID();
      const key = getValidationKey(id, address);
      const opening = openSession({ id, networkHash: hashKey(key) });
      await validations.getValue(key, () => opening.then(() => ({ isAllowed: true, userId })));
      return opening;
    },
  };
}

function getValidationKey(playbackSessionId: string, address: string): string {
  return `${playbackSessionId} ${getNetwork(address)}`;
}

/** The /24 of an IPv4 address or the /48 of an IPv6 one: carriers rotate addresses within these. */
function getNetwork(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const bytes = ipaddr.process(address).toByteArray();
  return bytes.slice(0, bytes.length === 4 ? 3 : 6).join('.');
}
