import type { TicketOrder } from '@combat/contract';
import { formatEventLocation } from '@combat/domain';
import type { ReactNode } from 'react';

import { Poster } from '../../components/poster';
import { formatEventStart } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { FittedText, radii, space, Text } from '../../ui';

export function TicketBanner({ event }: { event: TicketOrder['event'] }): ReactNode {
  const formatter = useDateFormatter();
  return (
    <Poster
      url={event.imageUrl}
      variant="medium"
      hasScrim
      style={{ padding: space.lg, paddingTop: '26%', borderRadius: radii.lg }}
    >
      <FittedText variant="heading">{event.name}</FittedText>
      <Text variant="caption">{formatEventStart(event, formatter)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatEventLocation(event)}
      </Text>
    </Poster>
  );
}
