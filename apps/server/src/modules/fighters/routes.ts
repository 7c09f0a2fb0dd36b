import * as api from '@combat/contract';
import { divisionResource, fighterResource } from '@combat/contract/admin';
import { getFighterSearchText } from '@combat/domain';

import { matchSearchText } from '../../database/text-search';
import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { addFavourites, listFavouriteIds, removeFavourite } from './favourites';
import { getFighterProfile, listFighters, listWeightClasses } from './fighter-queries';

export function registerFighterRoutes(router: Router, context: ServerContext): void {
  const { database, preparedDatabase } = context;

  router.register(api.listFighters, ({ query }) => listFighters(context, query));
  router.register(api.getFighter, ({ params }) => getFighterProfile(preparedDatabase, params.id));
  router.register(api.listWeightClasses, () => listWeightClasses(database));

  router.register(api.getFavourites, async ({ session }) => ({
    fighterIds: await listFavouriteIds(preparedDatabase, session.userId),
  }));
  router.register(api.addFavourites, ({ session, body }) =>
    addFavourites(database, session.userId, body.fighterIds),
  );
  router.register(api.removeFavourite, ({ session, params }) =>
    removeFavourite(database, session.userId, params.id),
  );

  registerAdminResource(router, database, divisionResource, {
    table: 'divisions',
    searchColumn: 'name',
  });
  registerAdminResource(router, database, fighterResource, {
    table: 'fighters',
    searchColumn: 'searchText',
    matchText: matchSearchText,
    toColumns: (fighter) => ({ ...fighter, searchText: getFighterSearchText(fighter) }),
  });
}
