export * from './invite-code';
export * from './pick-limits';
export * from './pick-scoring';
export * from './pick-window';
