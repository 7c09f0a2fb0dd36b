import { clamp } from 'es-toolkit/math/clamp';
import { type ReactNode, type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from 'react-native';

const TRIGGER_DISTANCE = 112;
const INDICATOR_HEIGHT = 56;

/** react-native-web's `RefreshControl` ignores gestures. `children` is the scroll view. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const startPoint = useRef<{ clientX: number; clientY: number }>(undefined);
  const [pullProgress, setPullProgress] = useState(0);

  function resetPull(): void {
    startPoint.current = undefined;
    setPullProgress(0);
  }

  // A view receives the browser's touch events, which React Native's types do not describe.
  const touchHandlers: object = {
    onTouchStart({ currentTarget, touches }: TouchEvent) {
      const isAtTop = Number(currentTarget.lastElementChild?.scrollTop) <= 0;
      const touch = isAtTop && touches.length === 1 ? touches[0] : undefined;
      // Mobile Safari reuses a touch object between events.
      startPoint.current = touch && { clientX: touch.clientX, clientY: touch.clientY };
    },
    onTouchMove({ touches: { 0: touch } }: TouchEvent) {
      if (!startPoint.current || !touch) return;
      const distanceY = touch.clientY - startPoint.current.clientY;
      const isSideways = Math.abs(touch.clientX - startPoint.current.clientX) > Math.abs(distanceY);
      if (isSideways) resetPull();
      else setPullProgress(clamp(distanceY / TRIGGER_DISTANCE, 0, 1));
    },
    onTouchEnd() {
      if (pullProgress === 1 && !refreshing) void onRefresh?.();
      resetPull();
    },
    onTouchCancel: resetPull,
  };

  const progress = refreshing ? 1 : pullProgress;
  return (
    <View {...touchHandlers} style={[styles.container, style]}>
      {progress > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={{ height: progress * INDICATOR_HEIGHT, opacity: progress }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
