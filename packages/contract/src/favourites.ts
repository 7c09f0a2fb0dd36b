import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema, MAX_PAGE_SIZE } from './core';

/** One request to `listFighters` returns all of a fan's favourites. */
export const MAX_FAVOURITE_COUNT = MAX_PAGE_SIZE;
export const FAVOURITE_LIMIT_MESSAGE = `You can have ${MAX_FAVOURITE_COUNT} favourites. Remove one to add another.`;

export const favouritesSchema = z.object({ fighterIds: z.array(idSchema) });

export const getFavourites = defineEndpoint({
  method: 'GET',
  path: '/v1/me/favourites',
  summary: 'Get the ids of the favourite fighters',
  access: 'user',
  response: favouritesSchema,
  tags: ['my-favourites'],
});

export const addFavourites = defineEndpoint({
  method: 'POST',
  path: '/v1/me/favourites',
  summary: 'Add favourite fighters; ids of deleted fighters are ignored',
  access: 'user',
  body: z.object({ fighterIds: z.array(idSchema).min(1).max(MAX_FAVOURITE_COUNT) }),
  tags: ['my-favourites'],
});

export const removeFavourite = defineEndpoint({
  method: 'DELETE',
  path: '/v1/me/favourites/:id',
  summary: 'Remove a favourite fighter',
  access: 'user',
  params: idParamsSchema,
  tags: ['my-favourites'],
});
