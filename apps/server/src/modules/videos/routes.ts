import * as api from '@combat/contract';
import { videoResource } from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { completeVideoWrite } from './edit-video';
import { listLibraryRows } from './library-rows';
import { getVideoDetails } from './video-details';
import { listVideos } from './video-list';

export function registerVideoRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.listVideos, ({ query }) => listVideos(database, query));
  router.register(api.getVideo, ({ params }) => getVideoDetails(database, params.id));
  router.register(api.listLibraryRows, ({ query }) => listLibraryRows(database, query));
  registerAdminResource(router, database, videoResource, {
    table: 'videos',
    searchColumn: 'searchText',
    afterWrite: completeVideoWrite,
  });
}
