import type { ConsolePage } from '../../console-page';

export const videoPages: ConsolePage[] = [];
