import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Leaves the screen. One that a link opened has nothing behind it, and goes to Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
