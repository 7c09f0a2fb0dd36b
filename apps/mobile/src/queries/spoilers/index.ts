import { use } from 'react';

import type { HiddenOutcomes } from './hidden-outcomes';
import { SpoilerModeContext } from './masking';

export type { Masked } from './hidden-outcomes';

/** Undefined while spoiler mode is off. */
export function useHiddenOutcomes(): HiddenOutcomes | undefined {
  return use(SpoilerModeContext)?.hidden;
}
