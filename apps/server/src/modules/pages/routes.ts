import { SITE_PAGE_SLUGS, sitePageResource } from '@combat/contract/admin';
import { HOUR_MS } from '@combat/domain';

import { UNLISTED_PUBLIC_ROUTE } from '../../http/access-control';
import { registerAdminResource } from '../../http/admin-resource';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getAppleAppSiteAssociation, getAssetLinks } from './app-links';
import { renderSitePage } from './site-page';

const PAGE_CACHE_POLICY = {
  tags: ['pages'],
  ttlMs: HOUR_MS,
  contentType: 'text/html; charset=utf-8',
} as const;

export function registerPageRoutes(router: Router, { database, config }: ServerContext): void {
  const { app } = router;
  for (const slug of SITE_PAGE_SLUGS) {
    app.get(`/${slug}`, UNLISTED_PUBLIC_ROUTE, (request, reply) =>
      router.sendCached(request, reply, PAGE_CACHE_POLICY, () => renderSitePage(database, slug)),
    );
  }
  app.get('/.well-known/apple-app-site-association', UNLISTED_PUBLIC_ROUTE, () =>
    getAppleAppSiteAssociation(config),
  );
  app.get('/.well-known/assetlinks.json', UNLISTED_PUBLIC_ROUTE, () => getAssetLinks(config));
  registerAdminResource(router, database, sitePageResource, {
    table: 'sitePages',
    searchColumn: 'title',
  });
}
