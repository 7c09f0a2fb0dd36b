import * as api from '@combat/contract';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { createSpoilerSettingsReader, updateSpoilerSettings } from './settings';
import { loadSpoilerIndex } from './spoiler-index';

export function registerSpoilerRoutes(
  router: Router,
  { database, preparedDatabase }: ServerContext,
): void {
  const getSpoilerSettings = createSpoilerSettingsReader(preparedDatabase);

  router.register(api.getSpoilerIndex, () => loadSpoilerIndex(database));
  router.register(api.getSpoilerSettings, ({ session }) => getSpoilerSettings(session.userId));
  router.register(api.updateSpoilerSettings, ({ session, body }) =>
    updateSpoilerSettings(database, session.userId, body),
  );
}
