import { type Bout, type FightEvent, getEventCalendarPath } from '@combat/contract';
import { groupCardBySegment, isEventOver } from '@combat/domain';
import { useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EventHeading } from '../../components/fight-card';
import { Poster } from '../../components/poster';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SpoilerNotice } from '../../components/spoiler-notice';
import { useOpenCalendar } from '../../hooks/use-open-calendar';
import { useShareLink } from '../../hooks/use-share-link';
import { useEvent } from '../../queries/events';
import { useIsOnline } from '../../queries/online-status';
import type { Masked } from '../../queries/spoilers';
import { useServices } from '../../stores/app-context';
import { Content, IconButton, MessageView, useContentLayout } from '../../ui';
import { CardSection } from './card-section';
import { EventActions } from './event-actions';
import { EventVideos } from './event-videos';

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEvent(id);
  return (
    <Screen
      title={eventQuery.data?.name ?? 'Event'}
      isHeaderFloating
      actions={eventQuery.data && <HeaderActions event={eventQuery.data} />}
    >
      <QueryView query={eventQuery} skeletonHeights={[250, 48, 88, 88, 88]}>
        {(event) => (
          <ScreenScrollView>
            <EventHero event={event} />
            <Content gap="lg">
              <EventActions event={event} />
              {event.bouts.some((bout: Masked<Bout>) => bout.isHidden) && (
                <SpoilerNotice message="Spoiler mode is hiding results." eventId={event.id} />
              )}
              {groupCardBySegment(event).map((section) => (
                <CardSection key={section.segment?.id ?? 'unassigned'} event={event} {...section} />
              ))}
              {event.bouts.length + event.segments.length === 0 && (
                <MessageView
                  icon={Swords}
                  title="No bouts yet"
                  message="The fight card appears here as soon as it’s announced."
                />
              )}
            </Content>
            <EventVideos eventId={event.id} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function HeaderActions({ event }: { event: FightEvent }): ReactNode {
  const { apiUrl } = useServices();
  const openCalendar = useOpenCalendar();
  const isOnline = useIsOnline();
  const shareLink = useShareLink();
  return (
    <>
      <IconButton
        icon={Share}
        label="Share"
        hasBackdrop
        onPress={() => shareLink(event.name, `/events/${event.id}`)}
      />
      {!isEventOver(event) && (
        <IconButton
          icon={CalendarPlus}
          label="Add to calendar"
          hasBackdrop
          disabled={!isOnline}
          onPress={() => openCalendar(apiUrl + getEventCalendarPath(event.id))}
        />
      )}
    </>
  );
}

function EventHero({ event }: { event: FightEvent }): ReactNode {
  const insets = useSafeAreaInsets();
  const { isWide } = useContentLayout();
  return (
    <Poster
      url={event.imageUrl}
      variant={isWide ? 'full' : 'medium'}
      hasScrim
      style={{ paddingTop: insets.top + (isWide ? 300 : 176) }}
    >
      <Content>
        <EventHeading
          event={event}
          role="heading"
          aria-level={1}
          variant={isWide ? 'hero' : 'display'}
        />
      </Content>
    </Poster>
  );
}
