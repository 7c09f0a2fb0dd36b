import type { FighterSummary } from '@combat/contract';
import type { Corner } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BoutCorner, type CornerLayout } from '../../components/fight-card';
import { applyOpacity, colors, radii, Touchable } from '../../ui';

interface FighterOptionProps {
  corner: Corner;
  /** Null until the opponent is announced. */
  fighter: FighterSummary | null;
  layout: CornerLayout;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function FighterOption({
  corner,
  fighter,
  layout,
  isSelected,
  isDisabled,
  onSelect,
}: FighterOptionProps): ReactNode {
  const color = colors[`${corner}Corner`];
  return (
    <Touchable
      role="radio"
      aria-label={fighter?.name ?? 'To be announced'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        styles.option,
        layout.isStacked ? { width: '100%' } : { flex: 1 },
        // The fan's pick stays at full contrast on a locked bout.
        isSelected && {
          opacity: 1,
          borderColor: color,
          backgroundColor: applyOpacity(color, 0.14),
        },
      ]}
    >
      <BoutCorner corner={corner} fighter={fighter} layout={layout} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
});
