import type { ConsolePage } from '../../console-page';

export const newsPages: ConsolePage[] = [];
