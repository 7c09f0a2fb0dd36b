export * from './leaderboards';
export * from './leagues';
export * from './picks';
export * from './prizes';
