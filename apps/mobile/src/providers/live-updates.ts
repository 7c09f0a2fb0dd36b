import { Platform } from 'react-native';

import { useIsForeground } from '../hooks/use-is-foreground';
import { useLiveUpdates } from '../queries/live';
import { useIsOnline } from '../queries/online-status';

/** A phone suspends the socket of a background app. A hidden tab keeps it, for its reminders. */
export function LiveUpdates(): null {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useLiveUpdates(isOnline && (isForeground || Platform.OS === 'web'));
  return null;
}
