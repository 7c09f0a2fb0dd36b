import { SECOND_MS } from '@combat/domain';
import { BrandMark, colors, Column, radii, space, Text, Touchable } from '@combat/mobile/src/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { FakePushDevice, ReceivedPush } from './fake-push-device';

const POLL_INTERVAL_MS = SECOND_MS;
const BANNER_DURATION_MS = 20 * SECOND_MS;
const MAX_BANNER_COUNT = 3;

/** Leaves the header's buttons uncovered. */
const TOP_OFFSET = 60;

/** Draws the fake device's pushes as a phone would. */
export function PushBanners({ device }: { device: FakePushDevice }): ReactNode {
  const [pushes, setPushes] = useState<ReceivedPush[]>([]);

  useEffect(() => {
    async function showNewPushes(): Promise<void> {
      // While the server is unreachable, its pushes wait for a later poll.
      const newPushes = await device.receivePushes().catch(() => []);
      if (newPushes.length === 0) return;
      setPushes((visiblePushes) => [...newPushes, ...visiblePushes].slice(0, MAX_BANNER_COUNT));
    }
    const timer = setInterval(() => void showNewPushes(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);

  useEffect(() => {
    if (pushes.length === 0) return;
    const timer = setTimeout(() => setPushes([]), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pushes]);

  function openPush(push: ReceivedPush): void {
    setPushes(pushes.filter(({ id }) => id !== push.id));
    void device.tapPush(push);
  }

  if (pushes.length === 0) return null;
  return (
    <Column role="region" aria-label="Push notifications" gap="sm" style={styles.stack}>
      {pushes.map((push) => (
        <Touchable key={push.id} onPress={() => openPush(push)} style={styles.banner}>
          <BrandMark />
          <Column grow>
            <Text variant="bodyStrong" numberOfLines={1}>
              {push.title}
            </Text>
            <Text variant="caption" numberOfLines={3}>
              {push.body}
            </Text>
          </Column>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: TOP_OFFSET + (initialWindowMetrics?.insets.top ?? 0),
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '94%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceSelected,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
});
