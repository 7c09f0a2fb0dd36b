import { type ReactNode, useState } from 'react';

import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { useMe, useSignOut } from '../../queries/account';
import { useUserId } from '../../stores/app-context';
import { Button, Column, Content, Section } from '../../ui';
import { DeleteAccountSheet } from './delete-account-sheet';
import { DisplayNameForm } from './display-name-form';
import { SubscriptionStatus } from './subscription-status';

export function AccountScreen(): ReactNode {
  const isSignedIn = useUserId() !== null;
  return (
    <Screen title="Account" width="narrow">
      {isSignedIn ? (
        <AccountDetails />
      ) : (
        <SignInPrompt message="Sign in to subscribe, buy tickets, make picks and keep your favourites on every device." />
      )}
    </Screen>
  );
}

function AccountDetails(): ReactNode {
  const meQuery = useMe();
  const signOut = useSignOut();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <ScreenScrollView>
      <QueryView query={meQuery} width="narrow" skeletonHeights={[140, 140]}>
        {(user) => (
          <Content width="narrow" gap="xl">
            <Section title="Profile" subtitle={user.authSubject}>
              <DisplayNameForm displayName={user.displayName} />
            </Section>
            <SubscriptionStatus />
          </Content>
        )}
      </QueryView>
      <Content width="narrow">
        <Column gap="sm">
          <Button
            variant="secondary"
            label="Sign out"
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
          <Button
            variant="destructive"
            label="Delete account"
            onPress={() => setIsDeletionOpen(true)}
          />
        </Column>
      </Content>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </ScreenScrollView>
  );
}
