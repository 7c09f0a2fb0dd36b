import { z } from 'zod';

import { createTextSchema, idSchema } from '../core';
import { latitudeSchema, longitudeSchema } from '../venues';
import { adminRecordSchema, defineAdminResource } from './resource';

const venueInputSchema = z.object({
  name: createTextSchema(200),
  addressLine: createTextSchema(200),
  postcode: createTextSchema(20).nullable().default(null),
  city: createTextSchema(100).nullable().default(null),
  /** Without coordinates, the venue gets those of its postcode or city. */
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  eventIds: z.array(idSchema).max(100).default([]),
});
export type VenueInput = z.output<typeof venueInputSchema>;

export const venueResource = defineAdminResource({
  name: 'venues',
  access: 'editor',
  input: venueInputSchema,
  record: adminRecordSchema.extend(venueInputSchema.shape),
  tags: ['venues'],
});
