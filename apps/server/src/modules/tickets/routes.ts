import * as api from '@combat/contract';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import {
  applyPaymentEvent,
  cancelUserOrder,
  confirmOrder,
  requirePaymentGateway,
  startPayment,
} from './order-payment';
import { getUserOrder, listUserOrders } from './order-queries';
import { createSeatReserver } from './reservation';
import { listTiers } from './tiers';

export const PAYMENT_WEBHOOK_PATH = '/webhooks/stripe';

export function registerTicketRoutes(router: Router, context: ServerContext): void {
  const { database } = context;
  const reserveSeats = createSeatReserver(database);

  router.register(api.listTicketTiers, ({ params, query }) =>
    listTiers(database, params.id, query),
  );
  router.register(api.listMyTicketOrders, ({ session, query }) =>
    listUserOrders(database, session.userId, query),
  );
  router.register(api.getTicketOrder, ({ session, params }) =>
    getUserOrder(database, session.userId, params.id),
  );
  router.register(api.createTicketOrder, ({ session, headers, body }) => {
    requirePaymentGateway(context);
    return reserveSeats({ ...body, userId: session.userId }, headers['idempotency-key']);
  });
  router.register(api.startTicketPayment, ({ session, params }) =>
    startPayment(context, session.userId, params.id),
  );
  router.register(api.confirmTicketOrder, ({ session, params }) =>
    confirmOrder(context, session.userId, params.id),
  );
  router.register(api.cancelTicketOrder, ({ session, params }) =>
    cancelUserOrder(context, session.userId, params.id),
  );
  registerWebhookRoute(router, context);
}

function registerWebhookRoute({ app }: Router, context: ServerContext): void {
  app.register((scope, _options, done) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'buffer' },
      (_request, body, callback) => callback(null, body),
    );
    scope.post<{ Body: Buffer | undefined }>(
      PAYMENT_WEBHOOK_PATH,
      { config: { access: 'signature' }, schema: { summary: 'Receive a Stripe event' } },
      async ({ body, headers }) => {
        const event =
          body && context.paymentGateway?.parseWebhook(body, String(headers['stripe-signature']));
        if (!event)
          throw new api.ApiError(
            400,
            'invalid_signature',
            'Stripe-Signature: Missing, wrong or too old',
          );
        await applyPaymentEvent(context, event);
        return { received: true };
      },
    );
    done();
  });
}
