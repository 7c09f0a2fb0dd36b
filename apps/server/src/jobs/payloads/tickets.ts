export interface TicketJobPayloads {
  expireTicketOrders: object;
}
