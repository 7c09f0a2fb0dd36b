import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { QueryList } from '../../components/query-list';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { SpoilerNotice } from '../../components/spoiler-notice';
import { useMyPrizes } from '../../queries/leaderboards';
import { useMyPickHistory, useMyPoints } from '../../queries/picks';
import { useUserId } from '../../stores/app-context';
import { Card, Column, Notice, Row, space, Text } from '../../ui';
import { PickHistorySection } from './pick-history-section';

export function MyPointsTab(): ReactNode {
  const router = useRouter();
  const history = useMyPickHistory();
  if (useUserId() === null)
    return <SignInPrompt message="Sign in to save your picks, earn points and win prizes." />;
  return (
    <QueryList
      query={history}
      width="narrow"
      rowGap="lg"
      header={<PointsSummary />}
      getKey={(event) => event.eventId}
      renderItem={(event) => <PickHistorySection event={event} />}
      empty={{
        icon: ListChecks,
        title: 'No picks yet',
        message: 'Every pick that you save appears here with the points that it earns.',
        action: { label: 'Make picks', onPress: () => router.setParams({ tab: 'picks' }) },
      }}
    />
  );
}

function PointsSummary(): ReactNode {
  const points = useMyPoints().data;
  const prizes = useMyPrizes().data?.prizes;
  return (
    <Column gap="sm" style={{ paddingTop: space.xs }}>
      {prizes?.map(({ id, contestName, title }) => (
        <Notice
          key={id}
          tone="success"
          message={`You won a prize in ${contestName}: ${title}. We’ll arrange it with you by email.`}
        />
      ))}
      {points?.isHidden && (
        <SpoilerNotice message="Your total and any new prizes are hidden by spoiler mode." />
      )}
      {points && !points.isHidden && (
        <Card>
          <Row wrap gap="md" justify="space-around">
            <Statistic label="Total points" value={points.totalPoints.toLocaleString('en-US')} />
            <Statistic
              label="Winners"
              value={`${points.correctWinnerCount}/${points.scoredPickCount}`}
            />
            <Statistic
              label="Methods"
              value={`${points.correctMethodCount}/${points.scoredPickCount}`}
            />
          </Row>
        </Card>
      )}
    </Column>
  );
}

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column role="group" aria-label={label} align="center">
      <Text variant="title">{value}</Text>
      <Text variant="label" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
