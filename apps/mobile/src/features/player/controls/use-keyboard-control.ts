import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { usePlayer } from '../player-context';

export const SKIP_SEC = 10;

/** The shortcuts that web video players share. `onActivity` runs on every key press. */
export function useKeyboardControl(toggleFullScreen: () => void, onActivity: () => void): void {
  const player = usePlayer();
  const isEnabled = useIsFocused() && Platform.OS === 'web';

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const actions: Record<string, () => void> = {
      ' ': () => player.togglePlayback(),
      k: () => player.togglePlayback(),
      arrowleft: () => player.seekBy(-SKIP_SEC),
      arrowright: () => player.seekBy(SKIP_SEC),
      home: () => player.seekTo(0),
      end: () => player.seekTo(Infinity),
      m: () => player.toggleMuted(),
      c: () => player.cycleCaptions(),
      f: toggleFullScreen,
    };
    const action = actions[event.key.toLowerCase()];
    const pressesButton = event.key === ' ' && (event.target as Element).closest('[role=button]');
    onActivity();
    if (!action || pressesButton || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (!isEnabled) return;
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [isEnabled]);
}
