import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  imageUrlSchema,
  pageQuerySchema,
  timestampSchema,
} from './core';
import { fighterSummarySchema } from './fighters';

/** A web page, an email address or a route of the app. Any other link in a body is plain text. */
export function isSafeArticleLink(href: string): boolean {
  return /^(https?:\/\/|mailto:|\/\w)/i.test(href);
}

/** A body shows uploaded images only, so that reading it contacts no other host. */
export function isSafeArticleImage(url: string): boolean {
  return imageUrlSchema.safeParse(url).success;
}

const articleSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Markdown. Lists include it, so that every headline saved on a device opens offline. */
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: timestampSchema,
  tags: z.array(z.string()),
  fighterIds: z.array(idSchema),
  isBreaking: z.boolean(),
  eventId: idSchema.nullable(),
  /** True when the article reveals results of the event `eventId`. */
  containsResults: z.boolean(),
});
export type Article = z.output<typeof articleSchema>;

const articleDetailSchema = articleSchema.extend({ fighters: z.array(fighterSummarySchema) });
export type ArticleDetail = z.output<typeof articleDetailSchema>;

export const listArticles = defineEndpoint({
  method: 'GET',
  path: '/v1/articles',
  summary: 'List published articles, newest first',
  access: 'public',
  query: pageQuerySchema.extend({ fighterId: idSchema.optional() }),
  response: createPageSchema(articleSchema),
  tags: ['articles'],
});

export const getArticle = defineEndpoint({
  method: 'GET',
  path: '/v1/articles/:id',
  summary: 'Get a published article with its related fighters',
  access: 'public',
  params: idParamsSchema,
  response: articleDetailSchema,
  tags: ['articles', 'fighters', 'rankings'],
});
