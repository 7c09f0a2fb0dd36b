import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';

import { useMe } from '../../queries/account';
import { useUserId } from '../../stores/app-context';
import { cardStyle, ListRow } from '../../ui';

export function AccountLink(): ReactNode {
  const isSignedIn = useUserId() !== null;
  const user = useMe().data;
  const subtitle = isSignedIn
    ? (user?.displayName ?? user?.authSubject ?? 'Signed in')
    : 'Sign in to subscribe, buy tickets and play';
  return (
    <ListRow
      href="/account"
      icon={CircleUserRound}
      title="Account"
      subtitle={subtitle}
      style={[cardStyle, { minHeight: 72 }]}
    />
  );
}
