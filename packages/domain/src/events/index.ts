export * from './card';
export * from './event-date';
export * from './event-status';
export * from './event-types';
export * from './labels';
export * from './results';
export * from './segment-status';
