export interface BillingJobPayloads {
  refreshCustomer: { userId: string };
  refreshOverdueCustomers: object;
  deleteExpiredBillingRows: object;
}
