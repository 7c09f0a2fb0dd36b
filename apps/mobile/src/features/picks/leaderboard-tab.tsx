import { formatCount } from '@combat/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../components/query-list';
import { QueryView } from '../../components/query-view';
import { ScreenScrollView } from '../../components/screen';
import { StandingRow } from '../../components/standing-row';
import { useLeaderboardOptions } from '../../hooks/use-leaderboard-options';
import { useMe } from '../../queries/account';
import { useLeaderboard, useMyStanding } from '../../queries/leaderboards';
import { usePickGame } from '../../queries/picks';
import { useHiddenOutcomes } from '../../queries/spoilers';
import {
  Card,
  ChipRow,
  Column,
  Content,
  Divider,
  ListRow,
  MessageView,
  Notice,
  SectionHeader,
} from '../../ui';
import { PrizesLink } from './prizes-link';

const EMPTY_STATE = {
  icon: Trophy,
  title: 'No points yet',
  message: 'Make your picks. The leaderboard fills up as the results come in.',
};

const HIDDEN_STATE = {
  icon: EyeOff,
  title: 'Hidden by spoiler mode',
  message: 'These points include an event that you haven’t watched or revealed.',
  action: { label: 'Reveal…', href: '/spoilers' },
};

export function LeaderboardTab(): ReactNode {
  const game = usePickGame();
  const options = useLeaderboardOptions();
  const [selectedId, setSelectedId] = useState<string>();
  const leaderboardId = selectedId ?? options[0]?.value;

  if (leaderboardId === undefined) {
    return (
      <ScreenScrollView>
        <Content width="narrow">
          <GameLinks />
        </Content>
        <QueryView query={game} width="narrow">
          {() => <MessageView {...EMPTY_STATE} />}
        </QueryView>
      </ScreenScrollView>
    );
  }
  return (
    <Column grow gap="sm">
      <ChipRow
        label="Season or event"
        width="narrow"
        options={options}
        value={leaderboardId}
        onChange={setSelectedId}
      />
      <Leaderboard key={leaderboardId} leaderboardId={leaderboardId} />
    </Column>
  );
}

function Leaderboard({ leaderboardId }: { leaderboardId: string }): ReactNode {
  const entries = useLeaderboard(leaderboardId);
  const standing = useMyStanding(leaderboardId).data;
  const isHidden = useHiddenOutcomes()?.includesPoints(leaderboardId);
  const isUnnamed = useMe().data?.displayName === null;
  return (
    <QueryList
      query={entries}
      width="narrow"
      empty={isHidden ? HIDDEN_STATE : EMPTY_STATE}
      header={
        <Column gap="md">
          {standing && !standing.isHidden && (
            <Column role="region" aria-label="Your rank" gap="sm">
              <StandingRow
                {...standing}
                isHighlighted
                caption={
                  standing.rank === null
                    ? 'Score points to get a rank'
                    : `Your rank among ${formatCount(standing.rankedPlayerCount, 'fan')}`
                }
              />
              {isUnnamed && (
                <Notice
                  message="Choose the name that other fans see."
                  action={{ label: 'Set name', href: '/account' }}
                />
              )}
            </Column>
          )}
          <GameLinks leaderboardId={leaderboardId} />
          <SectionHeader title="Top players" />
        </Column>
      }
      getKey={(entry) => String(entry.position)}
      renderItem={(entry) => {
        const isMe = entry.position === standing?.position;
        return <StandingRow {...entry} isHighlighted={isMe} caption={isMe ? 'You' : undefined} />;
      }}
    />
  );
}

function GameLinks({ leaderboardId }: { leaderboardId?: string }): ReactNode {
  return (
    <Card style={{ paddingVertical: 0 }}>
      <PrizesLink leaderboardId={leaderboardId} />
      <Divider />
      <ListRow
        icon={Users}
        title="Private leagues"
        subtitle="Play against your friends"
        href="/leagues"
      />
    </Card>
  );
}
