import * as api from '@combat/contract/admin';

import { createFieldError } from '../../../http/errors';
import { registerFileUpload } from '../../../http/file-upload';
import type { Router } from '../../../http/router';
import type { ServerContext } from '../../../server-context';
import { InvalidFileError } from '../errors';
import { readImportFile } from '../files/import-file';
import { enqueueImport } from './import-job';
import { createImport, getImport, startRevision } from './repository';

const PREVIEW = { isDryRun: true, skipsInvalidRows: true };

export function registerImportRoutes(router: Router, { database }: ServerContext): void {
  registerFileUpload(router, api.IMPORT_UPLOAD, async (content, request) => {
    const { summary, maxRowCount } = api.IMPORT_UPLOAD;
    const details = request.query;
    await readImportFile(content, { kind: details.kind, columns: {}, maxRowCount }).catch(
      (cause: unknown) => {
        throw cause instanceof InvalidFileError ? createFieldError('file', cause.message) : cause;
      },
    );
    return router.runStaffWrite(request, { action: summary, details }, async (transaction) => {
      const revision = await createImport(transaction, { ...details, content });
      await enqueueImport(transaction, { ...revision, ...PREVIEW });
      return getImport(transaction, revision.importId);
    });
  });

  router.register(api.getImport, ({ params }) => getImport(database, params.id));

  router.register(api.previewImport, async ({ transaction, params, body }) => {
    const revision = await startRevision(
      transaction,
      params.id,
      ['previewing', 'previewed', 'failed'],
      { status: 'previewing', options: body },
    );
    await enqueueImport(transaction, { ...revision, ...PREVIEW });
    return getImport(transaction, params.id);
  });

  router.register(api.applyImport, async ({ transaction, params, body }) => {
    const revision = await startRevision(transaction, params.id, ['previewed'], {
      status: 'applying',
    });
    await enqueueImport(transaction, { ...revision, ...body, isDryRun: false });
    return getImport(transaction, params.id);
  });
}
