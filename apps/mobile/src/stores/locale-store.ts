import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { createDateFormatter, type DateFormatter } from '../formatting/date-formatter';

/** Regions that give a person's height in feet and inches. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export interface LocaleState {
  /** An English locale, as the app's text is English, for `Intl` number and date formats. */
  locale: string;
  unitSystem: 'metric' | 'imperial';
  dateFormatter: DateFormatter;
}

/** Hermes caches the time zone, so the device's settings are read again on each foreground. */
export function createLocaleStore(): StoreApi<LocaleState> {
  const store = createStore(readDeviceLocale);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') store.setState(readDeviceLocale());
  });
  return store;
}

function readDeviceLocale(): LocaleState {
  const [{ languageCode, languageTag, regionCode, measurementSystem }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const locale = languageCode === 'en' ? languageTag : 'en-GB';
  // Browsers do not expose the measurement system.
  const isImperial = measurementSystem
    ? measurementSystem !== 'metric'
    : IMPERIAL_REGION_CODES.includes(regionCode ?? '');
  return {
    locale,
    unitSystem: isImperial ? 'imperial' : 'metric',
    dateFormatter: createDateFormatter({
      locale,
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock,
    }),
  };
}
