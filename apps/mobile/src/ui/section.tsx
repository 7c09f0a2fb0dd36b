import type { ReactNode } from 'react';

import { AccessoryRow } from './accessory-row';
import { Column } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the heading's row. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, subtitle, accessory }: SectionHeaderProps): ReactNode {
  return (
    <AccessoryRow accessory={accessory}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </AccessoryRow>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column role="region" aria-label={header.title} gap="sm">
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}
