export * from './alert-types';
export * from './reminders';
