import { type Bout, type FighterSummary, getEvent } from '@combat/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { createStore } from 'zustand';

import { getQueryKey } from '../../queries/api';
import { useEvent } from '../../queries/events';
import { createQueryClient } from '../../queries/query-client';
import { AppContext, type AppContextValue } from '../../stores/app-context';
import { FightCard } from '.';

function createFighter(name: string): FighterSummary {
  const record = { wins: 0, losses: 0, draws: 0, noContests: 0 };
  const ranking = { weightClass: null, rank: null, isInterim: false };
  return { id: name, name, nickname: null, photoUrl: null, ...record, ...ranking };
}

function createBout(order: number): Bout {
  return {
    id: `bout-${order}`,
    eventId: 'event',
    segmentId: null,
    order,
    redFighterId: `Red${order}`,
    blueFighterId: `Blue${order}`,
    redFighter: createFighter(`Red${order}`),
    blueFighter: createFighter(`Blue${order}`),
    weightClass: null,
    rounds: 3,
    isTitleBout: false,
    status: 'scheduled',
    startedAt: null,
    endedAt: null,
    matchupVersion: 1,
    result: null,
  };
}

/** Every object is new, as in a parsed response. */
function createCard(openingBout: Partial<Bout>) {
  return {
    status: 'live',
    bouts: [...[1, 2, 3].map(createBout), { ...createBout(4), ...openingBout }],
  };
}

test('a live result re-renders only the row of its bout', async () => {
  const queryClient = createQueryClient();
  const queryKey = getQueryKey(getEvent, { params: { id: 'event' } }, null);
  const context = { services: {}, stores: { session: createStore(() => ({})) } } as AppContextValue;
  // A footer is not memoized, so it renders whenever its row does.
  const Footer = jest.fn((_props: { bout: Bout }) => null);
  function LiveCard() {
    return <FightCard event={useEvent('event').data!} Footer={Footer} />;
  }
  queryClient.setQueryData(queryKey, createCard({ status: 'live' }));
  renderRouter({
    index: () => (
      <AppContext value={context}>
        <QueryClientProvider client={queryClient}>
          <LiveCard />
        </QueryClientProvider>
      </AppContext>
    ),
  });
  await screen.findByText('Fighting now');
  Footer.mockClear();

  const result = { winnerId: 'Red4', method: null, methodDetail: null, round: null, time: null };
  act(() => void queryClient.setQueryData(queryKey, createCard({ status: 'completed', result })));

  await screen.findByText('Red4 wins');
  expect(Footer.mock.calls.map(([{ bout }]) => bout.id)).toEqual(['bout-4']);
});
