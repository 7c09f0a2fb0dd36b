import {
  type Coordinates,
  getVenue,
  listLocations,
  listVenues,
  type NamedLocation,
  type NearbyVenue,
  type Venue,
} from '@combat/contract';

import { useApiPagedQuery, useApiQuery } from './api';
import type { PagedQueryResult, QueryResult } from './results';

/** About 100 m: enough to sort venues, without sending the fan's exact position. */
const COORDINATE_DECIMALS = 3;

export function useLocations(query: string): PagedQueryResult<NamedLocation> {
  return useApiPagedQuery(listLocations, { query: { query } }, { keepsPreviousData: true });
}

export function useNearbyVenues(
  { lat, lng }: Coordinates,
  radiusKm: number,
): PagedQueryResult<NearbyVenue> {
  return useApiPagedQuery(listVenues, {
    query: {
      lat: lat.toFixed(COORDINATE_DECIMALS),
      lng: lng.toFixed(COORDINATE_DECIMALS),
      radiusKm,
    },
  });
}

export function useVenue(id: string): QueryResult<Venue> {
  return useApiQuery(getVenue, { params: { id } }, { isPersisted: true });
}
