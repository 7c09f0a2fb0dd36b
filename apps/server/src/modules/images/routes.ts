import { z } from 'zod';

import { createNotFoundError } from '../../http/errors';
import { registerFileUpload } from '../../http/file-upload';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { storeImage } from './store-image';

const imageParamsSchema = z.object({
  imageId: z.string().regex(/^[0-9a-f]{32}$/),
  fileName: z.string().regex(/^[a-z]+\.webp$/),
});

export function registerImageRoutes(router: Router, { mediaStore }: ServerContext): void {
  router.app.get<{ Params: z.output<typeof imageParamsSchema> }>(
    '/images/:imageId/:fileName',
    {
      config: { access: 'public' },
      schema: { summary: 'Get a variant of an image', params: imageParamsSchema },
    },
    async ({ params }, reply) => {
      const content = await mediaStore.getObject(`images/${params.imageId}/${params.fileName}`);
      if (!content) throw createNotFoundError('image');
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(content);
    },
  );

  registerFileUpload(
    router,
    { path: '/v1/admin/images', summary: 'Upload an image', access: 'editor', maxMegabytes: 25 },
    async (content, request) => {
      const image = await storeImage(mediaStore, content);
      return router.runStaffWrite(request, { action: 'Upload an image', details: image }, () =>
        Promise.resolve(image),
      );
    },
  );
}
