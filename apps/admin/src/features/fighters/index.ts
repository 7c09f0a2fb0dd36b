import type { ConsolePage } from '../../console-page';

export const fighterPages: ConsolePage[] = [];
