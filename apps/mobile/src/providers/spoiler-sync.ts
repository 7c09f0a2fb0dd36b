import { useSpoilerSettingsSync } from '../queries/spoilers/settings-sync';

export function SpoilerSync(): null {
  useSpoilerSettingsSync();
  return null;
}
