import type { LibraryRow } from '@combat/contract';
import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES, joinDetails } from '@combat/domain';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { VideoCarousel } from '../../components/video-carousel';
import { useLibraryRows, useRefreshVideos } from '../../queries/videos';
import { ChipRow, Column, IconButton, space, useContentLayout } from '../../ui';
import { FeaturedVideos } from './featured-videos';

const DISCIPLINE_OPTIONS = [
  { value: undefined, label: 'All' },
  ...DISCIPLINES.map((value) => ({ value, label: DISCIPLINE_LABELS[value] })),
];

export function WatchScreen(): ReactNode {
  const [discipline, setDiscipline] = useState<Discipline>();
  const libraryRows = useLibraryRows(discipline);
  const refreshVideos = useRefreshVideos();
  // A carousel scrolls to the edges of the window, outside the list's content column.
  const windowWidthStyle = { marginHorizontal: -useContentLayout().gutter };

  function renderLibraryRow({ promotion, promotionId, year, videos }: LibraryRow): ReactNode {
    return (
      <Column style={windowWidthStyle}>
        <VideoCarousel
          // A recycled row would keep the previous row's scroll offset.
          key={getRowKey({ promotionId, year })}
          title={joinDetails(promotion, String(year))}
          videos={videos}
          seeAllHref={{ pathname: '/library', params: { promotionId, year, discipline } }}
        />
      </Column>
    );
  }

  return (
    <Screen
      title="Watch"
      navigation="none"
      actions={<IconButton icon={Search} label="Search the library" href="/library" role="link" />}
    >
      <ChipRow
        label="Sport"
        options={DISCIPLINE_OPTIONS}
        value={discipline}
        onChange={setDiscipline}
      />
      <QueryList
        query={libraryRows}
        header={
          <Column style={[windowWidthStyle, { paddingTop: space.sm }]}>
            <FeaturedVideos discipline={discipline} />
          </Column>
        }
        renderItem={renderLibraryRow}
        getKey={getRowKey}
        rowGap="md"
        skeletonHeights={[200, 140, 140]}
        onRefresh={refreshVideos}
        empty={{
          icon: Clapperboard,
          title: 'No videos yet',
          message: 'Replays and fights appear here as soon as they end.',
        }}
      />
    </Screen>
  );
}

function getRowKey({ promotionId, year }: Pick<LibraryRow, 'promotionId' | 'year'>): string {
  return `${promotionId} ${year}`;
}
