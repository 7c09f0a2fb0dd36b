import type { ReactNode } from 'react';

import { useToast } from '../hooks/use-toast';
import { useServices } from '../stores/app-context';
import { Button, Sheet, Text } from '../ui';

/** Android has no prompt for exact alarms, only a settings page. */
export function ExactAlarmSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { openExactAlarmSettings } = useServices().notificationScheduler;
  const showToast = useToast();

  function openSettings(): void {
    onClose();
    openExactAlarmSettings?.().catch(() =>
      showToast('Open Settings and search for “Alarms & reminders”.'),
    );
  }

  return (
    <Sheet title="Get reminders on time" onClose={onClose}>
      <Text color="textSecondary">
        Android can hold a reminder back for up to an hour. Allow “Alarms & reminders” for this app
        and it arrives on the minute.
      </Text>
      <Button label="Open settings" onPress={openSettings} />
      <Button variant="plain" label="Not now" onPress={onClose} />
    </Sheet>
  );
}
