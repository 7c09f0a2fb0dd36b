import {
  ALERT_TOPICS,
  type AlertPreferences,
  type AlertTopic,
  NOTIFICATION_TYPE_LABELS,
} from '@combat/domain';
import type { LucideIcon } from 'lucide-react-native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Radio from 'lucide-react-native/icons/radio';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';

import { QueryView } from '../../components/query-view';
import { SwitchRow } from '../../components/switch-row';
import type { PushTokenProvider } from '../../interfaces/push-token-provider';
import {
  useAlertPreferences,
  usePushPermission,
  useUpdateAlertPreferences,
} from '../../queries/alerts';
import { getErrorMessage } from '../../queries/results';
import { useServices, useUserId } from '../../stores/app-context';
import { Content, DividedCard, ListRow, Notice, Section } from '../../ui';

const TOPIC_DETAILS: Record<AlertTopic, { subtitle: string; icon: LucideIcon }> = {
  tuneIn: { subtitle: 'When each part of a card goes on air', icon: Radio },
  fighterNext: { subtitle: 'One bout before a fighter you’ve starred', icon: Star },
  results: { subtitle: 'The winner and method of every bout', icon: Trophy },
  news: { subtitle: 'Only the biggest stories', icon: Newspaper },
  tickets: { subtitle: 'The moment an event goes on sale', icon: Ticket },
};

export function TopicSettings({ provider }: { provider: PushTokenProvider }): ReactNode {
  const { openSettings } = useServices().notificationScheduler;
  const isGuest = useUserId() === null;
  const preferencesQuery = useAlertPreferences();
  const updatePreferences = useUpdateAlertPreferences();
  const permission = usePushPermission(provider);
  const [wasDenied, setWasDenied] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await permission.requestPermission();
    setWasDenied(!isGranted);
    return isGranted;
  }

  async function setTopic(topic: AlertTopic, isEnabled: boolean): Promise<void> {
    setSaveError(null);
    if (isEnabled && !permission.isGranted && !(await requestPermission())) return;
    await updatePreferences.mutateAsync({ [topic]: isEnabled });
  }

  const permissionNotice = wasDenied
    ? {
        message: 'Enable notifications in settings',
        action: openSettings && { label: 'Open settings', onPress: () => void openSettings() },
      }
    : {
        message: 'This device isn’t getting your alerts yet.',
        action: { label: 'Turn on', onPress: () => void requestPermission().catch(setSaveError) },
      };
  const hasEnabledTopic = Object.values(preferencesQuery.data ?? {}).includes(true);
  const needsPermission = permission.isGranted === false && (wasDenied || hasEnabledTopic);

  return (
    <QueryView query={preferencesQuery} width="narrow" skeletonHeights={[330]}>
      {(preferences) => (
        <Content width="narrow">
          <Section
            title="Tell me about"
            subtitle={isGuest ? 'On this device' : 'On every phone where you’re signed in'}
          >
            {needsPermission && <Notice tone="warning" {...permissionNotice} />}
            <TopicList
              preferences={preferences}
              isGuest={isGuest}
              onChange={(topic, isEnabled) => void setTopic(topic, isEnabled).catch(setSaveError)}
            />
            {saveError !== null && <Notice tone="error" message={getErrorMessage(saveError)} />}
          </Section>
        </Content>
      )}
    </QueryView>
  );
}

interface TopicListProps {
  preferences: AlertPreferences;
  isGuest: boolean;
  onChange: (topic: AlertTopic, isEnabled: boolean) => void;
}

function TopicList({ preferences, isGuest, onChange }: TopicListProps): ReactNode {
  return (
    <DividedCard style={{ paddingVertical: 0 }}>
      {ALERT_TOPICS.map((topic) => {
        const row = { title: NOTIFICATION_TYPE_LABELS[topic], ...TOPIC_DETAILS[topic] };
        return isGuest && topic === 'fighterNext' ? (
          <ListRow
            key={topic}
            {...row}
            subtitle="Sign in to follow your favourites"
            href="/sign-in"
          />
        ) : (
          <SwitchRow
            key={topic}
            {...row}
            value={preferences[topic]}
            onValueChange={(isEnabled) => onChange(topic, isEnabled)}
          />
        );
      })}
    </DividedCard>
  );
}
