import type { ConsolePage } from '../../console-page';

export const pickPages: ConsolePage[] = [];
