import { hash, randomBytes } from 'node:crypto';

import { addMs, DAY_MS, hasPassed } from '@combat/domain';
import { sql } from 'kysely';

import { createBatchedQuery } from '../../database/batched-query';
import { publishUserChange } from '../../database/changes';
import type { Database } from '../../database/connection';
import { createQueryBatcher } from '../../database/query-batcher';
import type { Session, SessionReader } from '../../http/access-control';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** A session in use is extended this often, so that a regular fan's never ends on a fight night. */
const SESSION_RENEWAL_INTERVAL_MS = 30 * DAY_MS;

/** Returns the session token. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = new Date();
  await database
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: Buffer.from(hashToken(token), 'hex'),
      expiresAt: addMs(now, SESSION_LIFETIME_MS),
      staffActiveAt: now,
    })
    .execute();
  return token;
}

export function createSessionReader(database: Database): SessionReader {
  const findSessions = createBatchedQuery(database, { tokenHash: 'text' }, ({ tokenHash }, now) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['sessions.id', 'userId', 'staffRole', 'staffActiveAt', 'expiresAt'])
      .where('tokenHash', '=', sql<Buffer>`decode(${tokenHash}, 'hex')`)
      .where('expiresAt', '>', now),
  );
  // A locked session is being renewed or deleted by another request.
  const renewSession = createQueryBatcher((sessionIds: string[]) =>
    sql`
      update sessions set expires_at = ${addMs(Date.now(), SESSION_LIFETIME_MS)}
      where id in (select id from sessions where id = any(${sessionIds}) for no key update skip locked)
    `.execute(database),
  );
  return {
    async findSession(token) {
      const [session] = await findSessions({ tokenHash: hashToken(token) });
      if (
        session &&
        hasPassed(
          addMs(session.expiresAt, SESSION_RENEWAL_INTERVAL_MS - SESSION_LIFETIME_MS),
          Date.now(),
        )
      ) {
        await renewSession(session.id);
      }
      return session;
    },
    async recordStaffActivity(sessionId) {
      await database
        .updateTable('sessions')
        .set({ staffActiveAt: new Date() })
        .where('id', '=', sessionId)
        .execute();
    },
  };
}

export async function deleteSession(database: Database, session: Session): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', session.id).execute();
  await publishUserChange(database, session.userId, ['my-account']);
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.deleteFrom('sessions').where('expiresAt', '<=', new Date()).execute();
}

function hashToken(token: string): string {
  return hash('sha256', token, 'hex');
}
