import type { Venue } from '@combat/contract';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useToast } from '../../hooks/use-toast';
import { useVenue } from '../../queries/venues';
import {
  Button,
  cardStyle,
  colors,
  Column,
  Content,
  FittedText,
  Notice,
  Row,
  Section,
  Text,
  Touchable,
} from '../../ui';
import { EventShowing } from './event-showing';
import { formatAddress, getDirectionsUrl } from './venue-formatting';

export function VenueScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVenue(id);
  return (
    <Screen
      title="Venue"
      width="narrow"
      footer={query.data && <DirectionsButton venue={query.data} />}
    >
      <QueryView query={query} width="narrow" skeletonHeights={[72, 88, 88]}>
        {(venue) => <VenueDetails venue={venue} />}
      </QueryView>
    </Screen>
  );
}

function VenueDetails({ venue }: { venue: Venue }): ReactNode {
  return (
    <ScreenScrollView>
      <Content width="narrow" gap="xl">
        <Column gap="sm">
          <FittedText role="heading" aria-level={2} variant="display">
            {venue.name}
          </FittedText>
          <Row gap="sm">
            <View>
              <MapPin aria-hidden size={18} color={colors.accentText} />
            </View>
            <Text color="textSecondary" selectable>
              {formatAddress(venue)}
            </Text>
          </Row>
        </Column>
        <Section title="Showing">
          {venue.events.length === 0 && (
            <Notice message="No event is listed yet. Check with the venue before you go." />
          )}
          {venue.events.map((event) => (
            <Touchable key={event.id} href={`/events/${event.id}`} style={cardStyle}>
              <EventShowing event={event} />
            </Touchable>
          ))}
        </Section>
      </Content>
    </ScreenScrollView>
  );
}

function DirectionsButton({ venue }: { venue: Venue }): ReactNode {
  const showToast = useToast();
  function openDirections(): void {
    Linking.openURL(getDirectionsUrl(venue, Platform.OS)).catch(() =>
      showToast('We couldn’t open a maps app on this device.'),
    );
  }
  return <Button label="Directions" icon={Navigation} onPress={openDirections} />;
}
