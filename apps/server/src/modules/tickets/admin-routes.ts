import * as api from '@combat/contract/admin';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerAdminResource } from '../../http/admin-resource';
import { sendCsv } from '../../http/csv-response';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import {
  EXPORT_HEADER,
  listAdminOrders,
  readExportBatches,
  refundSingleOrder,
  startEventRefund,
} from './admin-orders';
import { checkInOrder, listTicketedEvents } from './check-in';
import { handleTierWrite } from './tiers';

export function registerAdminRoutes(router: Router, { database }: ServerContext): void {
  registerAdminResource(router, database, api.ticketTierResource, {
    table: 'ticketTiers',
    searchColumn: 'name',
    afterWrite: handleTierWrite,
  });
  router.register(api.listTicketOrders, ({ query }) => listAdminOrders(database, query));
  router.register(api.refundTicketOrder, ({ transaction, params }) =>
    refundSingleOrder(transaction, params.id),
  );
  router.register(api.refundEventOrders, ({ transaction, params }) =>
    startEventRefund(transaction, params.id),
  );
  router.register(api.listCheckInEvents, ({ query }) => listTicketedEvents(database, query));
  router.register(api.checkInTicketOrder, ({ transaction, body }) =>
    checkInOrder(transaction, body),
  );

  router.app.withTypeProvider<ZodTypeProvider>().get(
    api.TICKET_ORDER_EXPORT_PATH,
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Export ticket orders as CSV',
        querystring: api.ticketOrderFilterSchema,
      },
    },
    async (request, reply) => {
      await router.auditExport(request);
      const batches = readExportBatches(database, request.query);
      return sendCsv(reply, 'ticket-orders.csv', EXPORT_HEADER, batches);
    },
  );
}
