import type { DateFormatter } from '../formatting/date-formatter';
import { useAppStore } from '../stores/app-context';

/** Formats dates in the device's current time zone and regional style. */
export function useDateFormatter(): DateFormatter {
  return useAppStore('locale', (state) => state.dateFormatter);
}
