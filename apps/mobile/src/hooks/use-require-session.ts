import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useUserId } from '../stores/app-context';

/**
 * Wraps an action that needs an account. A guest gets the sign-in screen first: finishing it runs
 * the action, and cancelling it drops the action.
 */
export function useRequireSession<Arguments extends unknown[]>(
  action: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const router = useRouter();
  const isFocused = useIsFocused();
  const isSignedIn = useUserId() !== null;
  const pendingArguments = useRef<Arguments>(undefined);

  const resumeAction = useEffectEvent(() => {
    const args = pendingArguments.current;
    pendingArguments.current = undefined;
    if (args && isSignedIn) action(...args);
  });
  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (...args) => {
    if (isSignedIn) return action(...args);
    pendingArguments.current = args;
    router.push('/sign-in');
  };
}
