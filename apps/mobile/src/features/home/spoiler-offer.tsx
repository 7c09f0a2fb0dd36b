import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { SpoilerCard } from '../../components/spoiler-notice';
import { useAppStore } from '../../stores/app-context';
import { Button, IconButton, space } from '../../ui';

/** Renders nothing once the fan has answered it or used spoiler mode. */
export function SpoilerOffer(): ReactNode {
  const { hasAnsweredOffer, changeSettings, dismissOffer } = useAppStore(
    'spoilers',
    (state) => state,
  );
  if (hasAnsweredOffer) return null;
  return (
    <SpoilerCard message="Catching up later? Hide the winners.">
      <Button
        variant="secondary"
        shape="pill"
        label="Turn on"
        aria-label="Turn on spoiler mode"
        onPress={() => changeSettings({ isEnabled: true })}
      />
      <IconButton
        icon={X}
        label="No thanks"
        color="textSecondary"
        onPress={dismissOffer}
        style={{ marginHorizontal: -space.sm }}
      />
    </SpoilerCard>
  );
}
