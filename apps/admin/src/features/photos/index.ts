import type { ConsolePage } from '../../console-page';
import { galleryPage } from './gallery-page';
import { presenterPage } from './presenter-page';

export const photoPages: ConsolePage[] = [galleryPage, presenterPage];
