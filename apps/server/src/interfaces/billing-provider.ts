export type BillingProvider = object;
