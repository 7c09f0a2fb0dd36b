import { randomUUID } from 'node:crypto';

import * as api from '@combat/contract';
import { MINUTE_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { publishBreakingNews, registerDevice } from '../../../../../test/support/factories/alerts';
import { postResult } from '../../../../../test/support/factories/events';
import {
  createStreamedEvent,
  createSubscriber,
} from '../../../../../test/support/factories/videos';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { HIDDEN_OUTCOME_BODY } from '../alerts/messages';

const server = await setUpTestServer();

test('simultaneous changes from several devices all apply, to their own account only', async () => {
  const [fan, otherFan] = [await server.createUser(), await server.createUser()];
  const ids = Array.from({ length: 5 }, () => randomUUID());

  await Promise.all(
    [{ isEnabled: true }, ...ids.map((id) => ({ revealedIds: [id] }))].map((body) =>
      fan.call(api.updateSpoilerSettings, { body }),
    ),
  );

  const { isEnabled, revealedIds } = await fan.call(api.getSpoilerSettings);
  expect([isEnabled, revealedIds.sort()]).toEqual([true, ids.sort()]);
  expect(await otherFan.call(api.getSpoilerSettings)).toEqual({
    isEnabled: false,
    revealedIds: [],
  });
});

test('the mode follows the change that was made last, whichever arrives last', async () => {
  const fan = await server.createUser();
  const revealedIds = [randomUUID()];
  const sendChange = (isEnabled: boolean, ageMinutes: number) =>
    fan.call(api.updateSpoilerSettings, {
      body: {
        isEnabled,
        modeChangeAgeMs: ageMinutes * MINUTE_MS,
        ...(!isEnabled && { revealedIds }),
      },
    });
  await sendChange(true, 10);

  expect(await sendChange(false, 20)).toEqual({ isEnabled: true, revealedIds });
  expect(await sendChange(false, 15)).toMatchObject({ isEnabled: true });
  expect(await sendChange(false, 5)).toMatchObject({ isEnabled: false });
});

test('a push omits an unrevealed result, for an account and for a guest, but not other news', async () => {
  const event = await createStreamedEvent(server);
  const [, hiddenBout, revealedBout] = event.bouts;
  const settings = { isEnabled: true, revealedIds: [revealedBout.id] };
  const guestPreferences = { results: true, news: true };
  const fan = await server.createUser();
  await fan.call(api.updateSpoilerSettings, { body: settings });
  const devices = [
    await registerDevice(server, { client: fan, guestPreferences }),
    await registerDevice(server, { guestPreferences, guestSpoilerSettings: settings }),
  ];

  for (const bout of [revealedBout, hiddenBout]) {
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
    await server.runDueJobs();
  }
  await publishBreakingNews(server, 'Title fight announced');

  for (const device of devices) {
    expect((await device.listPushes()).map(({ body }) => body)).toEqual([
      expect.stringContaining('by KO/TKO'),
      HIDDEN_OUTCOME_BODY,
      'Title fight announced',
    ]);
  }
});

test('an account gets no result of the event that it is watching', async () => {
  const [event, otherEvent] = [
    await createStreamedEvent(server),
    await createStreamedEvent(server),
  ];
  const fan = await createSubscriber(server);
  const phone = await registerDevice(server, { client: fan, guestPreferences: { results: true } });
  const laptop = await server.createUser({ email: fan.email });
  await laptop.call(api.createPlaybackSession, { params: event.streams[2], body: {} });

  for (const bout of [event.bouts[2], otherEvent.bouts[2]])
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
  expect(await phone.listPushes()).toMatchObject([{ data: { eventId: otherEvent.id } }]);

  await server.advanceTime(2 * MINUTE_MS);
  await postResult(server, event.bouts[1].id, { winnerId: event.bouts[1].redFighterId });
  expect(await phone.listPushes({ eventId: event.id })).toHaveLength(1);
});
