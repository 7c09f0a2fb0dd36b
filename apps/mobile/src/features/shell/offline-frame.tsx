import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../queries/online-status';
import { colors, Column, Row, space, Text } from '../../ui';

/** Shows the Offline banner above every screen. The banner then takes over the top inset. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  return (
    <Column grow role="main" style={styles.frame}>
      {!isOnline && (
        <Row
          role="alert"
          wrap
          justify="center"
          style={[styles.banner, { paddingTop: insets.top + space.sm }]}
        >
          <WifiOff aria-hidden size={15} color={colors.background} />
          <Text variant="captionStrong" color="background">
            Offline
          </Text>
          <Text variant="caption" color="background">
            Showing saved content
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.background },
  banner: { columnGap: space.sm, padding: space.sm, backgroundColor: colors.gold },
});
