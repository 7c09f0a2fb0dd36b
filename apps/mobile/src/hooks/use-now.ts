import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return nowMs;
}
