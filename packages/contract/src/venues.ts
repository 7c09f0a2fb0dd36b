import { EVENT_STATUSES } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from './core';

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

const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });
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

const venueEventSchema = z.object({
  id: idSchema,
  name: z.string(),
  startsAt: timestampSchema,
  hasStartTime: z.boolean(),
  status: createOpenEnum(EVENT_STATUSES),
  imageUrl: z.string().nullable(),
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

export const listLocations = defineEndpoint({
  method: 'GET',
  path: '/v1/locations',
  summary: 'Find cities and postcodes, best match first',
  access: 'public',
  query: pageQuerySchema.extend({ query: searchTextSchema }),
  response: createPageSchema(namedLocationSchema),
  tags: ['locations', 'venues'],
});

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
