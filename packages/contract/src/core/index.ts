export type * from './cache-tags';
export * from './client';
export * from './endpoint';
export * from './errors';
export * from './schemas';
