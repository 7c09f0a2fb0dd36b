import type { League, LeagueMember } from '@combat/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmationSheet } from '../../components/confirmation-sheet';
import { useLeaveLeague, useRemoveLeagueMember } from '../../queries/leagues';
import {} from '../../ui';

interface LeagueSheetProps {
  league: League;
  onClose: () => void;
}

export function LeaveLeagueSheet({ league, onClose }: LeagueSheetProps): ReactNode {
  const router = useRouter();
  const departure = useLeaveLeague(() => {
    onClose();
    router.dismissTo('/leagues');
  });
  return (
    <ConfirmationSheet
      title={`Leave ${league.name}?`}
      consequence={getDepartureConsequence(league)}
      label="Leave"
      mutation={departure}
      onConfirm={() => departure.mutate({ params: { id: league.id } })}
      onClose={onClose}
    />
  );
}

function getDepartureConsequence({ memberCount, isOwner }: League): string {
  if (memberCount === 1) return 'You are the only member, so the league will be deleted.';
  return isOwner
    ? 'The member who has been in the league longest becomes its owner.'
    : 'You keep your picks and points, and can rejoin with an invite.';
}

export function RemoveMemberSheet({
  league,
  member,
  onClose,
}: LeagueSheetProps & { member: LeagueMember }): ReactNode {
  const removal = useRemoveLeagueMember(onClose);
  return (
    <ConfirmationSheet
      title={`Remove ${member.displayName}?`}
      consequence="The league gets a new invite code so that they can’t rejoin. Invites that you sent earlier stop working."
      label="Remove"
      mutation={removal}
      onConfirm={() => removal.mutate({ params: { id: league.id, memberId: member.id } })}
      onClose={onClose}
    />
  );
}
