import type { ServerModule } from '../../server-module';
import { refundEventOrders } from './admin-orders';
import { registerAdminRoutes } from './admin-routes';
import { cancelOrder, refundPayment } from './order-payment';
import { startOverdueOrderService } from './overdue-orders';
import { registerTicketRoutes } from './routes';
import { sendTicketEmail } from './ticket-email';

export { PAYMENT_WEBHOOK_PATH } from './routes';

export const ticketsModule: ServerModule = {
  registerRoutes(router, context) {
    registerTicketRoutes(router, context);
    registerAdminRoutes(router, context);
  },
  jobs: {
    cancelTicketOrder: (context, { orderId }) => cancelOrder(context, orderId),
    refundTicketOrder: (context, { orderId }) => refundPayment(context, orderId),
    refundEventOrders: ({ database }, { eventId }) => refundEventOrders(database, eventId),
    sendTicketEmail,
  },
  startService: startOverdueOrderService,
};
