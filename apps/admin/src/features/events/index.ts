import type { ConsolePage } from '../../console-page';

export const eventPages: ConsolePage[] = [];
