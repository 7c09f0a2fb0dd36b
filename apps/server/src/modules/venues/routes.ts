import * as api from '@combat/contract';
import { venueResource } from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getVenue, listNearbyVenues } from './queries';
import { getVenueColumns } from './venue-columns';

export function registerVenueRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.listVenues, ({ query }) => listNearbyVenues(database, query));
  router.register(api.getVenue, ({ params }) => getVenue(database, params.id));
  registerAdminResource(router, database, venueResource, {
    table: 'venues',
    searchColumn: 'searchText',
    toColumns: getVenueColumns,
  });
}
