import { Children, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { colors, radii, space } from './tokens';

/** For a `Touchable` that looks like a card. */
export const cardStyle = StyleSheet.create({
  card: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}).card;

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  return <Column {...props} style={[cardStyle, style]} />;
}

/** A card with a line between its children. */
export function DividedCard({ children, ...props }: ComponentProps<typeof Card>): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? child : [<Divider key={index} />, child],
      )}
    </Card>
  );
}

export function Divider(): ReactNode {
  return <Column style={{ height: 1, backgroundColor: colors.border }} />;
}
