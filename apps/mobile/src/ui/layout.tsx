import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type SpaceName } from './tokens';

export interface FlexProps extends ViewProps {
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
