import { joinDetails } from '@combat/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';
import { formatPlayerRank, formatPoints } from '../../formatting/pick-labels';
import { useMyStanding } from '../../queries/leaderboards';
import { useMyPoints, usePickGame } from '../../queries/picks';
import { Button, Content, SegmentedControl, space } from '../../ui';
import { LeaderboardTab } from './leaderboard-tab';
import { MakePicksTab } from './make-picks-tab';
import { MyPointsTab } from './my-points-tab';
import { SavePicksFooter } from './save-picks-footer';
import { usePickForm } from './use-pick-form';

const TABS = [
  { value: 'picks', label: 'Make picks' },
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'points', label: 'My points' },
] as const;

export function PicksScreen(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams<{ eventId?: string; tab?: string }>();
  const openEvents = usePickGame().data?.openEvents ?? [];
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'picks';
  const defaultEvent = openEvents.find((event) => event.openBoutCount > 0) ?? openEvents[0];
  const eventId = params.eventId ?? defaultEvent?.id;
  const form = usePickForm(eventId);
  const hasOpenBout = form.query.data?.rows.some((row) => row.status === 'open');
  const isFooterShown = tab === 'picks' ? hasOpenBout : form.completeCount > 0;

  return (
    <Screen
      title="Picks"
      actions={<PointsButton />}
      footer={isFooterShown && <SavePicksFooter form={form} />}
    >
      <Content width="narrow" style={{ paddingBottom: space.sm }}>
        <SegmentedControl
          label="Pick game"
          options={TABS}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </Content>
      {tab === 'picks' && <MakePicksTab eventId={eventId} form={form} />}
      {tab === 'leaderboard' && <LeaderboardTab />}
      {tab === 'points' && <MyPointsTab />}
    </Screen>
  );
}

/** The fan's points and rank in the current season, or all their points when there is no season. */
function PointsButton(): ReactNode {
  const router = useRouter();
  const season = usePickGame().data?.seasons[0];
  const standing = useMyStanding(season?.id).data;
  const totals = useMyPoints().data;
  const points = season ? standing?.points : totals?.totalPoints;
  if (points === undefined || (standing ?? totals)?.isHidden) return null;
  return (
    <Button
      variant="secondary"
      shape="pill"
      label={joinDetails(
        formatPoints(points),
        standing?.rank ? formatPlayerRank(standing.rank) : null,
      )}
      onPress={() => router.setParams({ tab: season ? 'leaderboard' : 'points' })}
      style={{ marginRight: space.sm }}
    />
  );
}
