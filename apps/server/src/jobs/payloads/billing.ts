export interface BillingJobPayloads {
  refreshCustomer: { userId: string };
}
