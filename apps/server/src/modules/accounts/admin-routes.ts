import * as api from '@combat/contract/admin';

import { publishChange } from '../../database/changes';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { getAdminUser, listAuditEntries, listUsers } from './admin-queries';
import { setDisplayName, setStaffRole } from './users';

export function registerAdminRoutes(router: Router, { database }: ServerContext): void {
  router.register(api.getStaffIdentity, ({ session }) => getAdminUser(database, session.userId));
  router.register(api.listUsers, ({ query }) => listUsers(database, query));
  router.register(api.getUser, ({ params }) => getAdminUser(database, params.id));
  router.register(api.listAuditEntries, ({ query }) => listAuditEntries(database, query));
  router.register(api.setStaffRole, ({ transaction, body }) =>
    setStaffRole(transaction, body.email, body.staffRole),
  );
  router.register(api.resetDisplayName, async ({ transaction, params }) => {
    await setDisplayName(transaction, params.id, null);
    await publishChange(transaction, ['leaderboards', 'prizes', 'my-leagues']);
  });
}
