import * as api from '@combat/contract';
import { seasonResource } from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { ServerContext } from '../../server-context';
import { getStanding, listLeaderboardEntries } from './leaderboards';
import { getPickCard } from './pick-card';
import { getPickGame } from './pick-game';
import { savePick } from './save-pick';
import { createEventPicksReader, getPick, getPoints, listPickHistory } from './user-picks';

export function registerPickRoutes(
  router: Router,
  { database, preparedDatabase }: ServerContext,
): void {
  const listEventPicks = createEventPicksReader(preparedDatabase);

  router.register(api.getPickGame, () => getPickGame(database));
  router.register(api.getPickCard, ({ params }) => getPickCard(database, params.id));
  router.register(api.savePick, async ({ session, params, body }) => {
    await savePick(preparedDatabase, session.userId, params.id, body);
    return getPick(preparedDatabase, session.userId, params.id);
  });
  router.register(api.getMyEventPicks, async ({ session, params }) => ({
    picks: await listEventPicks(session.userId, params.id),
  }));
  router.register(api.getMyPoints, ({ session }) => getPoints(preparedDatabase, session.userId));
  router.register(api.listMyPickHistory, ({ session, query }) =>
    listPickHistory(database, session.userId, query),
  );
  router.register(api.listLeaderboardEntries, ({ params, query }) =>
    listLeaderboardEntries(database, params.id, query),
  );
  router.register(api.getMyStanding, ({ session, params }) =>
    getStanding(preparedDatabase, session.userId, params.id),
  );

  registerAdminResource(router, database, seasonResource, {
    table: 'seasons',
    searchColumn: 'name',
    async afterWrite(transaction, { before, after = before }) {
      if (after) await enqueueJob(transaction, 'scoreSeason', { seasonId: after.id });
    },
  });
}
