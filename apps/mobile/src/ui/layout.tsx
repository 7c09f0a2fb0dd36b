import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space, type SpaceName } from './tokens';

interface FlexProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: gap && space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export type ContentWidth = 'narrow' | 'wide';

export interface ContentLayout {
  /** Distance from each edge of the window to the centred content. */
  gutter: number;
  contentWidth: number;
  /** How many columns of at least `minColumnWidth` fit. */
  getColumnCount: (minColumnWidth: number) => number;
}

export function useContentLayout(width: ContentWidth = 'wide'): ContentLayout {
  const windowWidth = useWindowDimensions().width;
  const { left, right } = useSafeAreaInsets();
  const contentWidth = Math.min(
    windowWidth - 2 * Math.max(space.lg, left, right),
    width === 'wide' ? sizes.wideContent : sizes.narrowContent,
  );
  return {
    gutter: (windowWidth - contentWidth) / 2,
    contentWidth,
    getColumnCount: (minColumnWidth) => Math.max(1, Math.floor(contentWidth / minColumnWidth)),
  };
}

/** Pads its children to the centred content column. Its parent must span the window. */
export function Content({
  width,
  style,
  ...props
}: FlexProps & { width?: ContentWidth }): ReactNode {
  const { gutter } = useContentLayout(width);
  return <Column {...props} style={[{ paddingHorizontal: gutter }, style]} />;
}

interface GridProps<Item> {
  items: readonly Item[];
  columnCount: number;
  gap?: SpaceName;
  renderItem: (item: Item) => ReactNode;
}

/** Equal columns for a short list. A long list uses `QueryList`. */
export function Grid<Item extends { id: string }>({
  items,
  columnCount,
  gap = 'sm',
  renderItem,
}: GridProps<Item>): ReactNode {
  const cellPadding = space[gap] / 2;
  return (
    <Row wrap align="stretch" style={{ margin: -cellPadding }}>
      {items.map((item) => (
        <View
          key={item.id}
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: cellPadding }}
        >
          {renderItem(item)}
        </View>
      ))}
    </Row>
  );
}
