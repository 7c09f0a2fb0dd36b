export { eventPages } from './event-pages';
