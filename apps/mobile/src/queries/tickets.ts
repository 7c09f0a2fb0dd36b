import * as endpoints from '@combat/contract';
import { SECOND_MS } from '@combat/domain';

import { useApiMutation, useApiPagedQuery, useApiQuery } from './api';
import type { EndpointMutation, PagedQueryResult, QueryResult } from './results';

const SEAT_COUNT_REFRESH_MS = 10 * SECOND_MS;

function selectItems({ items }: endpoints.Page<endpoints.TicketTier>): endpoints.TicketTier[] {
  return items;
}

export function useTicketTiers(eventId: string): QueryResult<endpoints.TicketTier[]> {
  return useApiQuery(
    endpoints.listTicketTiers,
    { params: { id: eventId }, query: { limit: endpoints.MAX_PAGE_SIZE } },
    { select: selectItems, staleTime: 0, refetchInterval: SEAT_COUNT_REFRESH_MS },
  );
}

/** Saved on the device, because an arena's entrance often has no signal. */
export function useMyTicketOrders(): PagedQueryResult<endpoints.TicketOrder> {
  return useApiPagedQuery(
    endpoints.listMyTicketOrders,
    { query: { limit: endpoints.MAX_PAGE_SIZE } },
    { isPersisted: true },
  );
}

export function useTicketOrder(orderId: string): QueryResult<endpoints.TicketOrder> {
  return useApiQuery(endpoints.getTicketOrder, { params: { id: orderId } });
}

/** The endpoint returns the same payment on every call, so it is read like a query. */
export function useTicketPayment(orderId: string): QueryResult<endpoints.TicketPayment> {
  return useApiQuery(
    endpoints.startTicketPayment,
    { params: { id: orderId } },
    { staleTime: Infinity },
  );
}

export function useReserveTickets(): EndpointMutation<typeof endpoints.createTicketOrder> {
  return useApiMutation(endpoints.createTicketOrder);
}

export function useConfirmTicketOrder(): EndpointMutation<typeof endpoints.confirmTicketOrder> {
  return useApiMutation(endpoints.confirmTicketOrder);
}

export function useCancelTicketOrder(): EndpointMutation<typeof endpoints.cancelTicketOrder> {
  return useApiMutation(endpoints.cancelTicketOrder);
}
