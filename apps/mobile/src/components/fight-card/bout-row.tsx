import type { Bout, FighterSummary } from '@combat/contract';
import { formatMatchup } from '@combat/domain';
import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Masked } from '../../queries/spoilers';
import { Card, colors, Divider, Row, space, Text, Touchable } from '../../ui';
import { BoutCorner } from './bout-corner';
import { BoutCaption, BoutResultText } from './bout-texts';
import { useCornerLayout } from './corner-layout';
import type { DisplayedBout } from './remove-bout-result';

/** Rendered under the result. It must be defined at module level, or every row re-renders. */
export type BoutFooter = ComponentType<{ bout: Bout }>;

interface BoutRowProps {
  bout: Masked<DisplayedBout>;
  isNext?: boolean;
  Footer?: BoutFooter;
}

/** Memoized: the query cache keeps the identity of unchanged bouts, so a result renders one row. */
export const BoutRow = memo(function BoutRow({ bout, isNext, Footer }: BoutRowProps): ReactNode {
  const { redFighter, blueFighter, result } = bout;
  const layout = useCornerLayout(bout);
  const hasLost = (fighter: FighterSummary | null): boolean =>
    Boolean(result?.winnerId) && result?.winnerId !== fighter?.id;
  return (
    <Card
      role="group"
      aria-label={formatMatchup(redFighter.name, blueFighter?.name)}
      gap="sm"
      style={[styles.card, bout.status === 'live' && styles.liveCard]}
    >
      <ComparisonLink bout={bout}>
        <BoutCaption bout={bout} isNext={isNext} />
        <Row gap="xs" wrap={layout.isStacked} justify="center">
          <BoutCorner
            corner="red"
            fighter={redFighter}
            hasLost={hasLost(redFighter)}
            layout={layout}
          />
          <Text variant="label" color="textSecondary">
            vs
          </Text>
          <BoutCorner
            corner="blue"
            fighter={blueFighter}
            hasLost={hasLost(blueFighter)}
            layout={layout}
          />
        </Row>
      </ComparisonLink>
      {bout.status === 'completed' && (result !== null || bout.isHidden) && <Divider />}
      <BoutResultText bout={bout} />
      {Footer && <Footer bout={bout} />}
    </Card>
  );
});

/** The comparison screen would show a result that was removed from the row. */
function ComparisonLink({
  bout,
  children,
}: {
  bout: DisplayedBout;
  children: ReactNode;
}): ReactNode {
  if (bout.isResultRemoved) return <View style={styles.matchup}>{children}</View>;
  return (
    <Touchable href={`/events/${bout.eventId}/compare/${bout.id}`} style={styles.matchup}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  liveCard: { borderColor: colors.accent },
  matchup: { gap: space.xxs },
});
