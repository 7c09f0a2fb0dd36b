import type { VideoDetails } from '@combat/contract';
import { SECOND_MS, toEpochMs } from '@combat/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatCountdown } from '../../formatting/durations';
import { useNow } from '../../hooks/use-now';
import { useIsOnline } from '../../queries/online-status';
import { Button, type ButtonProps, colors, Column, space, Text, type TextVariant } from '../../ui';
import { usePlayer, usePlayerState } from './player-context';

/** What the player shows over or in place of a picture. */
export function PlayerMessage({ video }: { video: VideoDetails | undefined }): ReactNode {
  const player = usePlayer();
  const phase = usePlayerState((state) => state.phase);
  const isBuffering = usePlayerState((state) => state.isBuffering);
  const isOnline = useIsOnline();
  const retryAction = { label: 'Try again', onPress: () => void player.openSession() };

  if (phase === 'loaded' && !isBuffering) return null;
  if (!isOnline)
    return <Message title="You’re offline" detail="The video plays when you’re back online." />;
  switch (phase) {
    case 'not_started':
      return video && <Countdown startsAt={video.startsAt} />;
    case 'reconnecting':
      return <Message title="Reconnecting" detail="You’ll continue where you left off." />;
    case 'failed':
      return <Message title="This video won’t play" action={retryAction} />;
    case 'device_limit':
      return (
        <Message
          title="Playing on too many devices"
          detail="Watching here stops one of the others."
          action={{
            label: 'Watch here',
            onPress: () => void player.openSession({ shouldTakeOver: true }),
          }}
        />
      );
    case 'ended':
      return (
        <Message
          title="Thanks for watching"
          action={{ label: 'Watch again', onPress: () => player.playFrom(0) }}
        />
      );
    default:
      return (
        <View style={[StyleSheet.absoluteFill, styles.spinnerFrame]}>
          <ActivityIndicator
            aria-label="Loading video"
            size="large"
            color={colors.text}
            style={styles.spinner}
          />
        </View>
      );
  }
}

function Countdown({ startsAt }: { startsAt: string }): ReactNode {
  const remainingSec = Math.ceil((toEpochMs(startsAt) - useNow(SECOND_MS)) / SECOND_MS);
  const title = remainingSec > 0 ? `Starts in ${formatCountdown(remainingSec)}` : 'Starting soon';
  return (
    <Message
      role="timer"
      title={title}
      titleVariant="title"
      detail="Stay here and it plays by itself."
    />
  );
}

interface MessageProps {
  title: string;
  titleVariant?: TextVariant;
  detail?: string;
  action?: ButtonProps;
  role?: 'status' | 'timer';
}

function Message({
  title,
  titleVariant = 'heading',
  detail,
  action,
  role = 'status',
}: MessageProps): ReactNode {
  return (
    <Column
      role={role}
      gap="xs"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.message]}
    >
      <Text variant={titleVariant} align="center" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" align="center">
          {detail}
        </Text>
      )}
      {action && <Button shape="pill" {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.lg, paddingTop: space.lg, backgroundColor: colors.scrim },
  title: { fontVariant: ['tabular-nums'] },
  action: { marginTop: space.xs, minWidth: 140 },
  spinnerFrame: { alignItems: 'center', justifyContent: 'center' },
  // Large enough to circle the play button.
  spinner: { transform: [{ scale: 1.9 }] },
});
