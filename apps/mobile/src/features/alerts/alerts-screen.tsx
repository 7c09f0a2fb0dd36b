import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '../../components/screen';
import { useServices } from '../../stores/app-context';
import { Content, Notice } from '../../ui';
import { ReminderList } from './reminder-list';
import { TopicSettings } from './topic-settings';

export function AlertsScreen(): ReactNode {
  const { pushTokenProvider } = useServices();
  return (
    <Screen title="Alerts" width="narrow">
      <ScreenScrollView>
        {pushTokenProvider ? (
          <TopicSettings provider={pushTokenProvider} />
        ) : (
          <Content width="narrow">
            <Notice message="Alerts need the phone app. Get it for iPhone or Android to hear about start times, results, breaking news and ticket sales." />
          </Content>
        )}
        <ReminderList />
      </ScreenScrollView>
    </Screen>
  );
}
