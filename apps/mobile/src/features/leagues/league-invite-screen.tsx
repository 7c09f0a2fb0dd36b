import { ApiError, type LeagueSummary } from '@combat/contract';
import { formatCount } from '@combat/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { useJoinLeague, useLeagueInvite } from '../../queries/leagues';
import { getErrorMessage } from '../../queries/results';
import { useUserId } from '../../stores/app-context';
import { Content, MessageView, Notice } from '../../ui';

export function LeagueInviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useUserId() !== null;
  return (
    <Screen title="League invite" width="narrow">
      <ScreenScrollView>
        {isSignedIn ? (
          <LeagueInvite code={code} />
        ) : (
          <SignInPrompt message="You’re invited to a private league in the pick game. Sign in to join it." />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function LeagueInvite({ code }: { code: string }): ReactNode {
  const router = useRouter();
  const openLeague = ({ id }: LeagueSummary): void => router.replace(`/leagues/${id}`);
  const invite = useLeagueInvite(code);
  const join = useJoinLeague(openLeague);

  if (invite.error instanceof ApiError && [400, 404].includes(invite.error.status)) {
    return (
      <MessageView
        icon={Users}
        title="This invite doesn’t work"
        message="The league may have a new code. Ask one of its members for a new invite."
        action={{ label: 'See my leagues', href: '/leagues' }}
      />
    );
  }
  return (
    <QueryView query={invite} width="narrow" skeletonHeights={[220]}>
      {(league) => (
        <Content width="narrow">
          <MessageView
            icon={Users}
            title={league.name}
            message={
              league.isMember
                ? 'You’re in this league.'
                : `${formatCount(league.memberCount, 'member')} so far. They’ll see your display name and your points.`
            }
            action={{
              variant: 'primary',
              label: league.isMember ? 'Open league' : 'Join league',
              isLoading: join.isPending,
              onPress: () =>
                league.isMember ? openLeague(league) : join.mutate({ body: { code } }),
            }}
          />
          {join.error && <Notice tone="error" message={getErrorMessage(join.error)} />}
        </Content>
      )}
    </QueryView>
  );
}
