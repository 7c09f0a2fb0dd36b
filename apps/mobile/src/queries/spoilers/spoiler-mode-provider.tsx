import { getSpoilerIndex, SPOILER_INDEX_LIFETIME_MS, type SpoilerIndex } from '@combat/contract';
import { HOUR_MS } from '@combat/domain';
import { type ReactNode, useMemo } from 'react';

import { useAppStore } from '../../stores/app-context';
import { useApiQuery } from '../api';
import { HiddenOutcomes } from './hidden-outcomes';
import { type SpoilerMode, SpoilerModeContext } from './masking';

const EMPTY_INDEX: SpoilerIndex = { events: [], fighters: [], divisions: [], seasonIds: [] };

/** While the mode is on, loads the spoiler index and has every query below it masked. */
export function SpoilerModeProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useAppStore('spoilers', (state) =>
    state.settings.isEnabled ? state.settings : null,
  );
  const { data, dataUpdatedAt, error, isPaused, refetch } = useApiQuery(
    getSpoilerIndex,
    {},
    { enabled: settings !== null, isPersisted: true, refetchInterval: HOUR_MS },
  );
  const mode = useMemo(
    (): SpoilerMode | null =>
      settings && {
        hidden: new HiddenOutcomes(settings, data ?? EMPTY_INDEX),
        indexExpiresAtMs: data ? dataUpdatedAt + SPOILER_INDEX_LIFETIME_MS : 0,
        indexQuery: { error, isPaused, refetch },
      },
    [settings, data, dataUpdatedAt, error, isPaused, refetch],
  );
  return <SpoilerModeContext value={mode}>{children}</SpoilerModeContext>;
}
