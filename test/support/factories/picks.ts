import { randomUUID } from 'node:crypto';

import { getMyStanding, savePick } from '@combat/contract';
import type { PickMethod } from '@combat/domain';

import type { TestServer, TestUser } from '../test-server';

interface PickedBout {
  id: string;
  redFighterId: string;
  blueFighterId: string | null;
}

export function submitPick(
  fan: TestUser,
  bout: PickedBout,
  corner: 'red' | 'blue' = 'red',
  method: PickMethod = 'ko_tko',
) {
  return fan.call(savePick, {
    params: { id: bout.id },
    body: { winnerId: String(bout[`${corner}FighterId`]), method },
  });
}

export function getStanding(fan: TestUser, leaderboard: { id: string }) {
  return fan.call(getMyStanding, { params: { id: leaderboard.id } });
}

async function createRecord(server: TestServer, resourceName: string, json: object) {
  const { token } = await server.createUser({ staffRole: 'editor' });
  const response = await server.fetch(`/v1/admin/${resourceName}`, { token, json });
  if (!response.ok)
    throw new Error(
      `POST ${response.url} returned status ${response.status}: ${await response.text()}`,
    );
  return (await response.json()) as { id: string; name: string; rowVersion: number };
}

export function createSeason(server: TestServer, dates: { startsOn: string; endsOn: string }) {
  return createRecord(server, 'seasons', { name: `Season ${randomUUID().slice(0, 8)}`, ...dates });
}

export function createContest(
  server: TestServer,
  values: { eventId?: string; seasonId?: string; prizeTitles?: string[] },
) {
  return createRecord(server, 'contests', {
    name: 'Card challenge',
    prizeTitles: ['Signed gloves'],
    terms: 'Adults only.',
    ...values,
  });
}
