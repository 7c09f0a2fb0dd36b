import type { NamedLocation } from '@combat/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect } from 'react';
import { useDebounce } from 'use-debounce';

import { QueryList } from '../../components/query-list';
import { useLocations } from '../../queries/venues';
import { ListRow, Text } from '../../ui';

const SEARCH_DELAY_MS = 200;

interface LocationChoicesProps {
  text: string;
  /** A submitted search that names exactly one place chooses it. */
  isSubmitted: boolean;
  onChoose: (location: NamedLocation) => void;
}

export function LocationChoices({ text, isSubmitted, onChoose }: LocationChoicesProps): ReactNode {
  const [debouncedText] = useDebounce(text, SEARCH_DELAY_MS);
  const locations = useLocations(isSubmitted ? text : debouncedText);
  const exactMatches = locations.data?.filter((location) => location.isExactMatch) ?? [];
  const onlyMatch =
    isSubmitted && !locations.isPlaceholderData && exactMatches.length === 1
      ? exactMatches[0]
      : undefined;

  useEffect(() => {
    if (onlyMatch) onChoose(onlyMatch);
  }, [onlyMatch, onChoose]);

  return (
    <QueryList
      query={locations}
      getKey={(location) => location.id}
      minColumnWidth={340}
      columnGap="xl"
      skeletonHeights={[48, 48, 48]}
      header={
        <Text variant="caption" color="textSecondary">
          Places from GeoNames (CC BY)
        </Text>
      }
      renderItem={(location) => (
        <ListRow
          icon={MapPin}
          title={location.name}
          subtitle={location.area}
          onPress={() => onChoose(location)}
        />
      )}
      empty={{
        icon: SearchX,
        title: 'No place found',
        message: 'Check the spelling, or try the nearest city.',
      }}
    />
  );
}
