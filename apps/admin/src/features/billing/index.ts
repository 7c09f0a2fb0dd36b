import type { ConsolePage } from '../../console-page';

export const billingPages: ConsolePage[] = [];
