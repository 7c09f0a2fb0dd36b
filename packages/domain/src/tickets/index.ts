export * from './ticket-orders';
export * from './ticket-prices';
