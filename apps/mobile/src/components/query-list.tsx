import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../queries/online-status';
import {
  colors,
  type ContentWidth,
  MessageView,
  type MessageViewProps,
  Skeleton,
  space,
  type SpaceName,
  useContentLayout,
} from '../ui';
import { type QueryState, QueryView } from './query-view';

interface PagingState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  query: QueryState<readonly Item[]> & Partial<PagingState>;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty: MessageViewProps;
  /** Scrolls with the list, inside the content column. */
  header?: ReactElement;
  width?: ContentWidth;
  /** A wide window gets as many columns of this width as fit. */
  minColumnWidth?: number;
  minColumnCount?: number;
  rowGap?: SpaceName;
  columnGap?: SpaceName;
  skeletonHeights?: readonly number[];
  /** Also runs on pull to refresh, for data in the header. */
  onRefresh?: () => Promise<unknown>;
}

/** A screen's long list: recycled rows, pull to refresh, infinite scroll and every query state. */
export function QueryList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  header,
  width,
  minColumnWidth = Infinity,
  minColumnCount = 1,
  rowGap,
  columnGap = 'lg',
  skeletonHeights,
  onRefresh,
}: QueryListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { gutter, getColumnCount } = useContentLayout(width);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const cellPadding = space[columnGap] / 2;
  const cellStyle = { paddingHorizontal: cellPadding, paddingBottom: rowGap && space[rowGap] };

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <QueryView query={query} width={width} skeletonHeights={skeletonHeights}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          numColumns={Math.max(minColumnCount, getColumnCount(minColumnWidth))}
          renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={cellStyle}
          ListEmptyComponent={<MessageView {...empty} />}
          ListFooterComponent={query.isFetchingNextPage ? <Skeleton heights={[64]} /> : null}
          ListFooterComponentStyle={cellStyle}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1.5}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing && isOnline}
              onRefresh={() => void refreshList()}
              tintColor={colors.text}
            />
          }
          // A story published while the list is at the top must appear, not be inserted out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: gutter - cellPadding,
            paddingBottom: space.xl + insets.bottom,
          }}
        />
      )}
    </QueryView>
  );
}
