import type { ConsolePage } from '../../console-page';
import { divisionPage } from './division-page';
import { fighterPage } from './fighter-page';
import { rankingPage } from './ranking-page';

export const fighterPages: ConsolePage[] = [fighterPage, rankingPage, divisionPage];
