import { TICKET_CURRENCIES, TICKET_ORDER_STATUSES } from '@combat/domain';
import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../core';
import { ticketOrderSchema } from '../tickets';
import {
  adminListQuerySchema,
  adminRecordSchema,
  createAdminListSchema,
  defineAdminResource,
} from './resource';

/** Eight tickets at this price stay within Stripe's limit of eight digits per payment. */
const MAX_PRICE_MINOR = 12_000_000;

export const ticketTierResource = defineAdminResource({
  name: 'ticket-tiers',
  access: 'admin',
  input: z.object({
    eventId: idSchema,
    name: createTextSchema(60),
    priceMinor: z.int().min(1).max(MAX_PRICE_MINOR),
    currency: z.enum(TICKET_CURRENCIES),
    capacity: z.int().min(0).max(1_000_000),
    onSaleAt: timestampInputSchema,
  }),
  record: adminRecordSchema.extend({
    eventId: idSchema,
    name: z.string(),
    priceMinor: z.int(),
    currency: z.string(),
    capacity: z.int(),
    availableCount: z.int(),
    onSaleAt: timestampSchema,
  }),
  filters: z.object({ eventId: idSchema.optional() }),
  tags: ['ticket-tiers', 'events'],
});
export type AdminTicketTier = z.output<typeof ticketTierResource.record>;

const adminTicketOrderSchema = ticketOrderSchema.extend({
  email: z.string().nullable(),
  refundStatus: z.enum(['pending', 'succeeded', 'failed']).nullable(),
});
export type AdminTicketOrder = z.output<typeof adminTicketOrderSchema>;

export const ticketOrderFilterSchema = adminListQuerySchema.pick({ q: true }).extend({
  eventId: idSchema.optional(),
  userId: idSchema.optional(),
  status: z.enum(TICKET_ORDER_STATUSES).optional(),
});

/** Takes the query of `ticketOrderFilterSchema`, and responds with CSV. */
export const TICKET_ORDER_EXPORT_PATH = '/v1/admin/ticket-orders.csv';

export const listTicketOrders = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/ticket-orders',
  summary: 'List ticket orders; q is an order code or the start of an email address',
  access: 'admin',
  query: adminListQuerySchema.extend({
    ...ticketOrderFilterSchema.shape,
    sort: z.enum(['id', 'createdAt']).default('createdAt'),
  }),
  response: createAdminListSchema(adminTicketOrderSchema),
});

const REFUND_ENDPOINT = {
  method: 'POST',
  access: 'admin',
  params: idParamsSchema,
  response: z.object({ refundCount: z.int() }),
} as const;

export const refundTicketOrder = defineEndpoint({
  ...REFUND_ENDPOINT,
  path: '/v1/admin/ticket-orders/:id/refund',
  summary: 'Refund a ticket order',
});

export const refundEventOrders = defineEndpoint({
  ...REFUND_ENDPOINT,
  path: '/v1/admin/events/:id/ticket-refunds',
  summary: 'Refund all ticket orders of a cancelled event',
});

export const listCheckInEvents = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/check-in-events',
  summary: 'List current and upcoming ticketed events; q matches the name',
  access: 'ticket_scanner',
  query: adminListQuerySchema.extend({ sort: z.enum(['id', 'startsAt']).default('startsAt') }),
  response: createAdminListSchema(
    z.object({ id: idSchema, name: z.string(), startsAt: timestampSchema }),
  ),
});

const checkInResultSchema = z.object({
  outcome: z.enum([
    'admitted',
    'already_used',
    'refunded',
    'unpaid',
    'other_event',
    'event_cancelled',
    'unknown_code',
  ]),
  /** The order's id. This and the fields below are absent for an unknown code. */
  id: idSchema.optional(),
  eventName: z.string().optional(),
  tier: z.string().optional(),
  quantity: z.int().optional(),
  checkedInAt: timestampSchema.nullish(),
});
export type CheckInResult = z.output<typeof checkInResultSchema>;

export const checkInTicketOrder = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/check-ins',
  summary: 'Check in a ticket order',
  access: 'ticket_scanner',
  body: z.object({ eventId: idSchema, code: createTextSchema(100) }),
  response: checkInResultSchema,
});
