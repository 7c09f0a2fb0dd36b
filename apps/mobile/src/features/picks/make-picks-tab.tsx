import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { QueryView } from '../../components/query-view';
import { ScreenScrollView } from '../../components/screen';
import { usePickGame } from '../../queries/picks';
import { ChipRow, Content, MessageView, space } from '../../ui';
import { PickFormSections } from './pick-form-sections';
import { PrizesLink } from './prizes-link';
import type { PickForm } from './use-pick-form';

interface MakePicksTabProps {
  eventId: string | undefined;
  form: PickForm;
}

export function MakePicksTab({ eventId, form }: MakePicksTabProps): ReactNode {
  const router = useRouter();
  const game = usePickGame();
  const openEvents = game.data?.openEvents ?? [];

  function selectEvent(id: string): void {
    if (id !== eventId) form.warnAboutDrafts();
    router.setParams({ eventId: id });
  }

  if (eventId === undefined) {
    return (
      <QueryView query={game}>
        {() => (
          <MessageView
            icon={CalendarClock}
            title="No events to pick"
            message="Picks open as soon as the next fight card is announced."
            action={{ label: 'See the schedule', href: '/schedule' }}
          />
        )}
      </QueryView>
    );
  }
  return (
    <ScreenScrollView contentContainerStyle={{ gap: space.sm }}>
      {openEvents.some((event) => event.id !== eventId) && (
        <ChipRow
          label="Event"
          options={openEvents.map(({ id, name }) => ({ value: id, label: name }))}
          value={eventId}
          onChange={selectEvent}
        />
      )}
      <QueryView query={form.query} skeletonHeights={[40, 150, 150, 150]}>
        {(data) => <PickFormSections {...data} form={form} />}
      </QueryView>
      <Content>
        <PrizesLink leaderboardId={eventId} />
      </Content>
    </ScreenScrollView>
  );
}
