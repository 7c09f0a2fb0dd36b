import type { ConsolePage } from '../../console-page';
import { galleryPage, presenterPage } from './photo-pages';

export const photoPages: ConsolePage[] = [galleryPage, presenterPage];
