import { idParamsSchema } from '@combat/contract';
import {
  completeUpload,
  createUpload,
  deleteUpload,
  getUploadCaptionsPath,
  listUploads,
} from '@combat/contract/admin';

import { registerFileUpload } from '../../http/file-upload';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { attachCaptions } from '../media';
import { captionLanguageSchema, storeCaptions } from './captions';
import { removeUpload } from './delete-uploads';
import { findOrCreateUpload, queueUpload, selectUploads } from './uploads';

const CAPTIONS_ROUTE = {
  path: getUploadCaptionsPath(':id', ':language'),
  summary: 'Add captions to an uploaded video',
  access: 'editor',
  params: idParamsSchema.extend({ language: captionLanguageSchema }),
  maxMegabytes: 5,
} as const;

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

  registerFileUpload(router, CAPTIONS_ROUTE, async (content, request) => {
    const { assetId, ...track } = await storeCaptions(context, request.params, content);
    const audit = { action: CAPTIONS_ROUTE.summary, details: track };
    await router.runStaffWrite(request, audit, (transaction) =>
      attachCaptions(transaction, assetId, track),
    );
    return track;
  });
}
