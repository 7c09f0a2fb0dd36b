import type { Transaction } from '@combat/server/database/connection';
import type { MediaStore } from '@combat/server/interfaces/media-store';

import type { Artwork } from './artwork';

export const DEMO_ADMIN_EMAIL = 'admin@example.com';

/** What each seed function receives. All of them run in one transaction. */
export interface DemoSeed {
  transaction: Transaction;
  mediaStore: MediaStore;
  artwork: Artwork;
  now: Date;
  /** False on a restart, when a seed only adds rows and leaves existing ones as they are. */
  isFirstRun: boolean;
}
