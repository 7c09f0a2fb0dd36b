import type { LeagueSummary } from '@combat/contract';
import { formatCount, joinDetails } from '@combat/domain';
import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { useMyLeagues } from '../../queries/leagues';
import { useIsOnline } from '../../queries/online-status';
import { useUserId } from '../../stores/app-context';
import { Button, cardStyle, ListRow, Sheet } from '../../ui';
import { CreateLeagueForm, JoinLeagueForm } from './league-forms';

const ACTIONS = [
  { label: 'Create a league', variant: 'primary', Form: CreateLeagueForm },
  { label: 'Join with a code', variant: 'secondary', Form: JoinLeagueForm },
] as const;

export function LeaguesScreen(): ReactNode {
  const isSignedIn = useUserId() !== null;
  const leagues = useMyLeagues();
  return (
    <Screen title="Leagues" width="narrow" footer={isSignedIn && <LeagueActions />}>
      {isSignedIn ? (
        <QueryList
          query={leagues}
          width="narrow"
          rowGap="sm"
          getKey={(league) => league.id}
          renderItem={({ id, name, memberCount, isOwner }) => (
            <ListRow
              icon={Users}
              title={name}
              subtitle={joinDetails(
                formatCount(memberCount, 'member'),
                isOwner && 'You own this league',
              )}
              href={`/leagues/${id}`}
              style={cardStyle}
            />
          )}
          empty={{
            icon: Users,
            title: 'No leagues yet',
            message:
              'Create one and invite your friends. The picks that you make count in every league.',
          }}
        />
      ) : (
        <SignInPrompt message="Sign in to play the pick game against your friends." />
      )}
    </Screen>
  );
}

function LeagueActions(): ReactNode {
  const router = useRouter();
  const isOnline = useIsOnline();
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number]>();

  function openLeague(league: LeagueSummary): void {
    setOpenAction(undefined);
    router.push(`/leagues/${league.id}`);
  }

  return (
    <>
      {ACTIONS.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          variant={action.variant}
          disabled={!isOnline}
          onPress={() => setOpenAction(action)}
        />
      ))}
      {openAction && (
        <Sheet title={openAction.label} onClose={() => setOpenAction(undefined)}>
          <openAction.Form onSuccess={openLeague} />
        </Sheet>
      )}
    </>
  );
}
