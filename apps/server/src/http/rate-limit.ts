import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createRateLimitError } from './errors';

/** Counts one request for `key`, and rejects with a 429 when the key is over its limit. */
export type RateLimit = (key: string) => Promise<void>;

/** The count is per process. */
export function createRateLimit(requestsPerMinute: number): RateLimit {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch {
      throw createRateLimitError();
    }
  };
}
