import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './core';

export const photoSchema = z.object({ url: z.string(), caption: z.string().nullable() });
export type Photo = z.output<typeof photoSchema>;

const gallerySchema = z.object({
  id: idSchema,
  title: z.string(),
  eventId: idSchema.nullable(),
  /** The title or a photo gives away a result of the event. */
  containsResults: z.boolean(),
  publishedAt: timestampSchema,
  coverUrl: z.string().nullable(),
  photoCount: z.int(),
  photos: z.array(photoSchema),
});
export type Gallery = z.output<typeof gallerySchema>;

export const presenterSchema = z.object({
  id: idSchema,
  name: z.string(),
  hometown: z.string().nullable(),
  heightCm: z.int().nullable(),
  facts: z.array(z.string()),
  photoUrls: z.array(z.string()),
});
export type Presenter = z.output<typeof presenterSchema>;

export const listGalleries = defineEndpoint({
  method: 'GET',
  path: '/v1/galleries',
  summary: 'List photo galleries, newest first',
  access: 'public',
  query: pageQuerySchema,
  response: createPageSchema(gallerySchema),
  tags: ['galleries'],
});

export const getGallery = defineEndpoint({
  method: 'GET',
  path: '/v1/galleries/:id',
  summary: 'Get a gallery with its photos',
  access: 'public',
  params: idParamsSchema,
  response: gallerySchema,
  tags: ['galleries'],
});

export const listPresenters = defineEndpoint({
  method: 'GET',
  path: '/v1/presenters',
  summary: 'List ring-card presenters by name',
  access: 'public',
  query: pageQuerySchema,
  response: createPageSchema(presenterSchema),
  tags: ['presenters'],
});

export const getPresenter = defineEndpoint({
  method: 'GET',
  path: '/v1/presenters/:id',
  summary: 'Get a presenter',
  access: 'public',
  params: idParamsSchema,
  response: presenterSchema,
  tags: ['presenters'],
});
