import { joinDetails, SEGMENT_KIND_LABELS } from '@combat/domain';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { ExactAlarmSheet } from '../../components/exact-alarm-sheet';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useToast } from '../../hooks/use-toast';
import { useAppStore, useServices } from '../../stores/app-context';
import type { Reminder } from '../../stores/reminder-store';
import { Content, DividedCard, IconButton, ListRow, Notice, Row, Section } from '../../ui';

export function ReminderList(): ReactNode {
  const { requiresOpenTab, openExactAlarmSettings } = useServices().notificationScheduler;
  const reminders = useAppStore('reminders', (state) => state.reminders);
  const [isExactAlarmSheetOpen, setIsExactAlarmSheetOpen] = useState(false);
  return (
    <Content width="narrow">
      <Section
        title="Reminders"
        subtitle={`15 minutes before a broadcast${requiresOpenTab ? ', while this tab is open' : ''}`}
      >
        <DividedCard style={{ paddingVertical: 0 }}>
          {reminders.length === 0 && (
            <ListRow
              icon={AlarmClock}
              title="No reminders yet"
              subtitle="Open an event and tap “Remind me”"
              href="/schedule"
            />
          )}
          {reminders.map((reminder) => (
            <ReminderRow key={reminder.segmentId} reminder={reminder} />
          ))}
        </DividedCard>
        {openExactAlarmSettings && reminders.length > 0 && (
          <Notice
            message="Are reminders arriving late?"
            action={{ label: 'Fix it', onPress: () => setIsExactAlarmSheetOpen(true) }}
          />
        )}
      </Section>
      {isExactAlarmSheetOpen && <ExactAlarmSheet onClose={() => setIsExactAlarmSheetOpen(false)} />}
    </Content>
  );
}

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const removeReminder = useAppStore('reminders', (state) => state.removeReminder);
  const showToast = useToast();
  const title = joinDetails(reminder.eventName, SEGMENT_KIND_LABELS[reminder.segmentKind]);
  return (
    <Row>
      <ListRow
        icon={AlarmClock}
        title={title}
        subtitle={formatDateTime(reminder.broadcastAt)}
        href={`/events/${reminder.eventId}`}
        accessory={false}
        style={{ flex: 1 }}
      />
      <IconButton
        icon={X}
        color="textSecondary"
        label={`Remove reminder: ${title}`}
        onPress={() =>
          void removeReminder(reminder.segmentId).catch(() =>
            showToast('We couldn’t remove this reminder. Try again.'),
          )
        }
      />
    </Row>
  );
}
