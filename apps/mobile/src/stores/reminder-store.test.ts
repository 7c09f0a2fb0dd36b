import type { EventSummary } from '@combat/contract';
import { addMs, type EventStatus, MINUTE_MS } from '@combat/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type {
  LocalNotification,
  NotificationScheduler,
} from '../interfaces/notification-scheduler';
import { createReminderStore } from './reminder-store';

const START_TIME = new Date('2030-01-01T12:00:00Z');

beforeEach(() => void vi.useFakeTimers({ now: START_TIME, toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

function getTime(minute: number) {
  return addMs(START_TIME, minute * MINUTE_MS);
}

function createEvent(broadcastMinute: number, status: EventStatus = 'scheduled') {
  const segment = {
    id: 'main-card',
    kind: 'main',
    broadcastAt: getTime(broadcastMinute).toISOString(),
  };
  return { id: 'event', name: 'Fight Night', status, segments: [segment] } as EventSummary;
}

/** Sets a reminder, and records the minute of each notification that is scheduled. */
async function setUpReminder(broadcastMinute: number) {
  const scheduledMinutes: number[] = [];
  const pendingNotifications = new Map<string, LocalNotification>();
  const scheduler: NotificationScheduler = {
    requiresOpenTab: false,
    requestPermission: () => Promise.resolve('granted'),
    scheduleNotification(notification) {
      scheduledMinutes.push((notification.fireAt.getTime() - START_TIME.getTime()) / MINUTE_MS);
      return Promise.resolve(void pendingNotifications.set(notification.id, notification));
    },
    cancelNotification: (id) => Promise.resolve(void pendingNotifications.delete(id)),
  };
  const storage = {
    getItem: () => Promise.resolve(null),
    setItem: () => Promise.resolve(),
    removeItem: () => Promise.resolve(),
  };
  const store = await createReminderStore(storage, scheduler);
  const event = createEvent(broadcastMinute);
  await store.getState().addReminder(event, event.segments[0]);
  return { ...store.getState(), store, scheduledMinutes, pendingNotifications };
}

test('a reminder set inside the last 15 minutes fires at once, and only once', async () => {
  const reminders = await setUpReminder(10);

  await reminders.rescheduleReminders();
  await reminders.syncEventReminders('event', createEvent(12));

  expect(reminders.scheduledMinutes).toEqual([0]);
  expect([...reminders.pendingNotifications.values()]).toMatchObject([
    { body: 'Main card starting in 10 minutes.' },
  ]);
});

test.each([
  { change: 'is unchanged', broadcastMinute: 60, expectedMinutes: [45] },
  { change: 'moves later', broadcastMinute: 120, expectedMinutes: [45, 105] },
  { change: 'moves into the next 15 minutes', broadcastMinute: 5, expectedMinutes: [45, 0] },
])(
  'one notification is pending after the broadcast $change',
  async ({ broadcastMinute, expectedMinutes }) => {
    const reminders = await setUpReminder(60);

    await reminders.syncEventReminders('event', createEvent(broadcastMinute));

    expect(reminders.scheduledMinutes).toEqual(expectedMinutes);
    expect(reminders.pendingNotifications.size).toBe(1);
  },
);

test('a reminder that has fired is set again when the event was postponed meanwhile', async () => {
  const reminders = await setUpReminder(60);
  vi.setSystemTime(getTime(90));

  await reminders.syncEventReminders('event', createEvent(600));

  expect(reminders.scheduledMinutes).toEqual([45, 585]);
});

test.each([
  ['is cancelled', createEvent(60, 'cancelled')],
  ['is deleted', null],
  ['loses the segment', { ...createEvent(60), segments: [] }],
  ['has started', createEvent(0)],
])('the reminder is removed when its event %s', async (_change, event) => {
  const reminders = await setUpReminder(60);

  await reminders.syncEventReminders('event', event);

  expect(reminders.pendingNotifications.size).toBe(0);
  expect(reminders.store.getState().reminders).toEqual([]);
});

test('a time change does not restore a reminder that the fan is removing', async () => {
  const reminders = await setUpReminder(60);

  await Promise.all([
    reminders.removeReminder('main-card'),
    reminders.syncEventReminders('event', createEvent(120)),
  ]);

  expect(reminders.pendingNotifications.size).toBe(0);
});
