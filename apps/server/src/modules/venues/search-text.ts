import type { VenueInput } from '@combat/contract/admin';
import { foldText } from '@combat/domain';

export function getVenueSearchText(
  venue: Pick<VenueInput, 'name' | 'addressLine' | 'postcode' | 'city'>,
): string {
  return foldText([venue.name, venue.addressLine, venue.postcode, venue.city].join(' '));
}
