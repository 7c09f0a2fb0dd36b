import type { ReactNode } from 'react';
import { useFieldValue } from 'react-admin';

/** Formats a timestamp in the browser's time zone, and a calendar date without shifting it. */
export function formatTimestamp(isoText: string): string {
  const timeOptions = isoText.includes('T') ? { timeStyle: 'short' as const } : { timeZone: 'UTC' };
  return new Date(isoText).toLocaleString([], { dateStyle: 'medium', ...timeOptions });
}

export function TimeField({
  source,
  emptyText,
}: {
  source: string;
  emptyText?: string;
}): ReactNode {
  const isoText = useFieldValue({ source }) as string | null | undefined;
  return isoText ? <time dateTime={isoText}>{formatTimestamp(isoText)}</time> : emptyText;
}
