import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';

import { MessageView } from '../ui';

/** What a guest sees in place of content that needs an account. */
export function SignInPrompt({ message }: { message: string }): ReactNode {
  return (
    <MessageView
      icon={CircleUserRound}
      title="You’re not signed in"
      message={message}
      action={{ label: 'Sign in', href: '/sign-in', variant: 'primary' }}
    />
  );
}
