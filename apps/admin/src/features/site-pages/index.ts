import type { ConsolePage } from '../../console-page';
import { sitePage } from './site-page';

export const sitePages: ConsolePage[] = [sitePage];
