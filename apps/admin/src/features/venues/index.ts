import type { ConsolePage } from '../../console-page';

export const venuePages: ConsolePage[] = [];
