import { listRankings } from '@combat/contract';
import * as api from '@combat/contract/admin';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { listCurrentRankings } from './current-rankings';
import {
  createRankingList,
  deleteRankingList,
  getRankingList,
  listRankingLists,
  updateRankingList,
} from './ranking-lists';

export function registerRankingRoutes(router: Router, { database }: ServerContext): void {
  router.register(listRankings, ({ query }) => listCurrentRankings(database, query));

  router.register(api.listRankingLists, ({ query }) => listRankingLists(database, query));
  router.register(api.getRankingList, ({ params }) => getRankingList(database, params.id));
  router.register(api.createRankingList, ({ transaction, body }) =>
    createRankingList(transaction, body),
  );
  router.register(api.updateRankingList, ({ transaction, params, body }) =>
    updateRankingList(transaction, params.id, body),
  );
  router.register(api.deleteRankingList, ({ transaction, params }) =>
    deleteRankingList(transaction, params.id),
  );
}
