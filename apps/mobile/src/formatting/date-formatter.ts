import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS, toEpochMs } from '@combat/domain';

export interface DateFormatter {
  /** "Sat 23 Jan", or "23 Jan 1999" in another year. Pass `UTC` for a date that has no time. */
  formatDate: (instant: Instant, timeZone?: 'UTC') => string;
  /** "21:00 CET" */
  formatTime: (instant: Instant) => string;
  /** "Sat 23 Jan · 21:00 CET" */
  formatDateTime: (instant: Instant) => string;
  /** "4 min ago", "2 h ago", "3 days ago", then the date. */
  formatTimeAgo: (instant: Instant, now: Instant) => string;
}

interface DateSettings {
  locale: string;
  timeZone: string;
  /** Null follows the locale. */
  uses24HourClock: boolean | null;
}

export function createDateFormatter({
  locale,
  timeZone: deviceTimeZone,
  uses24HourClock,
}: DateSettings): DateFormatter {
  const timeZone = isTimeZoneSupported(deviceTimeZone) ? deviceTimeZone : undefined;
  // Constructing an Intl.DateTimeFormat takes far longer than using one.
  const formats = new Map<string, Intl.DateTimeFormat>();

  function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formats.set(key, format);
    return format.format(toEpochMs(instant));
  }

  function formatDate(instant: Instant, dateTimeZone = timeZone): string {
    const yearOptions = { timeZone: dateTimeZone, year: 'numeric' } as const;
    const isCurrentYear =
      formatInstant(instant, yearOptions) === formatInstant(Date.now(), yearOptions);
    return formatInstant(instant, {
      timeZone: dateTimeZone,
      day: 'numeric',
      month: 'short',
      ...(isCurrentYear ? { weekday: 'short' } : yearOptions),
    });
  }

  function formatTime(instant: Instant): string {
    const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';
    return formatInstant(instant, {
      timeZone,
      hourCycle,
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    });
  }

  function formatTimeAgo(instant: Instant, now: Instant): string {
    const elapsedMs = toEpochMs(now) - toEpochMs(instant);
    if (elapsedMs < MINUTE_MS) return 'Just now';
    if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
    if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
    if (elapsedMs < 7 * DAY_MS) return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
    return formatDate(instant);
  }

  return {
    formatDate,
    formatTime,
    formatTimeAgo,
    formatDateTime: (instant) => `${formatDate(instant)} · ${formatTime(instant)}`,
  };
}

/** A device can report a name that `Intl` refuses, such as "GMT+05:30" or, in Hermes, an alias. */
function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
