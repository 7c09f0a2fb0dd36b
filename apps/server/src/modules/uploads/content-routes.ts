import { idParamsSchema } from '@combat/contract';
import { getUploadContentPath } from '@combat/contract/admin';
import { MemoryLocker, Server as TusServer } from '@tus/server';

import { createNotFoundError } from '../../http/errors';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { openFileStore } from './upload-files';
import { loadUpload } from './uploads';

/** The core of the tus protocol: HEAD returns the received length, and PATCH appends to it. */
export function registerContentRoutes({ app }: Router, { config, database }: ServerContext): void {
  const locker = new MemoryLocker();

  app.register((scope, _options, done) => {
    // The tus server reads the request stream itself.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/offset+octet-stream', (_request, _body, callback) =>
      callback(null),
    );
    scope.route<{ Params: { id: string } }>({
      method: ['HEAD', 'PATCH'],
      url: getUploadContentPath(':id'),
      config: { access: 'editor' },
      schema: { summary: 'Transfer the content of a video upload', params: idParamsSchema },
      async handler({ params, raw }, reply) {
        const { id, status } = await loadUpload(database, params.id);
        if (status !== 'uploading') throw createNotFoundError('upload');
        const tusServer = new TusServer({
          path: getUploadContentPath(id),
          getFileIdFromRequest: () => id,
          datastore: await openFileStore(config),
          allowedOrigins: [],
          locker,
        });
        await tusServer.handle(raw, reply.hijack().raw);
      },
    });
    done();
  });
}
