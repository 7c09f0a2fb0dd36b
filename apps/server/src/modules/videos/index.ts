import type { ServerModule } from '../../server-module';
import { registerVideoRoutes } from './routes';
import { syncJobs } from './sync-jobs';

export { createVideo } from './standalone-videos';
export { setEventStream, setSegmentStream, syncEventVideos } from './sync-event-videos';
export { getStoredRange } from './video-columns';
export { findStoredVideo, isVisibleToFans, type StoredVideo } from './video-details';

export const videosModule: ServerModule = {
  registerRoutes: registerVideoRoutes,
  jobs: syncJobs,
};
