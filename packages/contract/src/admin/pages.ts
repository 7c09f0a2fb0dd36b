import { z } from 'zod';

import { createTextSchema } from '../core';
import { adminRecordSchema, defineAdminResource } from './resource';

/** The server serves each of these at `/<slug>`. The app stores ask for all four. */
export const SITE_PAGE_SLUGS = ['terms', 'privacy', 'support', 'delete-account'] as const;

export const sitePageResource = defineAdminResource({
  name: 'site-pages',
  access: 'editor',
  input: z.object({
    slug: z.enum(SITE_PAGE_SLUGS),
    title: createTextSchema(100),
    body: createTextSchema(80_000),
  }),
  record: adminRecordSchema.extend({ slug: z.string(), title: z.string(), body: z.string() }),
  tags: ['pages'],
});
