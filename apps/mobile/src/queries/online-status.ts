import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToOnlineStatus(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False in airplane mode. An unreachable server is a failed query, and leaves this true. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}
