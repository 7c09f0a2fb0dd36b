import type { PickCardBout } from '@combat/contract';
import { SECOND_MS, toEpochMs } from '@combat/domain';
import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, updated only when a bout locks, so the form is otherwise idle. */
export function useLockClock(cardBouts: Iterable<PickCardBout> = []): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const lockTimesMs = Array.from(cardBouts, ({ locksAt }) => toEpochMs(locksAt ?? 0));
  const nextLockMs = Math.min(...lockTimesMs.filter((lockMs) => lockMs > nowMs));
  useEffect(() => {
    // One long timeout would be late by however long the device slept.
    const timer = setInterval(() => {
      if (Date.now() >= nextLockMs) setNowMs(Date.now());
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [nextLockMs]);
  return nowMs;
}
