import type { TicketOrder } from '@combat/contract';
import { formatEventLocation } from '@combat/domain';
import type { ReactNode } from 'react';

import { Poster } from '../../components/poster';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { radii, space, Text } from '../../ui';

export function EventBanner({ event }: { event: TicketOrder['event'] }): ReactNode {
  const { formatDate, formatDateTime } = useDateFormatter();
  return (
    <Poster
      url={event.imageUrl}
      variant="medium"
      hasScrim
      style={{ minHeight: 150, padding: space.lg, paddingTop: space.xxl, borderRadius: radii.lg }}
    >
      <Text variant="heading">{event.name}</Text>
      <Text variant="caption">
        {event.hasStartTime ? formatDateTime(event.startsAt) : formatDate(event.startsAt, 'UTC')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatEventLocation(event)}
      </Text>
    </Poster>
  );
}
