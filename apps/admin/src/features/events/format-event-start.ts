/** "23 Jan 2027, 18:00 CET". Without `timeZone`, the time is in the browser's zone. */
export function formatEventStart(event: {
  startsAt: string;
  hasStartTime: boolean;
  timeZone?: string;
}): string {
  return new Date(event.startsAt).toLocaleString([], {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    ...(event.hasStartTime
      ? { timeZone: event.timeZone, hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }
      : { timeZone: 'UTC' }),
  });
}
