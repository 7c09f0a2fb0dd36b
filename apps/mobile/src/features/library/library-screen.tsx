import { listVideos } from '@combat/contract';
import { joinDetails, type VideoKind } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { VideoCard } from '../../components/video-card';
import { useVideos, type VideoFilter } from '../../queries/videos';
import { ChipRow, Column, Content, SearchField, space, useContentLayout } from '../../ui';

const SEARCH_DELAY_MS = 150;
const MIN_TILE_WIDTH = 240;

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'fight', label: 'Fights' },
  { value: 'replay', label: 'Full replays' },
  { value: 'interview', label: 'Interviews' },
  { value: 'press', label: 'Press' },
] as const;

/** The part of the library that a link selects. A malformed link selects all of it. */
const scopeSchema = listVideos.query
  .pick({ promotionId: true, year: true, discipline: true, access: true })
  .catch({});

export function LibraryScreen(): ReactNode {
  const scope = scopeSchema.parse(useLocalSearchParams());
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<VideoKind>();
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const videos = useVideos({ ...scope, kind, query: query || undefined });
  const { isWide } = useContentLayout();

  return (
    <Screen title={useScopeTitle(scope)}>
      <Column gap="xs" style={{ paddingBottom: space.sm }}>
        <Content>
          <SearchField
            label="Search fighters, events and titles"
            placeholder="Fighter, event or title"
            autoFocus={Object.keys(scope).length === 0}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Content>
        <ChipRow label="Type of video" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Column>
      <QueryList
        query={videos}
        renderItem={(video) => <VideoCard video={video} layout={isWide ? 'tile' : 'row'} />}
        getKey={(video) => video.id}
        minColumnWidth={isWide ? MIN_TILE_WIDTH : undefined}
        rowGap={isWide ? 'xl' : 'md'}
        empty={{
          icon: SearchX,
          title: 'No videos found',
          message: 'Check the spelling, or try a fighter’s family name.',
        }}
      />
    </Screen>
  );
}

function useScopeTitle(scope: VideoFilter): string {
  const promotion = useVideos(scope).data?.[0]?.promotion;
  if (scope.access === 'free') return 'Free to watch';
  return joinDetails(scope.promotionId && promotion, scope.year?.toString()) || 'Library';
}
