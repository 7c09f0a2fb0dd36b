import type { NamedLocation } from '@combat/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, Linking, Platform } from 'react-native';

import { Screen, ScreenScrollView } from '../../components/screen';
import type { PositionResult } from '../../interfaces/location-provider';
import { Content, IconButton, MessageView, SearchField, space } from '../../ui';
import { LocationChoices } from './location-choices';
import { usePosition } from './use-position';
import { VenueList } from './venue-list';

interface LocationSearch {
  text: string;
  isSubmitted?: boolean;
  selectedLocation?: NamedLocation;
}

export function VenuesScreen(): ReactNode {
  const { position, refreshPosition } = usePosition();
  const [{ text, isSubmitted = false, selectedLocation }, setSearch] = useState<LocationSearch>({
    text: '',
  });

  const chooseLocation = useCallback((location: NamedLocation) => {
    Keyboard.dismiss();
    setSearch({ text: location.name, selectedLocation: location });
  }, []);

  function searchAroundDevice(): void {
    setSearch({ text: '' });
    refreshPosition();
  }

  function renderResults(): ReactNode {
    if (selectedLocation)
      return (
        <VenueList
          origin={selectedLocation}
          originName={selectedLocation.name}
          area={selectedLocation.area}
        />
      );
    if (text.trim() !== '')
      return (
        <LocationChoices text={text.trim()} isSubmitted={isSubmitted} onChoose={chooseLocation} />
      );
    if (position?.status === 'found')
      return <VenueList key="device" origin={position.coordinates} originName="you" />;
    return (
      <ScreenScrollView>
        <PositionMessage position={position} onRetry={refreshPosition} />
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      title="Find venues"
      actions={
        <IconButton icon={LocateFixed} label="Use my location" onPress={searchAroundDevice} />
      }
    >
      <Content style={{ paddingBottom: space.md }}>
        <SearchField
          label="City or postcode"
          value={text}
          onChangeText={(newText) => setSearch({ text: newText })}
          onSubmitEditing={() => setSearch({ text, isSubmitted: true })}
        />
      </Content>
      {renderResults()}
    </Screen>
  );
}

function PositionMessage({
  position,
  onRetry,
}: {
  position: PositionResult | undefined;
  onRetry: () => void;
}): ReactNode {
  if (position === undefined) {
    return (
      <MessageView
        icon={LocateFixed}
        title="Finding you…"
        message="Allow location to see the bars near you, or enter a city or postcode."
      />
    );
  }
  if (position.status === 'denied') {
    const settingsAction = { label: 'Open settings', onPress: () => void Linking.openSettings() };
    return (
      <MessageView
        icon={LocateOff}
        title="Location is off"
        message="Enter a city or postcode to find a bar that shows the fights."
        action={Platform.OS === 'web' ? undefined : settingsAction}
      />
    );
  }
  return (
    <MessageView
      icon={LocateOff}
      title="We couldn’t find you"
      message="Enter a city or postcode to find a bar that shows the fights."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
