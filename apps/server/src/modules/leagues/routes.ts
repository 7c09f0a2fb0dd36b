import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';

import type { Transaction } from '../../database/connection';
import { createRateLimit } from '../../http/rate-limit';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { createLeague, joinLeague, leaveLeague, removeMember } from './memberships';
import { deleteLeague, listLeagues, renameLeague } from './moderation';
import { getInvitedLeague, getLeagueStandings, listUserLeagues } from './queries';

/** Per account. It makes guessing one of the 31^8 codes impractical. */
const INVITE_LOOKUPS_PER_MINUTE = 30;

export function registerLeagueRoutes(router: Router, { database }: ServerContext): void {
  const limitInviteLookups = createRateLimit(INVITE_LOOKUPS_PER_MINUTE);

  function runTransaction<Arguments extends unknown[], Result>(
    write: (transaction: Transaction, ...args: Arguments) => Promise<Result>,
    ...args: Arguments
  ): Promise<Result> {
    return database.transaction().execute((transaction) => write(transaction, ...args));
  }

  router.register(api.getMyLeagues, async ({ session }) => ({
    leagues: await listUserLeagues(database, session.userId),
  }));
  router.register(api.getLeague, ({ session, params, query }) =>
    getLeagueStandings(database, session.userId, params.id, query.leaderboardId),
  );
  router.register(api.createLeague, ({ session, body }) =>
    runTransaction(createLeague, session.userId, body.name),
  );
  router.register(api.getLeagueInvite, async ({ session, params }) => {
    await limitInviteLookups(session.userId);
    return getInvitedLeague(database, session.userId, params.code);
  });
  router.register(api.joinLeague, async ({ session, body }) => {
    await limitInviteLookups(session.userId);
    return runTransaction(joinLeague, session.userId, body.code);
  });
  router.register(api.leaveLeague, ({ session, params }) =>
    runTransaction(leaveLeague, session.userId, params.id),
  );
  router.register(api.removeLeagueMember, ({ session, params }) =>
    runTransaction(removeMember, session.userId, params.id, params.memberId),
  );

  router.register(adminApi.listLeagues, ({ query }) => listLeagues(database, query));
  router.register(adminApi.renameLeague, ({ transaction, params, body }) =>
    renameLeague(transaction, params.id, body),
  );
  router.register(adminApi.deleteLeague, ({ transaction, params }) =>
    deleteLeague(transaction, params.id),
  );
}
