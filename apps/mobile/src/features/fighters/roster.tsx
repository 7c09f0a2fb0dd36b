import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { FighterRow } from '../../components/fighter-row';
import { QueryList } from '../../components/query-list';
import { useFavouriteIds } from '../../queries/favourites';
import { type FighterFilter, useFighters, useWeightClasses } from '../../queries/fighters';
import {
  ChipRow,
  Column,
  Content,
  MessageView,
  type MessageViewProps,
  SearchField,
} from '../../ui';

const SEARCH_DELAY_MS = 150;
const ALL_GROUP = 'All';
const FAVOURITES_GROUP = 'Favourites';

const EMPTY_ROSTER: MessageViewProps = {
  icon: Users,
  title: 'No fighters yet',
  message: 'The roster will appear here when it is announced.',
};

export function Roster(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const [group, setGroup] = useState(ALL_GROUP);
  const weightClasses = useWeightClasses();
  const favouriteIds = useFavouriteIds();
  const filter: FighterFilter = {
    query: query || undefined,
    weightClass: weightClasses.find((name) => name === group),
    ids: group === FAVOURITES_GROUP ? favouriteIds : undefined,
  };

  function clearFilter(): void {
    setSearchText('');
    setGroup(ALL_GROUP);
  }

  return (
    <Column grow gap="xs">
      <Content>
        <SearchField label="Search fighters" value={searchText} onChangeText={setSearchText} />
      </Content>
      <ChipRow
        label="Weight class"
        options={[ALL_GROUP, FAVOURITES_GROUP, ...weightClasses].map((name) => ({
          value: name,
          label: name,
        }))}
        value={group}
        onChange={setGroup}
      />
      {filter.ids?.length === 0 ? (
        <MessageView
          icon={Star}
          title="No favourites yet"
          message="Tap the star on a fighter’s profile to keep them here."
        />
      ) : (
        <FighterList filter={filter} onClearFilter={clearFilter} />
      )}
    </Column>
  );
}

interface FighterListProps {
  filter: FighterFilter;
  onClearFilter: () => void;
}

function FighterList({ filter, onClearFilter }: FighterListProps): ReactNode {
  const query = useFighters(filter);
  const noMatches: MessageViewProps = {
    icon: SearchX,
    title: 'No fighters found',
    message: 'Check the spelling, or try a nickname or another weight class.',
    action: { label: 'Show all fighters', onPress: onClearFilter },
  };
  return (
    <QueryList
      // A new filter starts at the top of its list.
      key={JSON.stringify([filter.query, filter.weightClass, Boolean(filter.ids)])}
      query={query}
      getKey={(fighter) => fighter.id}
      renderItem={(fighter) => <FighterRow fighter={fighter} />}
      minColumnWidth={340}
      columnGap="xxl"
      skeletonHeights={[56, 56, 56, 56, 56, 56]}
      empty={Object.values(filter).some(Boolean) ? noMatches : EMPTY_ROSTER}
    />
  );
}
