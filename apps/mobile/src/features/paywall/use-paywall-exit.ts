import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useToast } from '../../hooks/use-toast';

/**
 * Returns the function that leaves for what the fan came to watch, and calls it when the item
 * becomes owned. An item that is owned on arrival does not leave by itself: the Player may have
 * been refused a moment ago, and would send the fan straight back.
 */
export function usePaywallExit(isOwned: boolean, ownedMessage: string): () => void {
  const { eventId, videoId } = useLocalSearchParams<{ eventId?: string; videoId?: string }>();
  const router = useRouter();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const wasOwned = useRef(isOwned);

  function exitPaywall(): void {
    if (videoId) router.replace({ pathname: '/videos/[id]', params: { id: videoId } });
    else if (router.canGoBack()) router.back();
    else if (eventId) router.replace({ pathname: '/events/[id]', params: { id: eventId } });
    else router.replace('/watch');
  }

  const completePurchase = useEffectEvent(() => {
    showToast(ownedMessage);
    exitPaywall();
  });
  useEffect(() => {
    if (!isFocused) return;
    if (isOwned && !wasOwned.current) completePurchase();
    wasOwned.current = isOwned;
  }, [isOwned, isFocused]);

  return exitPaywall;
}
