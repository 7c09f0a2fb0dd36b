import type { Venue } from '@combat/contract';
import type { UnitSystem } from '@combat/domain';

const KM_PER_MILE = 1.609344;

type VenueAddress = Pick<Venue, 'addressLine' | 'postcode' | 'city'>;

/** "0.4 km", "12 km" or "7.5 mi". */
export function formatDistance(distanceKm: number, unitSystem: UnitSystem): string {
  const [distance, unit] =
    unitSystem === 'metric' ? [distanceKm, 'km'] : [distanceKm / KM_PER_MILE, 'mi'];
  return `${distance < 10 ? distance.toFixed(1) : Math.round(distance).toLocaleString('en-US')} ${unit}`;
}

/** A radius is a round number in kilometres only, so miles accompany it: "50 km (31 mi)". */
export function formatRadius(radiusKm: number, unitSystem: UnitSystem): string {
  const radius = formatDistance(radiusKm, 'metric');
  return unitSystem === 'metric' ? radius : `${radius} (${formatDistance(radiusKm, unitSystem)})`;
}

export function formatAddress({ addressLine, postcode, city }: VenueAddress): string {
  const locality = [postcode, city].filter(Boolean).join(' ');
  return locality === '' ? addressLine : `${addressLine}, ${locality}`;
}

/** The address is preferred, because the coordinates can be the centre of its postcode or city. */
export function getDirectionsUrl(
  venue: VenueAddress & Pick<Venue, 'lat' | 'lng'>,
  platform: string,
): string {
  const destination = encodeURIComponent(
    venue.postcode || venue.city ? formatAddress(venue) : `${venue.lat},${venue.lng}`,
  );
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${destination}`;
  if (platform === 'android') return `geo:0,0?q=${destination}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
