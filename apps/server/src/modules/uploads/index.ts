import type { ServerModule } from '../../server-module';
import { registerContentRoutes } from './content-routes';
import { deleteExpiredUploads } from './delete-uploads';
import { registerUploadRoutes } from './routes';
import { transcodeUpload } from './transcode-upload';

export { getUploadFilePath } from './upload-files';
export { findOrCreateUpload, loadUpload, queueUpload } from './uploads';

export const uploadsModule: ServerModule = {
  registerRoutes(router, context) {
    registerUploadRoutes(router, context);
    registerContentRoutes(router, context);
  },
  jobs: { transcodeUpload, deleteExpiredUploads },
  schedules: { deleteExpiredUploads: '41 4 * * *' },
};
