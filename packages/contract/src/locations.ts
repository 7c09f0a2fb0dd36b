import { z } from 'zod';

import { createPageSchema, defineEndpoint, pageQuerySchema, searchTextSchema } from './core';

export const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });
export type Coordinates = z.output<typeof coordinatesSchema>;

const namedLocationSchema = coordinatesSchema.extend({
  id: z.string(),
  /** A city's name, or a postcode. */
  name: z.string(),
  /** Distinguishes locations with one name: "TX, United States", "Berlin, Germany". */
  area: z.string(),
  /** Null for a postcode that is known only from a venue. */
  countryCode: z.string().nullable(),
  /** False when the name only starts with the query. */
  isExactMatch: z.boolean(),
});
export type NamedLocation = z.output<typeof namedLocationSchema>;

export const listLocations = defineEndpoint({
  method: 'GET',
  path: '/v1/locations',
  summary: 'Find cities and postcodes, best match first',
  access: 'public',
  query: pageQuerySchema.extend({ query: searchTextSchema }),
  response: createPageSchema(namedLocationSchema),
  tags: ['locations', 'venues'],
});
