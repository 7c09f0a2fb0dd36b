export * from './earlier-record';
export * from './outcome-visibility';
export * from './spoiler-settings';
