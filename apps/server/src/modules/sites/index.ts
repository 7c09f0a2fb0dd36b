export { createDirectorySite } from './directory-site';
export { registerSites, type Site, type Sites } from './routes';
