import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';

export interface FullScreenControl {
  isRequested: boolean;
  setRequested: (isRequested: boolean) => void;
}

/** The Player fills the window itself: Android's native full screen would suspend its timers. */
export function useFullScreen(): FullScreenControl {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => () => void unlockAsync(), []);
  return {
    isRequested,
    setRequested(shouldFill) {
      setIsRequested(shouldFill);
      // A tablet in split view refuses the lock, and the Player then fills its current window.
      lockAsync(shouldFill ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP).catch(
        () => undefined,
      );
    },
  };
}
