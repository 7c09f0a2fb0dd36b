import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';

import { useTypedText } from './use-typed-text';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

/** Without a maximum, Chromium's year takes six digits, and so the hour that is typed after it. */
const MAX_INPUT_VALUE = '9999-12-31T23:59';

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

  const textProps = useTypedText<string>(
    (timestamp) => format(timestamp, INPUT_FORMAT, zone),
    parseWallClockTime,
  );
  return (
    <TextInput
      type="datetime-local"
      helperText={`Time in ${timeZone}`}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: MAX_INPUT_VALUE } }}
      {...textProps}
      {...props}
    />
  );
}
