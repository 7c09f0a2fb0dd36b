import type { ConsolePage } from '../../console-page';
import { articlePage } from './article-page';

export const newsPages: ConsolePage[] = [articlePage];
