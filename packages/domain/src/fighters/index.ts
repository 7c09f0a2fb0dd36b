export * from './fighter-names';
export * from './fighter-record';
export * from './measurements';
export * from './ranks';
