import { useEffect } from 'react';

const PRELOAD_DELAY_MS = 200;

/** Fetches hls.js once a screen that offers a video has rendered, ahead of the tap. */
export function usePlayerPreload(): void {
  useEffect(() => {
    // The player imports it again, and reports a failure.
    const timer = setTimeout(() => void import('hls.js').catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
