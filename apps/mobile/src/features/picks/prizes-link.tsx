import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { useContests } from '../../queries/leaderboards';
import { ListRow } from '../../ui';

/** Names the first prize of the event or season, while it can still be won. */
export function PrizesLink({ leaderboardId }: { leaderboardId: string | undefined }): ReactNode {
  const contest = useContests(leaderboardId).data?.find(({ closedAt }) => closedAt === null);
  const firstPrize = contest?.prizes[0];
  return (
    <ListRow
      icon={Gift}
      title="Prizes and rules"
      subtitle={firstPrize ? `First prize: ${firstPrize.title}` : 'Free to play'}
      href="/picks/prizes"
    />
  );
}
