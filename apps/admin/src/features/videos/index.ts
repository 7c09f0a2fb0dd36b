import type { ConsolePage } from '../../console-page';
import { videoPage } from './video-page';

export const videoPages: ConsolePage[] = [videoPage];
