import type { League, LeagueMember } from '@combat/contract';
import { brand, formatCount, joinDetails } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { SpoilerNotice } from '../../components/spoiler-notice';
import { StandingRow } from '../../components/standing-row';
import { useLeaderboardOptions } from '../../hooks/use-leaderboard-options';
import { useShareLink } from '../../hooks/use-share-link';
import { useLeague } from '../../queries/leagues';
import type { Masked } from '../../queries/spoilers';
import { useUserId } from '../../stores/app-context';
import {
  Button,
  Card,
  ChipRow,
  Column,
  Content,
  IconButton,
  Row,
  SectionHeader,
  sizes,
  Text,
} from '../../ui';
import { LeaveLeagueSheet, RemoveMemberSheet } from './league-sheets';

export function LeagueScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isSignedIn = useUserId() !== null;
  return (
    <Screen title="League" width="narrow">
      {isSignedIn ? (
        <LeagueDetails leagueId={id} />
      ) : (
        <SignInPrompt message="Sign in to see your league." />
      )}
    </Screen>
  );
}

function LeagueDetails({ leagueId }: { leagueId: string }): ReactNode {
  const options = useLeaderboardOptions();
  const [leaderboardId, setLeaderboardId] = useState<string>();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <QueryView query={useLeague(leagueId, leaderboardId)} width="narrow">
      {(league) => (
        <ScreenScrollView>
          <Content width="narrow" gap="md">
            <SectionHeader
              title={league.name}
              subtitle={formatCount(league.memberCount, 'member')}
            />
            <InviteCard league={league} />
          </Content>
          <ChipRow
            label="Season or event"
            width="narrow"
            options={[{ value: undefined, label: 'All time' }, ...options]}
            value={leaderboardId}
            onChange={setLeaderboardId}
          />
          <Content width="narrow" gap="lg">
            {league.isHidden && (
              <SpoilerNotice message="Points and ranks are hidden by spoiler mode." />
            )}
            <MemberList league={league} />
            <Button variant="destructive" label="Leave league" onPress={() => setIsLeaving(true)} />
          </Content>
          {isLeaving && <LeaveLeagueSheet league={league} onClose={() => setIsLeaving(false)} />}
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

function InviteCard({ league }: { league: League }): ReactNode {
  const shareLink = useShareLink();
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Column role="group" aria-label="Invite code">
          <Text variant="label" color="textSecondary">
            Invite code
          </Text>
          <Text selectable variant="heading" style={{ letterSpacing: 2 }}>
            {league.inviteCode}
          </Text>
        </Column>
        <Button
          shape="pill"
          icon={Share2}
          label="Invite friends"
          onPress={() =>
            shareLink(
              `Join ${league.name} in the ${brand.name} pick game`,
              `/leagues/join/${league.inviteCode}`,
            )
          }
        />
      </Row>
    </Card>
  );
}

function MemberList({ league }: { league: Masked<League> }): ReactNode {
  const [memberToRemove, setMemberToRemove] = useState<LeagueMember>();

  function renderRemoveButton(member: LeagueMember): ReactNode {
    if (member.isMe) return <View style={{ width: sizes.touchTarget }} />;
    return (
      <IconButton
        icon={UserMinus}
        label={`Remove ${member.displayName}`}
        color="textSecondary"
        onPress={() => setMemberToRemove(member)}
      />
    );
  }

  return (
    <Column role="region" aria-label="League leaderboard">
      {league.members.map((member) => (
        <StandingRow
          key={member.id}
          {...member}
          caption={joinDetails(member.isMe && 'You', member.isOwner && 'Owner')}
          isHidden={league.isHidden}
          isHighlighted={member.isMe}
          accessory={league.isOwner && league.memberCount > 1 && renderRemoveButton(member)}
        />
      ))}
      {memberToRemove && (
        <RemoveMemberSheet
          league={league}
          member={memberToRemove}
          onClose={() => setMemberToRemove(undefined)}
        />
      )}
    </Column>
  );
}
