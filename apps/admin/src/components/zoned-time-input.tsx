import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export const BROWSER_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Edits an ISO 8601 timestamp as the wall-clock time of `timeZone`, which it names. */
export function ZonedTimeInput({
  timeZone = BROWSER_TIME_ZONE,
  ...props
}: TextInputProps & { timeZone?: string }): ReactNode {
  const zone = { in: tz(timeZone) };

  function parseWallClockTime(text: string): string | null {
    const date = parse(text, INPUT_FORMAT, new Date(), zone);
    return isValid(date) ? new Date(date.getTime()).toISOString() : null;
  }

  return (
    <TextInput
      type="datetime-local"
      helperText={`Time in ${timeZone}`}
      slotProps={{ inputLabel: { shrink: true } }}
      format={(value: string | null) => (value ? format(value, INPUT_FORMAT, zone) : '')}
      parse={parseWallClockTime}
      {...props}
    />
  );
}
