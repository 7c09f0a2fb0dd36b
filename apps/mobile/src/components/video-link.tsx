import type { Video } from '@combat/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getVideoHref, useIsVideoLocked } from '../hooks/use-open-video';
import { usePlayerPreload } from '../hooks/use-player-preload';
import { useIsOnline } from '../queries/online-status';
import { colors, radii, space, Text, Touchable, type TouchableProps } from '../ui';

/** Opens the Player, or the Paywall for a locked video. Disabled while offline. */
export function VideoLink({ video, ...props }: TouchableProps & { video: Video }): ReactNode {
  const isLocked = useIsVideoLocked(video);
  const isOnline = useIsOnline();
  usePlayerPreload();
  return <Touchable {...props} href={getVideoHref(video, isLocked)} disabled={!isOnline} />;
}

/** A lock in the top corner of a poster, when the viewer has not paid for the video. */
export function AccessMark({ video }: { video: Video }): ReactNode {
  if (!useIsVideoLocked(video)) return null;
  const isPpv = video.access === 'ppv';
  return (
    <View
      role="img"
      accessible
      aria-label={isPpv ? 'Locked: pay-per-view' : 'Locked: subscription'}
      style={styles.lock}
    >
      <Lock aria-hidden size={14} color={colors.text} />
      {isPpv && <Text variant="label">PPV</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  lock: {
    position: 'absolute',
    top: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: 5,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
});
