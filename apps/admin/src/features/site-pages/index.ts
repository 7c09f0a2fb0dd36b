import type { ConsolePage } from '../../console-page';

export const sitePages: ConsolePage[] = [];
