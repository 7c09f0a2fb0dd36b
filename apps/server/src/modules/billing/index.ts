import type { ServerModule } from '../../server-module';

export { getEntitlement, getViewerAccess } from './viewer-access';

export const billingModule: ServerModule = {};
