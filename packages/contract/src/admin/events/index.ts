export * from './event-editor';
export * from './fight-night';
export * from './fighter-merge';
