export { registerBuiltSites } from './built-sites';
export { registerSites, type Site } from './routes';
