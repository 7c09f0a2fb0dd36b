import { type Coordinates, DEFAULT_VENUE_RADIUS_KM } from '@combat/contract';
import { joinDetails } from '@combat/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../components/query-list';
import { useNearbyVenues } from '../../queries/venues';
import { useAppStore } from '../../stores/app-context';
import { Button, SectionHeader } from '../../ui';
import { VenueCard } from './venue-card';
import { formatDistance, formatRadius } from './venue-formatting';

const WIDER_RADII_KM = [150, 500, 2000];

interface VenueListProps {
  origin: Coordinates;
  /** Completes "Near …". */
  originName: string;
  area?: string;
}

export function VenueList({ origin, originName, area }: VenueListProps): ReactNode {
  const unitSystem = useAppStore('locale', (state) => state.unitSystem);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_VENUE_RADIUS_KM);
  const venues = useNearbyVenues(origin, radiusKm);
  const radius = formatRadius(radiusKm, unitSystem);
  const widerRadiusKm = WIDER_RADII_KM.find((value) => value > radiusKm);
  const widenAction = widerRadiusKm
    ? { label: 'Widen search', onPress: () => setRadiusKm(widerRadiusKm) }
    : undefined;

  return (
    <QueryList
      query={venues}
      getKey={(venue) => venue.id}
      minColumnWidth={340}
      rowGap="sm"
      columnGap="sm"
      skeletonHeights={[44, 128, 128, 128]}
      header={
        <SectionHeader
          title={`Near ${originName}`}
          subtitle={joinDetails(area ?? null, `Within ${radius}`)}
          accessory={
            widenAction && venues.data?.length ? (
              <Button variant="secondary" shape="pill" {...widenAction} />
            ) : null
          }
        />
      }
      renderItem={(venue) => (
        <VenueCard venue={venue} distance={formatDistance(venue.distanceKm, unitSystem)} />
      )}
      empty={{
        icon: MapPinOff,
        title: `No venues within ${radius}`,
        message: widenAction
          ? 'Look further away, or try another city.'
          : 'Try another city, or watch here in the app.',
        action: widenAction,
      }}
    />
  );
}
