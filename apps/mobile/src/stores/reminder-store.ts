import type { EventSummary, Segment } from '@combat/contract';
import {
  canSetReminder,
  formatCount,
  getMinutesUntilBroadcast,
  getNextReminderTime,
  getReminderTime,
  hasPassed,
  SEGMENT_KIND_LABELS,
} from '@combat/domain';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import type {
  LocalNotification,
  NotificationScheduler,
} from '../interfaces/notification-scheduler';
import { createPersistedStore } from './persisted-store';

type ReminderEvent = Pick<EventSummary, 'id' | 'name'>;

export interface Reminder {
  segmentId: string;
  segmentKind: Segment['kind'];
  eventId: string;
  eventName: string;
  broadcastAt: string;
  fireAt: string;
}

export interface ReminderState {
  /** In broadcast order. A reminder that has fired stays until its broadcast starts. */
  reminders: Reminder[];
  hasOfferedExactAlarms: boolean;
  recordExactAlarmOffer: () => void;
  /** Stores nothing if the notification cannot be scheduled. */
  addReminder: (event: ReminderEvent, segment: Segment) => Promise<void>;
  removeReminder: (segmentId: string) => Promise<void>;
  /** Moves or removes an event's reminders to match it. `event` is null if it was deleted. */
  syncEventReminders: (eventId: string, event: EventSummary | null) => Promise<void>;
  /** A page loses its timers on reload, and Android makes an alarm exact only when it is set. */
  rescheduleReminders: () => Promise<void>;
}

export function createReminderStore(
  storage: KeyValueStorage,
  scheduler: NotificationScheduler,
): Promise<StoreApi<ReminderState>> {
  return createPersistedStore<ReminderState>(
    storage,
    { name: 'reminders', version: 1 },
    (set, get) => {
      function listOtherReminders(segmentId: string): Reminder[] {
        return get().reminders.filter((reminder) => reminder.segmentId !== segmentId);
      }

      function saveReminder(reminder: Reminder): void {
        const reminders = [...listOtherReminders(reminder.segmentId), reminder];
        set({
          reminders: reminders.sort((left, right) =>
            left.broadcastAt.localeCompare(right.broadcastAt),
          ),
        });
      }

      async function scheduleReminder(reminder: Reminder): Promise<void> {
        await scheduler.scheduleNotification(toNotification(reminder));
        saveReminder(reminder);
      }

      async function removeReminder(segmentId: string): Promise<void> {
        await scheduler.cancelNotification(getNotificationId(segmentId));
        set({ reminders: listOtherReminders(segmentId) });
      }

      async function syncReminder(reminder: Reminder, event: EventSummary | null): Promise<void> {
        const now = Date.now();
        const segment = event?.segments.find(({ id }) => id === reminder.segmentId);
        if (!event || !segment || !canSetReminder(event, segment, now)) {
          return removeReminder(reminder.segmentId);
        }
        if (segment.broadcastAt === reminder.broadcastAt && event.name === reminder.eventName)
          return;
        const fireAt = getNextReminderTime(reminder, segment.broadcastAt, now);
        if (fireAt) await scheduleReminder(createReminder(event, segment, fireAt));
        else saveReminder(createReminder(event, segment, new Date(reminder.fireAt)));
      }

      const enqueue = createSerialQueue();
      return {
        reminders: [],
        hasOfferedExactAlarms: false,
        recordExactAlarmOffer: () => void set({ hasOfferedExactAlarms: true }),
        addReminder: (event, segment) =>
          enqueue(() =>
            scheduleReminder(
              createReminder(event, segment, getReminderTime(segment.broadcastAt, Date.now())),
            ),
          ),
        removeReminder: (segmentId) => enqueue(() => removeReminder(segmentId)),
        syncEventReminders: (eventId, event) =>
          enqueue(async () => {
            for (const reminder of get().reminders) {
              if (reminder.eventId === eventId) await syncReminder(reminder, event);
            }
          }),
        rescheduleReminders: () =>
          enqueue(async () => {
            for (const reminder of get().reminders) {
              if (hasPassed(reminder.fireAt, Date.now())) continue;
              await scheduler.scheduleNotification(toNotification(reminder));
            }
          }),
      };
    },
  );
}

/** Operations run one at a time, so that the store and the scheduler end in the same state. */
function createSerialQueue(): (operation: () => Promise<void>) => Promise<void> {
  let lastOperation = Promise.resolve();
  return (operation) => (lastOperation = lastOperation.then(operation, operation));
}

function createReminder(event: ReminderEvent, segment: Segment, fireAt: Date): Reminder {
  return {
    segmentId: segment.id,
    segmentKind: segment.kind,
    eventId: event.id,
    eventName: event.name,
    broadcastAt: segment.broadcastAt,
    fireAt: fireAt.toISOString(),
  };
}

function getNotificationId(segmentId: string): string {
  return `reminder:${segmentId}`;
}

function toNotification(reminder: Reminder): LocalNotification {
  const remainingTime = formatCount(getMinutesUntilBroadcast(reminder), 'minute');
  return {
    id: getNotificationId(reminder.segmentId),
    title: reminder.eventName,
    body: `${SEGMENT_KIND_LABELS[reminder.segmentKind]} starting in ${remainingTime}.`,
    data: { type: 'reminder', eventId: reminder.eventId },
    fireAt: new Date(reminder.fireAt),
  };
}
