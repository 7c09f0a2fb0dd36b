import Gift from 'lucide-react-native/icons/gift';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen, ScreenScrollView } from '../../components/screen';
import { useContests } from '../../queries/leaderboards';
import { Content, Section, SegmentedControl, space, Text } from '../../ui';
import { ContestCard } from './contest-card';
import { GAME_RULES } from './game-rules';

const TABS = [
  { value: 'prizes', label: 'Prizes' },
  { value: 'rules', label: 'Rules' },
];

export function PrizesScreen(): ReactNode {
  const [tab, setTab] = useState('prizes');
  return (
    <Screen title="Prizes and rules" width="narrow">
      <Content width="narrow" style={{ paddingBottom: space.md }}>
        <SegmentedControl label="Prizes and rules" options={TABS} value={tab} onChange={setTab} />
      </Content>
      {tab === 'prizes' ? <ContestList /> : <RuleList />}
    </Screen>
  );
}

function ContestList(): ReactNode {
  return (
    <QueryList
      query={useContests()}
      width="narrow"
      rowGap="md"
      getKey={(contest) => contest.id}
      renderItem={(contest) => <ContestCard contest={contest} />}
      empty={{
        icon: Gift,
        title: 'No prizes right now',
        message: 'Keep picking: your points still count on the leaderboards and in your leagues.',
      }}
    />
  );
}

function RuleList(): ReactNode {
  return (
    <ScreenScrollView>
      <Content width="narrow" gap="xl">
        {GAME_RULES.map(({ title, text }) => (
          <Section key={title} title={title}>
            <Text color="textSecondary">{text}</Text>
          </Section>
        ))}
      </Content>
    </ScreenScrollView>
  );
}
