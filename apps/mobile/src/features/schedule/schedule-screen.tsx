import type { EventPeriod } from '@combat/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { type ReactNode, useState } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { useEvents } from '../../queries/events';
import { Button, Content, SegmentedControl, space, useIsStacked } from '../../ui';
import { CalendarSheet } from './calendar-sheet';
import { EventCard } from './event-card';

const PERIOD_OPTIONS: { value: EventPeriod; label: string }[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES = {
  upcoming: {
    title: 'No upcoming events',
    message: 'Subscribe to the calendar to get the next card as soon as it’s announced.',
  },
  past: { title: 'No past events', message: 'Results appear here after the first event.' },
};

export function ScheduleScreen(): ReactNode {
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [isCalendarSheetOpen, setIsCalendarSheetOpen] = useState(false);
  const isStacked = useIsStacked();
  const eventsQuery = useEvents(period);
  return (
    <Screen
      title="Schedule"
      navigation="none"
      actions={
        <Button
          label="Calendar"
          aria-label="Subscribe to the calendar"
          icon={CalendarSync}
          variant="secondary"
          shape="pill"
          onPress={() => setIsCalendarSheetOpen(true)}
          style={{ marginRight: space.sm }}
        />
      }
    >
      <Content style={{ paddingBottom: space.md }}>
        <SegmentedControl
          label="Events"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      </Content>
      <QueryList
        key={period}
        query={eventsQuery}
        getKey={(event) => event.id}
        renderItem={(event) => (
          <EventCard event={event} isCompact={period === 'past' && !isStacked} />
        )}
        empty={{ icon: CalendarDays, ...EMPTY_STATES[period] }}
        minColumnWidth={340}
        rowGap="lg"
        skeletonHeights={[320, 320]}
      />
      {isCalendarSheetOpen && <CalendarSheet onClose={() => setIsCalendarSheetOpen(false)} />}
    </Screen>
  );
}
