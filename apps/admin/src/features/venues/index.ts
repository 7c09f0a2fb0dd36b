import type { ConsolePage } from '../../console-page';
import { venuePage } from './venue-page';

export const venuePages: ConsolePage[] = [venuePage];
