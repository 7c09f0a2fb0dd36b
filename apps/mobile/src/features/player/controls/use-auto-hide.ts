import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const HIDE_DELAY_MS = 3500;

interface AutoHide {
  isVisible: boolean;
  showControls: () => void;
  hideControls: () => void;
}

/** Hides the controls after a period without input, unless `isPinned`. */
export function useAutoHide(isPinned: boolean): AutoHide {
  const [isVisible, setIsVisible] = useState(true);
  const scheduleHide = useDebouncedCallback(async () => {
    // A phone's screen reader skips transparent views. A browser's does not, and cannot be detected.
    const needsControls =
      Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
    setIsVisible(needsControls);
  }, HIDE_DELAY_MS);

  useEffect(() => void scheduleHide(), [scheduleHide, isPinned]);

  return {
    isVisible: isVisible || isPinned,
    showControls() {
      setIsVisible(true);
      void scheduleHide();
    },
    hideControls: () => setIsVisible(false),
  };
}
