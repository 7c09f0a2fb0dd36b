import type { ReactNode } from 'react';

import { useIsStacked } from './content-layout';
import { Column, type FlexProps, Row } from './layout';

interface AccessoryRowProps extends FlexProps {
  /** A price, badge or button. */
  accessory: ReactNode;
}

/** A column of text with `accessory` at its end, or under it with large text. */
export function AccessoryRow({ accessory, children, ...props }: AccessoryRowProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <Row gap="sm" wrap={isStacked} {...props}>
      <Column grow={!isStacked} style={isStacked && { width: '100%' }}>
        {children}
      </Column>
      {accessory}
    </Row>
  );
}
