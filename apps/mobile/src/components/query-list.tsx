import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../queries/online-status';
import {
  colors,
  Column,
  type ContentWidth,
  MessageView,
  type MessageViewProps,
  Row,
  Skeleton,
  space,
  type SpaceName,
  useContentLayout,
  useIsStacked,
} from '../ui';
import { type QueryState, QueryView } from './query-view';
import { RefreshControl } from './refresh-control';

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
  /** Does not apply with large text. */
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
  const columnCount = Math.max(useIsStacked() ? 1 : minColumnCount, getColumnCount(minColumnWidth));
  const rowStyle = { paddingBottom: rowGap && space[rowGap] };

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
          // FlashList's own `numColumns` overlaps rows whose cells differ in height.
          data={chunk(items, columnCount)}
          keyExtractor={(row) => row.map(getKey).join()}
          renderItem={({ item: row, index: rowIndex }) => (
            <Row align="stretch" gap={columnGap} style={rowStyle}>
              {range(columnCount).map((columnIndex) => (
                <Column key={columnIndex} grow>
                  {columnIndex < row.length &&
                    renderItem(row[columnIndex] as Item, rowIndex * columnCount + columnIndex)}
                </Column>
              ))}
            </Row>
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={rowStyle}
          ListEmptyComponent={<MessageView {...empty} />}
          ListFooterComponent={query.isFetchingNextPage ? <Skeleton heights={[64]} /> : null}
          ListFooterComponentStyle={rowStyle}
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
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: gutter,
            paddingBottom: space.xl + insets.bottom,
          }}
        />
      )}
    </QueryView>
  );
}
