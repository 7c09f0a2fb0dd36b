import type { ConsolePage } from '../../console-page';

export const importPages: ConsolePage[] = [];
