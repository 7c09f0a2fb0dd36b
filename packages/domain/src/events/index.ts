export * from './card';
export * from './event-types';
export * from './labels';
export * from './results';
