import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema } from '../../core';

export const mergeFighters = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/fighters/:id/merges',
  summary: 'Merge a duplicate into this fighter',
  access: 'editor',
  params: idParamsSchema,
  body: z.object({ duplicateId: idSchema }),
});
