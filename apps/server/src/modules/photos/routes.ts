import * as api from '@combat/contract';
import { galleryResource, presenterResource } from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import { createFieldError } from '../../http/errors';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getGallery, getPresenter, listGalleries, listPresenters } from './repository';

export function registerPhotoRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.listGalleries, ({ query }) => listGalleries(database, query));
  router.register(api.getGallery, ({ params }) => getGallery(database, params.id));
  router.register(api.listPresenters, ({ query }) => listPresenters(database, query));
  router.register(api.getPresenter, ({ params }) => getPresenter(database, params.id));

  registerAdminResource(router, database, presenterResource, {
    table: 'presenters',
    searchColumn: 'name',
  });
  registerAdminResource(router, database, galleryResource, {
    table: 'galleries',
    searchColumn: 'title',
    toColumns(input) {
      if (input.containsResults && input.eventId === null)
        throw createFieldError('eventId', 'Choose the event whose results the gallery shows');
      // pg would send an array as a PostgreSQL array, not as JSON.
      return { ...input, photos: JSON.stringify(input.photos) };
    },
  });
}
