import { type ReactNode, useEffect, useState } from 'react';

import { Screen, ScreenScrollView } from '../../components/screen';
import { useGoBack } from '../../hooks/use-go-back';
import { useUserId } from '../../stores/app-context';
import { Content } from '../../ui';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInScreen(): ReactNode {
  const goBack = useGoBack();
  const isSignedIn = useUserId() !== null;
  const [{ email, challengeId }, setChallenge] = useState<{ email: string; challengeId?: string }>({
    email: '',
  });

  useEffect(() => {
    if (isSignedIn) goBack();
  }, [isSignedIn, goBack]);

  return (
    <Screen title="Sign in" navigation="close" width="narrow">
      <ScreenScrollView>
        <Content width="narrow" gap="lg">
          {challengeId === undefined ? (
            <EmailForm initialEmail={email} onCodeSent={setChallenge} />
          ) : (
            <CodeForm
              key={challengeId}
              email={email}
              challengeId={challengeId}
              onCodeSent={setChallenge}
              onChangeEmail={() => setChallenge({ email })}
            />
          )}
        </Content>
      </ScreenScrollView>
    </Screen>
  );
}
