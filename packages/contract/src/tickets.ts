import { MAX_TICKETS_PER_ORDER, SECOND_MS, TICKET_ORDER_STATUSES } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './core';
import { eventSummarySchema } from './events';

const ticketTierSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
  availableCount: z.int(),
  onSaleAt: timestampSchema,
});
export type TicketTier = z.output<typeof ticketTierSchema>;

export const ticketOrderSchema = z.object({
  id: idSchema,
  /** Null once the account has been deleted. */
  userId: idSchema.nullable(),
  eventId: idSchema,
  tierId: idSchema,
  /** The tier's name. */
  tier: z.string(),
  quantity: z.int(),
  totalMinor: z.int(),
  currency: z.string(),
  status: createOpenEnum(TICKET_ORDER_STATUSES),
  /** Admits `quantity` people, once, while the order is paid. */
  code: z.string(),
  createdAt: timestampSchema,
  /** When a pending order's seats are released. */
  expiresAt: timestampSchema,
  checkedInAt: timestampSchema.nullable(),
  event: eventSummarySchema.pick({
    name: true,
    venue: true,
    city: true,
    startsAt: true,
    hasStartTime: true,
    status: true,
    imageUrl: true,
  }),
});
export type TicketOrder = z.output<typeof ticketOrderSchema>;

export const listTicketTiers = defineEndpoint({
  method: 'GET',
  path: '/v1/events/:id/ticket-tiers',
  summary: 'List the ticket tiers of an event, cheapest first',
  access: 'public',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(ticketTierSchema),
  tags: ['ticket-tiers'],
  // An order publishes no change, so that a sale does not evict this on every request.
  ttlMs: SECOND_MS,
});

export const createTicketOrder = defineEndpoint({
  method: 'POST',
  path: '/v1/ticket-orders',
  summary: 'Reserve seats for 10 minutes',
  access: 'user',
  headers: z.looseObject({ 'idempotency-key': z.string().min(1).max(255) }),
  body: z.object({ tierId: idSchema, quantity: z.int().min(1).max(MAX_TICKETS_PER_ORDER) }),
  response: ticketOrderSchema,
  tags: ['my-tickets'],
});

const ticketPaymentSchema = z.object({ clientSecret: z.string(), publishableKey: z.string() });
export type TicketPayment = z.output<typeof ticketPaymentSchema>;

export const startTicketPayment = defineEndpoint({
  method: 'POST',
  path: '/v1/ticket-orders/:id/payment',
  summary: 'Get what the app needs to pay a pending order at the payment provider',
  access: 'user',
  params: idParamsSchema,
  response: ticketPaymentSchema,
});

const ORDER_ENDPOINT = {
  access: 'user',
  params: idParamsSchema,
  response: ticketOrderSchema,
  tags: ['my-tickets'],
} as const;

export const confirmTicketOrder = defineEndpoint({
  ...ORDER_ENDPOINT,
  method: 'POST',
  path: '/v1/ticket-orders/:id/confirmation',
  summary: 'Check the payment with the provider, and mark the order paid if it succeeded',
});

export const cancelTicketOrder = defineEndpoint({
  ...ORDER_ENDPOINT,
  method: 'POST',
  path: '/v1/ticket-orders/:id/cancellation',
  summary: 'Cancel the payment and free the seats; an order that was paid meanwhile stays paid',
});

/** An order includes the time, venue and status of its event. */
const ORDER_READ_TAGS = ['my-tickets', 'events'] as const;

export const getTicketOrder = defineEndpoint({
  ...ORDER_ENDPOINT,
  method: 'GET',
  path: '/v1/ticket-orders/:id',
  summary: 'Get one of the user’s orders',
  tags: ORDER_READ_TAGS,
});

export const listMyTicketOrders = defineEndpoint({
  method: 'GET',
  path: '/v1/me/ticket-orders',
  summary: 'List the user’s pending, paid and refunded orders, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(ticketOrderSchema),
  tags: ORDER_READ_TAGS,
});
