import { openURL } from 'expo-linking';

import { useToast } from './use-toast';

/** Returns a function that hands the URL of a calendar file or feed to the device. */
export function useOpenCalendar(): (url: string) => void {
  const showToast = useToast();
  return (url) =>
    void openURL(url).catch(() => showToast('No app on this device opens calendars.'));
}
