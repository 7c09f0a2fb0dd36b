import type { SpoilerEvent } from '@combat/contract';
import { SPOILER_WINDOW_DAYS } from '@combat/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from '../../components/screen';
import { SwitchRow } from '../../components/switch-row';
import { formatEventDate } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useReveal } from '../../hooks/use-reveal';
import { useHiddenOutcomes } from '../../queries/spoilers';
import { useAppStore, useUserId } from '../../stores/app-context';
import {
  AccessoryRow,
  Button,
  Card,
  Content,
  Section,
  sizes,
  space,
  Text,
  Touchable,
} from '../../ui';

export function SpoilersScreen(): ReactNode {
  const { settings, unsentChanges, changeSettings } = useAppStore('spoilers', (state) => state);
  const isGuest = useUserId() === null;
  const hiddenEvents = useHiddenOutcomes()?.listEvents() ?? [];
  const accountNote = unsentChanges
    ? 'Saved on this device. Your other devices follow as soon as we reach your account.'
    : 'Applies on every device where you’re signed in.';
  return (
    <Screen title="Spoiler mode" width="narrow">
      <ScreenScrollView>
        <Content width="narrow" gap="md">
          <Card style={{ paddingVertical: space.xs }}>
            <SwitchRow
              icon={EyeOff}
              title="Hide results"
              subtitle={`For ${SPOILER_WINDOW_DAYS} days after each event`}
              value={settings.isEnabled}
              onValueChange={(isEnabled) => changeSettings({ isEnabled })}
            />
          </Card>
          <Text color="textSecondary">
            Winners, new records and rankings, reports, photos, pick points and video lengths stay
            hidden until you watch a fight or reveal it. Alerts don’t say who won.
          </Text>
          <Text variant="caption" color="textSecondary">
            {isGuest ? 'Sign in to use this on all your devices.' : accountNote}
          </Text>
        </Content>
        {hiddenEvents.length > 0 && (
          <Content width="narrow">
            <Section title="Hidden events">
              {hiddenEvents.map((event) => (
                <HiddenEventRow key={event.id} event={event} />
              ))}
            </Section>
          </Content>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function HiddenEventRow({ event }: { event: SpoilerEvent }): ReactNode {
  const formatter = useDateFormatter();
  const reveal = useReveal();
  return (
    <Card>
      <AccessoryRow
        accessory={
          <Button
            variant="secondary"
            shape="pill"
            label="Reveal"
            aria-label={`Reveal ${event.name}`}
            onPress={() => reveal(event.id)}
          />
        }
      >
        <Touchable href={`/events/${event.id}`} style={{ minHeight: sizes.touchTarget }}>
          <Text variant="bodyStrong">{event.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatEventDate(event, formatter)}
          </Text>
        </Touchable>
      </AccessoryRow>
    </Card>
  );
}
