import { CALENDAR_FEED_PATH } from '@combat/contract';
import { setStringAsync } from 'expo-clipboard';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useOpenCalendar } from '../../hooks/use-open-calendar';
import { useToast } from '../../hooks/use-toast';
import { useServices } from '../../stores/app-context';
import { Column, ListRow, Sheet, Text } from '../../ui';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

export function CalendarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const openCalendar = useOpenCalendar();
  const showToast = useToast();
  const feedUrl = useServices().apiUrl + CALENDAR_FEED_PATH;
  // This scheme makes a calendar app subscribe to the feed, where https would import it once.
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');

  function subscribeToFeed(url: string): void {
    onClose();
    openCalendar(url);
  }

  async function copyFeedUrl(): Promise<void> {
    const isCopied = await setStringAsync(feedUrl);
    onClose();
    showToast(isCopied ? 'Calendar link copied' : feedUrl);
  }

  return (
    <Sheet title="Every event in your calendar" onClose={onClose}>
      <Text color="textSecondary">
        It’s free. New cards, time changes and cancellations arrive by themselves.
      </Text>
      <Column>
        {Platform.OS !== 'android' && (
          <ListRow
            title="Apple Calendar or Outlook"
            icon={CalendarPlus}
            onPress={() => subscribeToFeed(webcalUrl)}
          />
        )}
        <ListRow
          title="Google Calendar"
          icon={CalendarPlus}
          onPress={() => subscribeToFeed(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl))}
        />
        <ListRow
          title="Copy the link"
          subtitle="For any other calendar app"
          icon={Copy}
          onPress={() => void copyFeedUrl()}
        />
      </Column>
    </Sheet>
  );
}
