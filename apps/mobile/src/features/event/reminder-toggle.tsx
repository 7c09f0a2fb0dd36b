import { type EventSummary, MAX_REMINDER_COUNT, type Segment } from '@combat/contract';
import { canSetReminder, isEventOver, SECOND_MS, SEGMENT_KIND_LABELS } from '@combat/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExactAlarmSheet } from '../../components/exact-alarm-sheet';
import { useNow } from '../../hooks/use-now';
import { useToast } from '../../hooks/use-toast';
import { useAppStore, useServices } from '../../stores/app-context';
import { Button, useIsStacked } from '../../ui';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

const APPEARANCES = {
  off: { label: 'Remind me', icon: Bell, variant: 'secondary' },
  on: { label: 'Reminder set', icon: BellRing, variant: 'inverse' },
  denied: { label: 'Enable notifications in settings', variant: 'secondary' },
} as const;

interface ReminderToggleProps {
  event: Pick<EventSummary, 'id' | 'name' | 'status'>;
  segment: Segment;
}

export function ReminderToggle({ event, segment }: ReminderToggleProps): ReactNode {
  const { notificationScheduler: scheduler } = useServices();
  const store = useAppStore('reminders', (state) => state);
  const isStacked = useIsStacked();
  const showToast = useToast();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [isDenied, setIsDenied] = useState(false);
  const [isExactAlarmSheetOpen, setIsExactAlarmSheetOpen] = useState(false);
  const isSet = store.reminders.some((reminder) => reminder.segmentId === segment.id);

  async function setReminder(): Promise<void> {
    if (store.reminders.length >= MAX_REMINDER_COUNT) {
      return showToast(`You can have ${MAX_REMINDER_COUNT} reminders. Remove one in Alerts.`);
    }
    const permission = await scheduler.requestPermission();
    setIsDenied(permission === 'denied');
    if (permission === 'unsupported') {
      return showToast(
        'This browser can’t show reminders. Use the phone app, or add the event to your calendar.',
      );
    }
    if (permission === 'denied') {
      // The first press shows the settings message, and a press on that message opens them.
      if (isDenied) await scheduler.openSettings?.();
      return;
    }

    await store.addReminder(event, segment);
    if (scheduler.requiresOpenTab) showToast('Keep this tab open to get your reminder.');
    if (scheduler.openExactAlarmSettings && !store.hasOfferedExactAlarms) {
      store.recordExactAlarmOffer();
      setIsExactAlarmSheetOpen(true);
    }
  }

  function toggleReminder(): void {
    (isSet ? store.removeReminder(segment.id) : setReminder()).catch(() =>
      showToast('We couldn’t change this reminder. Try again.'),
    );
  }

  if (isEventOver(event)) return null;
  const appearance = APPEARANCES[isSet ? 'on' : isDenied ? 'denied' : 'off'];
  return (
    <>
      <Button
        {...appearance}
        shape="pill"
        role="switch"
        aria-checked={isSet}
        aria-label={`${appearance.label}: ${SEGMENT_KIND_LABELS[segment.kind]}`}
        disabled={!canSetReminder(event, segment, nowMs)}
        onPress={toggleReminder}
        style={!isStacked && styles.toggle}
      />
      {isExactAlarmSheetOpen && <ExactAlarmSheet onClose={() => setIsExactAlarmSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { maxWidth: '55%' },
});
