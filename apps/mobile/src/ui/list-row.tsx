import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './text';
import { colors, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A row of a menu or a settings list. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  accessory,
  style,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {Icon && <Icon aria-hidden size={22} color={colors.textSecondary} />}
      <Column grow>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {accessory ?? <ChevronRight aria-hidden size={20} color={colors.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
});
