import type { ConsolePage } from '../../console-page';

export const ticketPages: ConsolePage[] = [];
