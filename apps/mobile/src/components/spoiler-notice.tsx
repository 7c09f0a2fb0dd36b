import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { useReveal } from '../hooks/use-reveal';
import { AccessoryRow, Button, Card, colors, Row, space, Text } from '../ui';

interface SpoilerNoticeProps {
  /** Says what is hidden. */
  message: string;
  /** The event that the button reveals. Without one, it opens the list of hidden events. */
  eventId?: string | null;
}

/** Stands in for content that spoiler mode hides. */
export function SpoilerNotice({ message, eventId }: SpoilerNoticeProps): ReactNode {
  const reveal = useReveal();
  const action = eventId
    ? { label: 'Reveal event', onPress: () => reveal(eventId) }
    : { label: 'Reveal…', href: '/spoilers' };
  return (
    <SpoilerCard message={message}>
      <Button variant="secondary" shape="pill" {...action} />
    </SpoilerCard>
  );
}

/** `children` are the buttons beside the message. */
export function SpoilerCard({
  message,
  children,
}: {
  message: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={{ paddingVertical: space.sm }}>
      <AccessoryRow accessory={children}>
        <Row gap="sm">
          <EyeOff aria-hidden size={18} color={colors.textSecondary} style={{ flexShrink: 0 }} />
          <Text variant="caption">{message}</Text>
        </Row>
      </AccessoryRow>
    </Card>
  );
}
