import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  imageUrlSchema,
  timestampInputSchema,
  timestampSchema,
} from '../core';
import { adminRecordSchema, defineAdminResource } from './resource';

/** Writes the content only: a new article is a draft until `publishArticle`. */
export const articleResource = defineAdminResource({
  name: 'articles',
  access: 'editor',
  input: z
    .object({
      title: createTextSchema(200),
      body: createTextSchema(30_000),
      imageUrl: imageUrlSchema.nullable().default(null),
      tags: z.array(createTextSchema(30)).max(10).default([]),
      fighterIds: z.array(idSchema).max(30).default([]),
      eventId: idSchema.nullable().default(null),
      containsResults: z.boolean().default(false),
      isBreaking: z.boolean().default(false),
    })
    .refine(({ containsResults, eventId }) => eventId !== null || !containsResults, {
      path: ['eventId'],
      error: 'Choose the event whose results the article reveals',
    }),
  record: adminRecordSchema.extend({
    title: z.string(),
    body: z.string(),
    imageUrl: z.string().nullable(),
    tags: z.array(z.string()),
    fighterIds: z.array(idSchema),
    eventId: idSchema.nullable(),
    containsResults: z.boolean(),
    isBreaking: z.boolean(),
    /** Null for a draft, and in the future for a scheduled article. */
    publishedAt: timestampSchema.nullable(),
    isAlertRequested: z.boolean(),
    alertSentAt: timestampSchema.nullable(),
  }),
  tags: ['articles'],
});
export type AdminArticle = z.output<typeof articleResource.record>;

export const publishArticle = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/articles/:id/publication',
  summary: 'Publish or schedule an article',
  access: 'editor',
  params: idParamsSchema,
  body: z.object({
    /** The version of the content that the editor approved. */
    rowVersion: adminRecordSchema.shape.rowVersion,
    /** Null publishes now, or keeps the time of an article that is already public. */
    publishAt: timestampInputSchema.nullable().default(null),
    /** Marks the article as breaking, and alerts fans on publication, at most once per article. */
    isAlertRequested: z.boolean().default(false),
  }),
});

export const unpublishArticle = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/articles/:id/publication',
  summary: 'Return an article to draft',
  access: 'editor',
  params: idParamsSchema,
});
