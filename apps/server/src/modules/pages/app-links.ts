import { brand } from '@combat/domain';

import type { ServerConfig } from '../../config/server-config';
import { createNotFoundError } from '../../http/errors';

/** Lets iOS open shared links in the app. */
export function getAppleAppSiteAssociation({ APP_ID, APPLE_TEAM_ID }: ServerConfig): object {
  if (!APP_ID || !APPLE_TEAM_ID) throw createNotFoundError('file');
  const components = brand.appLinkPaths.map((pathPrefix) => ({ '/': `${pathPrefix}*` }));
  return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
}

/** Lets Android open shared links in the app. */
export function getAssetLinks({ APP_ID, ANDROID_CERTIFICATE_SHA256 }: ServerConfig): object[] {
  if (!APP_ID || !ANDROID_CERTIFICATE_SHA256) throw createNotFoundError('file');
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256.split(','),
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
