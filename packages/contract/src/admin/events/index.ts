export * from './event-editor';
export * from './fight-night';
