import type { Endpoint, EndpointResponse } from '@combat/contract';
import { createContext, use, useMemo } from 'react';

import type { QueryResult } from '../results';
import { findMask } from './endpoint-masks';
import type { HiddenOutcomes } from './hidden-outcomes';

export interface SpoilerMode {
  hidden: HiddenOutcomes;
  /** A later response can come from an event that the index lacks. 0 until the index has loaded. */
  indexExpiresAtMs: number;
  indexQuery: Pick<QueryResult<unknown>, 'error' | 'isPaused' | 'refetch'>;
}

/** Null while the mode is off. */
export const SpoilerModeContext = createContext<SpoilerMode | null>(null);

interface Masking<Response> {
  maskResponse: (response: Response) => Response;
  /** Until the index covers the result's data, replaces it with the index's loading state. */
  guardResult: <Result extends { dataUpdatedAt: number }>(result: Result) => Result;
}

/** Undefined while the mode is off, and for an endpoint without outcomes. */
export function useMasking<E extends Endpoint>(
  endpoint: E,
  pathId: string | null = null,
): Masking<EndpointResponse<E>> | undefined {
  const mask = findMask(endpoint);
  const mode = mask && use(SpoilerModeContext);
  return useMemo(() => {
    if (!mask || !mode) return undefined;
    return {
      maskResponse: (response) => mask(response, mode.hidden, pathId),
      guardResult: (result) =>
        result.dataUpdatedAt < mode.indexExpiresAtMs
          ? result
          : { ...result, ...mode.indexQuery, data: undefined },
    };
  }, [mask, mode, pathId]);
}
