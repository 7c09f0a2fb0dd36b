import type { Bout, FightEvent } from '@combat/contract';
import { CORNERS } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BoutCaption, BoutResultText } from '../../components/fight-card';
import { PickSummary } from '../../components/pick-summary';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useEvent } from '../../queries/events';
import { Column, Content, MessageView, radii, Row, Text } from '../../ui';
import { CornerPortrait } from './corner-portrait';
import { RecentForm } from './recent-form';
import { StatTable } from './stat-table';

export function ComparisonScreen(): ReactNode {
  const { id, boutId } = useLocalSearchParams<{ id: string; boutId: string }>();
  const eventQuery = useEvent(id);
  const bout = eventQuery.data?.bouts.find((candidate) => candidate.id === boutId);
  return (
    <Screen title="Tale of the tape" width="narrow">
      <QueryView query={eventQuery} width="narrow" skeletonHeights={[240, 300]}>
        {(event) =>
          bout ? (
            <Comparison event={event} bout={bout} />
          ) : (
            <MessageView
              icon={SearchX}
              title="Bout not found"
              message="This bout is no longer on the card."
              action={{ label: 'See the fight card', href: `/events/${event.id}` }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function Comparison({ event, bout }: { event: FightEvent; bout: Bout }): ReactNode {
  return (
    <ScreenScrollView>
      <Content width="narrow" gap="sm">
        <Row align="stretch" style={styles.portraits}>
          {CORNERS.map((corner) => (
            <CornerPortrait key={corner} corner={corner} fighter={bout[`${corner}Fighter`]} />
          ))}
        </Row>
        <Column gap="xxs">
          <BoutCaption bout={bout} />
          <Text variant="caption" color="textSecondary" align="center">
            {event.name}
          </Text>
          <BoutResultText bout={bout} />
          <PickSummary bout={bout} />
        </Column>
      </Content>
      <StatTable bout={bout} />
      <RecentForm bout={bout} startsAt={event.startsAt} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  portraits: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, overflow: 'hidden' },
});
