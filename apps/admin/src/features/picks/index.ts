import type { ConsolePage } from '../../console-page';
import { contestPage, seasonPage } from './pages';

export const pickPages: ConsolePage[] = [seasonPage, contestPage];
