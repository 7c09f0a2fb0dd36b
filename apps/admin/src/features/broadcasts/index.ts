import type { ConsolePage } from '../../console-page';

export const broadcastPages: ConsolePage[] = [];
