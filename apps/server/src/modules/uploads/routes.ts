import { idParamsSchema } from '@combat/contract';
import {
  completeUpload,
  createUpload,
  deleteUpload,
  getUploadCaptionsPath,
  listUploads,
} from '@combat/contract/admin';

import { createFieldError } from '../../http/errors';
import { registerFileUpload } from '../../http/file-upload';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { attachCaptions } from '../media';
import { captionLanguageSchema, storeCaptions } from './captions';
import { removeUpload } from './delete-uploads';
import { findOrCreateUpload, queueUpload, selectUploads } from './uploads';

const captionParamsSchema = idParamsSchema.extend({ language: captionLanguageSchema });

export function registerUploadRoutes(router: Router, context: ServerContext): void {
  const { config, database } = context;
  router.register(listUploads, ({ query }) => selectUploads(database, query));
  router.register(createUpload, ({ transaction, body }) =>
    findOrCreateUpload(transaction, config, body),
  );
  router.register(completeUpload, ({ transaction, params }) =>
    queueUpload(transaction, config, params.id),
  );
  router.register(deleteUpload, ({ transaction, params }) =>
    removeUpload(transaction, config, params.id),
  );

  const summary = 'Add captions to an uploaded video';
  registerFileUpload(
    router,
    { path: getUploadCaptionsPath(':id', ':language'), summary, access: 'editor', maxMegabytes: 5 },
    async (content, request) => {
      const { data: params, error } = captionParamsSchema.safeParse(request.params);
      if (!params)
        throw createFieldError(String(error.issues[0]?.path[0]), String(error.issues[0]?.message));
      const { assetId, ...track } = await storeCaptions(context, params, content);
      await router.runStaffWrite(request, { action: summary, details: track }, (transaction) =>
        attachCaptions(transaction, assetId, track),
      );
      return track;
    },
  );
}
