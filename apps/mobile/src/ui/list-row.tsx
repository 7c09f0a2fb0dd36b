import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsStacked } from './content-layout';
import { Column } from './layout';
import { Text } from './text';
import { colors, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  /** Large text takes its space. */
  icon?: LucideIcon;
}

export function RowLabel({ title, subtitle, icon: Icon }: RowLabelProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <>
      {Icon && !isStacked && <Icon aria-hidden size={22} color={colors.textSecondary} />}
      <Column grow>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowLabelProps, Omit<TouchableProps, 'children'> {
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A row of a menu or a settings list. */
export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  style,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.row, style]}>
      <RowLabel title={title} subtitle={subtitle} icon={icon} />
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
