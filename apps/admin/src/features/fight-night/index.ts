import type { ConsolePage } from '../../console-page';

export const fightNightPages: ConsolePage[] = [];
