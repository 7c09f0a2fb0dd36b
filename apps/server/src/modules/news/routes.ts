import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';

import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { publishArticle, unpublishArticle } from './publication';
import { getArticleDetail, listArticles } from './published-articles';

export function registerNewsRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.listArticles, ({ query }) => listArticles(database, query));
  router.register(api.getArticle, ({ params }) => getArticleDetail(database, params.id));

  registerAdminResource(router, database, adminApi.articleResource, {
    table: 'articles',
    searchColumn: 'title',
  });
  router.register(adminApi.publishArticle, ({ transaction, params, body }) =>
    publishArticle(transaction, params.id, body),
  );
  router.register(adminApi.unpublishArticle, ({ transaction, params }) =>
    unpublishArticle(transaction, params.id),
  );
}
