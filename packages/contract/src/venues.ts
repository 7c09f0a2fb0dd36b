import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from './core';
import { eventSummarySchema } from './events';
import { coordinatesSchema } from './locations';

export const DEFAULT_VENUE_RADIUS_KM = 50;

/** Over half of the equator, so it includes every venue. */
const MAX_VENUE_RADIUS_KM = 20_100;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Unlike `z.coerce.number`, this does not read an empty parameter as 0. */
const numberParameterSchema = z.union([
  z.number(),
  z.string().trim().min(1, 'Expected a number').transform(Number),
]);

const venueEventSchema = eventSummarySchema.pick({
  id: true,
  name: true,
  startsAt: true,
  hasStartTime: true,
  status: true,
  imageUrl: true,
});
export type VenueEvent = z.output<typeof venueEventSchema>;

const venueSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  addressLine: z.string(),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  /** The ids of `events`. */
  eventIds: z.array(idSchema),
  /** The live and upcoming events that the venue shows, soonest first. */
  events: z.array(venueEventSchema),
});
export type Venue = z.output<typeof venueSchema>;

const nearbyVenueSchema = venueSchema.extend({ distanceKm: z.number() });
export type NearbyVenue = z.output<typeof nearbyVenueSchema>;

export const listVenues = defineEndpoint({
  method: 'GET',
  path: '/v1/venues',
  summary: 'List the venues around a point, nearest first',
  access: 'public',
  query: pageQuerySchema.extend({
    lat: numberParameterSchema.pipe(latitudeSchema),
    lng: numberParameterSchema.pipe(longitudeSchema),
    radiusKm: numberParameterSchema
      .pipe(z.number().positive().max(MAX_VENUE_RADIUS_KM))
      .default(DEFAULT_VENUE_RADIUS_KM),
  }),
  response: createPageSchema(nearbyVenueSchema),
  tags: ['venues', 'events'],
});

export const getVenue = defineEndpoint({
  method: 'GET',
  path: '/v1/venues/:id',
  summary: 'Get a venue',
  access: 'public',
  params: idParamsSchema,
  response: venueSchema,
  tags: ['venues', 'events'],
});
