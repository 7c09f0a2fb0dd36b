export * from './entitlement';
export * from './plans';
export * from './purchases';
