import { addFavourites, updateAlertPreferences } from '@combat/contract';
import { mergeFighters, removeBoutResult, setEventStatus, startBout } from '@combat/contract/admin';
import { addMs, DAY_MS, type EventStatus, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { describe, expect, test } from 'vitest';

import { registerDevice, scheduleTicketSale } from '../../../../../test/support/factories/alerts';
import {
  createEventWithCard,
  createFighter,
  editSegment,
  postResult,
} from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { enqueueJob } from '../../jobs/enqueue-job';

const server = await setUpTestServer();

async function syncAlerts(eventId: string) {
  await enqueueJob(server.database, 'syncEventAlerts', { eventId });
  await server.runDueJobs();
}

async function changeStatus(eventId: string, status: EventStatus) {
  const admin = await server.createUser({ staffRole: 'admin' });
  await admin.call(setEventStatus, { params: { id: eventId }, body: { status } });
  await server.runDueJobs();
}

async function moveSegment(
  segment: { kind: string; eventId: string; broadcastAt: Date },
  offsetMs: number,
) {
  await editSegment(server, segment, {
    broadcastAt: addMs(segment.broadcastAt, offsetMs).toISOString(),
  });
  await server.runDueJobs();
}

describe('results', () => {
  test('one alert goes to each opted-in device, however often the result is posted', async () => {
    const winner = await createFighter(server, { name: 'Rui Moreira' });
    const event = await createEventWithCard(server);
    const [bout] = event.bouts;
    await server.database
      .updateTable('bouts')
      .set({ redFighterId: winner.id })
      .where('id', '=', bout.id)
      .execute();
    const device = await registerDevice(server, { guestPreferences: { results: true } });
    const newsDevice = await registerDevice(server, { guestPreferences: { news: true } });
    const editor = await server.createUser({ staffRole: 'editor' });

    await postResult(server, bout.id, { winnerId: winner.id });
    await syncAlerts(event.id);
    await postResult(server, bout.id, { winnerId: winner.id, time: '1:01' });
    await syncAlerts(event.id);
    await editor.call(removeBoutResult, { params: { id: bout.id } });
    await syncAlerts(event.id);
    await postResult(server, bout.id, { winnerId: winner.id });

    expect(await device.listPushes()).toMatchObject([
      {
        body: `Moreira by KO/TKO · R1 1:00 · ${event.name}`,
        data: { type: 'results', eventId: event.id },
      },
    ]);
    expect(await newsDevice.listPushes()).toEqual([]);
  });

  test('each change of the winner is sent as a correction, also back to the first winner', async () => {
    const [bout] = (await createEventWithCard(server)).bouts;
    const device = await registerDevice(server, { guestPreferences: { results: true } });

    for (const winnerId of [bout.redFighterId, bout.blueFighterId, bout.redFighterId]) {
      await postResult(server, bout.id, { winnerId });
      await server.runDueJobs();
    }

    const titlePrefixes = (await device.listPushes()).map(({ title }) => title.split(':')[0]);
    expect(titlePrefixes).toEqual(['Result', 'Correction', 'Correction']);
  });

  test('merging the winner into another record sends no correction', async () => {
    const [bout] = (await createEventWithCard(server)).bouts;
    const device = await registerDevice(server, { guestPreferences: { results: true } });
    const editor = await server.createUser({ staffRole: 'editor' });
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
    await server.runDueJobs();

    await editor.call(mergeFighters, {
      params: await createFighter(server),
      body: { duplicateId: bout.redFighterId },
    });
    await syncAlerts(bout.eventId);

    expect(await device.listPushes()).toHaveLength(1);
  });

  test('imported results, and results entered for a past event, send nothing', async () => {
    const device = await registerDevice(server, {
      guestPreferences: { results: true, tuneIn: true },
    });
    const importedEvent = await createEventWithCard(
      server,
      { status: 'completed' },
      { status: 'completed', method: 'draw' },
    );
    const [pastBout] = (
      await createEventWithCard(server, { startsAt: addMs(Date.now(), -3 * DAY_MS) })
    ).bouts;

    await syncAlerts(importedEvent.id);
    await postResult(server, pastBout.id, { winnerId: pastBout.redFighterId });

    expect(await device.listPushes()).toEqual([]);
  });
});

test('“your fighter is next” goes to the fighter’s opted-in fans when the bout before starts', async () => {
  const { id: eventId, bouts } = await createEventWithCard(server);
  const [mainBout, secondBout, firstBout] = bouts;
  async function registerFan(fighterId: string, fighterNext: boolean) {
    const fan = await server.createUser();
    await fan.call(addFavourites, { body: { fighterIds: [fighterId] } });
    await fan.call(updateAlertPreferences, { body: { fighterNext } });
    return registerDevice(server, { client: fan });
  }
  const device = await registerFan(secondBout.redFighterId, true);
  const optedOutDevice = await registerFan(secondBout.redFighterId, false);
  const mainBoutDevice = await registerFan(mainBout.redFighterId, true);
  const editor = await server.createUser({ staffRole: 'editor' });

  await editor.call(startBout, { params: { id: firstBout.id } });
  await server.runDueJobs();
  await postResult(server, firstBout.id, { winnerId: firstBout.redFighterId });

  expect(await device.listPushes()).toMatchObject([{ data: { type: 'fighterNext', eventId } }]);
  expect(await optedOutDevice.listPushes()).toEqual([]);
  expect(await mainBoutDevice.listPushes()).toEqual([]);
});

test('tune-in alerts follow a time change, and stop when the event is cancelled', async () => {
  const { id: eventId, segments } = await createEventWithCard(server);
  const device = await registerDevice(server, { guestPreferences: { tuneIn: true } });
  await syncAlerts(eventId);
  await moveSegment(segments[1], HOUR_MS);

  await server.advanceTime(DAY_MS);
  await server.advanceTime(2 * HOUR_MS);
  expect(await device.listPushes({ eventId })).toHaveLength(1);
  await server.advanceTime(HOUR_MS);
  await changeStatus(eventId, 'cancelled');
  await server.advanceTime(HOUR_MS);

  expect(await device.listPushes({ eventId })).toMatchObject([
    { body: 'Early prelims starting now · Subscription', data: { type: 'tuneIn' } },
    { body: 'Prelims starting now · Subscription' },
  ]);
});

describe('ticket sales', () => {
  test('one alert goes out when the first tier goes on sale, at its current time', async () => {
    const { id: eventId } = await createEventWithCard(server);
    const device = await registerDevice(server, { guestPreferences: { tickets: true } });
    const moveSale = await scheduleTicketSale(server, eventId, addMs(Date.now(), HOUR_MS));
    await scheduleTicketSale(server, eventId, addMs(Date.now(), 3 * HOUR_MS));
    await server.runDueJobs();
    await moveSale(addMs(Date.now(), 2 * HOUR_MS));
    await server.runDueJobs();

    await server.advanceTime(HOUR_MS);
    expect(await device.listPushes()).toEqual([]);
    await server.advanceTime(HOUR_MS);
    expect(await device.listPushes()).toHaveLength(1);
    await server.advanceTime(HOUR_MS);

    expect(await device.listPushes()).toMatchObject([{ data: { type: 'tickets', eventId } }]);
  });

  test('a cancelled event announces no sale', async () => {
    const { id: eventId } = await createEventWithCard(server);
    const device = await registerDevice(server, { guestPreferences: { tickets: true } });
    await scheduleTicketSale(server, eventId, addMs(Date.now(), HOUR_MS));
    await server.runDueJobs();

    await changeStatus(eventId, 'cancelled');
    await server.advanceTime(HOUR_MS);

    expect(await device.listPushes()).toEqual([]);
  });
});

test('a device with a reminder is told of each move of that segment, and of the cancellation', async () => {
  const startsAt = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 1, 10, 16));
  const event = await createEventWithCard(server, { startsAt, timeZone: 'Europe/Warsaw' });
  const [mainCard, prelims] = event.segments;
  const device = await registerDevice(server, { reminderSegmentIds: [mainCard.id] });
  const prelimsDevice = await registerDevice(server, { reminderSegmentIds: [mainCard.id] });
  await registerDevice(server, { ...prelimsDevice, reminderSegmentIds: [prelims.id] });

  await moveSegment(mainCard, 30 * MINUTE_MS);
  await syncAlerts(event.id);
  await moveSegment(mainCard, 0);
  await changeStatus(event.id, 'cancelled');

  const pushes = await device.listPushes({ type: 'timeChange', eventId: event.id });
  expect(pushes.map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Main card moved to .*10 Feb.* 21:30 CET\./),
    expect.stringMatching(/^Main card moved to .*10 Feb.* 21:00 CET\./),
    expect.stringMatching(/^Main card cancelled\./),
  ]);
  expect(await prelimsDevice.listPushes()).toHaveLength(1);
});
