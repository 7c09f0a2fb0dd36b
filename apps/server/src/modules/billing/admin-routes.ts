import * as api from '@combat/contract/admin';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import {
  getProviderActivity,
  getPurchaseCounts,
  listPendingBuyers,
  listPurchases,
} from './admin-queries';
import { requireBillingProvider } from './availability';
import { createBillingSummaryReader } from './billing-summary';
import { grantTemporaryAccess } from './checkouts';
import { requestRefreshes } from './customer-refreshes';
import { listUnmappedProducts, setProductMapping } from './product-mappings';

export function registerAdminRoutes(router: Router, context: ServerContext): void {
  const { database, preparedDatabase, billingProvider } = context;
  const getBillingSummary = createBillingSummaryReader(preparedDatabase);

  router.register(api.listPurchases, ({ query }) => listPurchases(database, query));
  router.register(api.getPurchaseCounts, ({ params }) => getPurchaseCounts(database, params.id));

  router.register(api.listPendingBuyers, ({ query }) => listPendingBuyers(database, query));
  router.register(api.getBillingStatus, async () => ({
    ...(await getProviderActivity(database)),
    isConfigured: billingProvider !== null,
  }));
  router.register(api.grantTemporaryAccess, ({ transaction, params }) =>
    grantTemporaryAccess(transaction, params.id),
  );
  router.register(api.grantTemporaryAccessToAll, ({ transaction }) =>
    grantTemporaryAccess(transaction),
  );

  router.register(api.listUnmappedProducts, ({ query }) => listUnmappedProducts(database, query));
  router.register(api.setProductMapping, ({ transaction, body }) =>
    setProductMapping(transaction, body),
  );

  router.register(api.getUserBilling, ({ params }) => getBillingSummary(params.id));
  router.register(api.refreshUserBilling, ({ transaction, params }) => {
    requireBillingProvider(context);
    return requestRefreshes(transaction, [params.id]);
  });
}
