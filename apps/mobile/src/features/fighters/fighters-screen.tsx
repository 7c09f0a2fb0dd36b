import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../components/screen';
import { Content, SegmentedControl, space } from '../../ui';
import { Rankings } from './rankings';
import { Roster } from './roster';

const TABS = [
  { value: 'roster', label: 'Fighters' },
  { value: 'rankings', label: 'Rankings' },
];

export function FightersScreen(): ReactNode {
  const router = useRouter();
  const isRankingsTab = useLocalSearchParams<{ tab?: string }>().tab === 'rankings';
  return (
    <Screen title="Fighters" navigation="none">
      <Content style={{ paddingBottom: space.sm }}>
        <SegmentedControl
          label="Fighters or rankings"
          options={TABS}
          value={isRankingsTab ? 'rankings' : 'roster'}
          onChange={(tab) => router.setParams({ tab })}
        />
      </Content>
      {isRankingsTab ? <Rankings /> : <Roster />}
    </Screen>
  );
}
