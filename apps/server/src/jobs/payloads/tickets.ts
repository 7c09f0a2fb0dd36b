export interface TicketJobPayloads {
  /** Runs when the reservation ends, and again when the provider could not cancel the payment. */
  cancelTicketOrder: { orderId: string };
  refundTicketOrder: { orderId: string };
  refundEventOrders: { eventId: string };
  sendTicketEmail: { orderId: string; status: 'paid' | 'refunded' };
}
