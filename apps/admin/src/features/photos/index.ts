import type { ConsolePage } from '../../console-page';

export const photoPages: ConsolePage[] = [];
