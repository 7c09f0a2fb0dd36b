import { useEffect, useState } from 'react';

import type { FullScreenControl } from './use-full-screen';

/** Where the browser refuses full screen, as Safari on an iPhone does, the Player fills the page. */
export function useFullScreen(): FullScreenControl {
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    const syncState = (): void => setIsRequested(Boolean(document.fullscreenElement));
    document.addEventListener('fullscreenchange', syncState);
    return () => {
      document.removeEventListener('fullscreenchange', syncState);
      exitFullScreen();
    };
  }, []);
  return {
    isRequested,
    setRequested(shouldFill) {
      setIsRequested(shouldFill);
      if (shouldFill) enterFullScreen().catch(() => undefined);
      else exitFullScreen();
    },
  };
}

async function enterFullScreen(): Promise<void> {
  await document.documentElement.requestFullscreen();
  await screen.orientation.lock('landscape');
}

function exitFullScreen(): void {
  if (document.fullscreenElement) void document.exitFullscreen();
}
