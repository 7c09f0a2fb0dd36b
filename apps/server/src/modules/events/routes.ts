import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getAdminEvent, listAdminEvents } from './admin-queries';
import { listFighterBouts } from './fighter-bouts';
import { listEvents, loadFightEvent } from './queries';

export function registerEventRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.listEvents, ({ query }) => listEvents(database, query));
  router.register(api.getEvent, ({ params }) => loadFightEvent(database, params.id));
  router.register(api.listFighterBouts, ({ params, query }) =>
    listFighterBouts(database, params.id, query),
  );
  router.register(adminApi.listAdminEvents, ({ query }) => listAdminEvents(database, query));
  router.register(adminApi.getAdminEvent, ({ params }) => getAdminEvent(database, params.id));
  registerAdminResource(router, database, adminApi.promotionResource, {
    table: 'promotions',
    searchColumn: 'name',
  });
}
