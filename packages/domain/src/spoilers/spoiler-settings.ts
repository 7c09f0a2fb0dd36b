import { uniq } from 'es-toolkit/array/uniq';

/** Older reveals are dropped: their events are no longer recent. */
export const MAX_REVEALED_ID_COUNT = 200;

export interface SpoilerSettings {
  isEnabled: boolean;
  /** Ids of events and bouts, oldest reveal first. */
  revealedIds: string[];
}

export const DEFAULT_SPOILER_SETTINGS: SpoilerSettings = { isEnabled: false, revealedIds: [] };

/** Reveals only accumulate, so changes from several devices can arrive in any order. */
export function mergeSpoilerSettings(
  settings: SpoilerSettings,
  { isEnabled = settings.isEnabled, revealedIds = [] }: Partial<SpoilerSettings>,
): SpoilerSettings {
  return {
    isEnabled,
    revealedIds: uniq([...settings.revealedIds, ...revealedIds]).slice(-MAX_REVEALED_ID_COUNT),
  };
}
