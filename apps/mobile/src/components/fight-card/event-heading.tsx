import type { EventSummary } from '@combat/contract';
import {
  DISCIPLINE_LABELS,
  EVENT_STATUS_LABELS,
  formatBoutClass,
  formatEventLocation,
  getEventTitles,
  joinDetails,
} from '@combat/domain';
import type { ReactNode } from 'react';

import { formatEventDate, formatEventStart } from '../../formatting/event-start';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { Badge, Column, FittedText, type FittedTextProps, Text } from '../../ui';

/** An event's badge, titles, date and venue. The other props apply to the headline. */
export function EventHeading({
  event,
  ...props
}: Omit<FittedTextProps, 'children'> & { event: EventSummary }): ReactNode {
  const formatter = useDateFormatter();
  const { status, mainBout, discipline } = event;
  const { overline, headline } = getEventTitles(event);
  const disciplineLabel = DISCIPLINE_LABELS[discipline];
  const caption = joinDetails(
    overline,
    discipline !== 'mma' && !event.name.includes(disciplineLabel) && disciplineLabel,
    mainBout?.isTitleBout && formatBoutClass(mainBout),
  );
  // Segments show their own times.
  const formatStart = event.segments.length > 0 ? formatEventDate : formatEventStart;
  return (
    <Column gap="xs">
      {(status === 'live' || status === 'cancelled') && (
        <Badge label={EVENT_STATUS_LABELS[status]} tone={status === 'live' ? 'live' : 'neutral'} />
      )}
      <Column>
        {caption !== '' && (
          <Text variant="label" color={mainBout?.isTitleBout ? 'gold' : 'text'}>
            {caption}
          </Text>
        )}
        <FittedText {...props}>{headline}</FittedText>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatStart(event, formatter), formatEventLocation(event))}
        </Text>
      </Column>
    </Column>
  );
}
