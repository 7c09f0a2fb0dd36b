import type { ServerModule } from '../../server-module';
import { registerAdminRoutes } from './admin-routes';
import { refreshCustomer, refreshOverdueCustomers } from './customer-refreshes';
import { deleteExpiredBillingRows } from './retention';
import { registerBillingRoutes } from './routes';

export { selectBillingSummary } from './billing-summary';
export { BILLING_WEBHOOK_PATH } from './routes';
export { getEntitlement, selectEntitlement, selectPpvEventIds } from './viewer-access';

export const billingModule: ServerModule = {
  registerRoutes(router, context) {
    registerBillingRoutes(router, context);
    registerAdminRoutes(router, context);
  },
  jobs: { refreshCustomer, refreshOverdueCustomers, deleteExpiredBillingRows },
  schedules: { refreshOverdueCustomers: '* * * * *', deleteExpiredBillingRows: '17 * * * *' },
};
