import { ApiError } from '@combat/contract';
import { type ReactNode, useEffect } from 'react';

import { useIsForeground } from '../hooks/use-is-foreground';
import { useEvent } from '../queries/events';
import { useAppStore, useServices } from '../stores/app-context';

const ERROR_TAGS = { source: 'reminders' };

/** Keeps the scheduled notifications in step with the schedule, whichever screen is open. */
export function ReminderSync(): ReactNode {
  const { errorReporter } = useServices();
  const reminders = useAppStore('reminders', (state) => state.reminders);
  const rescheduleReminders = useAppStore('reminders', (state) => state.rescheduleReminders);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    rescheduleReminders().catch((error: unknown) => errorReporter.reportError(error, ERROR_TAGS));
  }, [errorReporter, isForeground, rescheduleReminders]);

  const eventIds = new Set(reminders.map((reminder) => reminder.eventId));
  return [...eventIds].map((eventId) => <EventReminderSync key={eventId} eventId={eventId} />);
}

function EventReminderSync({ eventId }: { eventId: string }): null {
  const { errorReporter } = useServices();
  const syncEventReminders = useAppStore('reminders', (state) => state.syncEventReminders);
  const { data, error, isSuccess, isFetchedAfterMount } = useEvent(eventId);
  const isDeleted = error instanceof ApiError && error.code === 'not_found';
  // A saved response may predate a postponement, and would remove the reminder as past.
  const freshEvent = isSuccess && isFetchedAfterMount ? data : undefined;
  const event = isDeleted ? null : freshEvent;

  useEffect(() => {
    if (event === undefined) return;
    syncEventReminders(eventId, event).catch((syncError: unknown) =>
      errorReporter.reportError(syncError, ERROR_TAGS),
    );
  }, [errorReporter, event, eventId, syncEventReminders]);

  return null;
}
