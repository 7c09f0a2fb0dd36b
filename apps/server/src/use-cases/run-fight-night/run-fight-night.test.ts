import { getMyPoints } from '@combat/contract';
import * as api from '@combat/contract/admin';
import { type EventStatus, findNextBout, formatRecord, MINUTE_MS } from '@combat/domain';
import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createEventWithCard,
  fetchEvent,
  postResult,
} from '../../../../../test/support/factories/events';
import { submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

function setStatus({ id }: { id: string }, status: EventStatus) {
  return editor.call(api.setEventStatus, { params: { id }, body: { status } });
}

function startBout({ id }: { id: string }) {
  return editor.call(api.startBout, { params: { id } });
}

test('undoing each step of a fight night restores the card as it was, with a higher version', async () => {
  const event = await createEventWithCard(server);
  const bout = event.bouts[2]!;
  const boutInput = { params: { id: bout.id } };
  const segmentInput = { params: { id: bout.segmentId! } };
  const steps = [
    [() => setStatus(event, 'live'), () => setStatus(event, 'scheduled')],
    [
      () => editor.call(api.startSegment, segmentInput),
      () => editor.call(api.undoSegmentStart, segmentInput),
    ],
    [() => startBout(bout), () => editor.call(api.undoBoutStart, boutInput)],
    [
      () => postResult(server, bout.id, { winnerId: bout.redFighterId }),
      () => editor.call(api.removeBoutResult, boutInput),
    ],
    [() => setStatus(event, 'completed'), () => setStatus(event, 'live')],
  ] as const;
  // The first write creates the segments' streams.
  await setStatus(event, 'scheduled');

  for (const [applyStep, undoStep] of steps) {
    const { version, ...cardBefore } = await fetchEvent(server, event.id);
    await applyStep();
    expect(await fetchEvent(server, event.id)).not.toMatchObject(cardBefore);
    await undoStep();
    expect(await fetchEvent(server, event.id)).toEqual({ ...cardBefore, version: version + 2 });
    await applyStep();
  }
});

test('one of several simultaneous bout starts succeeds, and starts its segment and event', async () => {
  const event = await createEventWithCard(server);
  await Promise.allSettled(event.bouts.map(startBout));

  const { status, segments, bouts } = await fetchEvent(server, event.id);
  const liveBouts = bouts.filter((bout) => bout.status === 'live');
  expect([status, liveBouts.length]).toEqual(['live', 1]);
  expect(segments.filter(({ startedAt }) => startedAt)).toMatchObject([
    { id: liveBouts[0]!.segmentId },
  ]);
  await expect(setStatus(event, 'completed')).rejects.toThrow('A bout is in progress');
});

test('a correction or a removal recomputes records and points, and a repeat changes nothing', async () => {
  const event = await createEventWithCard(server);
  const { id, redFighterId, blueFighterId } = event.bouts[0]!;
  const fan = await server.createUser();
  await submitPick(fan, event.bouts[0]!, 'red', 'submission');
  async function getRedRecordAndPoints() {
    await server.runDueJobs();
    const { redFighter } = (await fetchEvent(server, event.id)).bouts[0]!;
    return [formatRecord(redFighter), (await fan.call(getMyPoints)).totalPoints];
  }

  const result = { winnerId: redFighterId, method: 'submission', round: 2, time: '3:41' } as const;
  const bout = await postResult(server, id, result);
  expect(bout).toMatchObject({ status: 'completed', result });
  await server.advanceTime(MINUTE_MS);
  expect(await postResult(server, id, result)).toEqual(bout);
  expect(await getRedRecordAndPoints()).toEqual(['1-0-0', 15]);

  await postResult(server, id, { winnerId: redFighterId, method: 'disqualification' });
  expect(await getRedRecordAndPoints()).toEqual(['1-0-0', 10]);
  await postResult(server, id, { winnerId: blueFighterId, method: null, round: null, time: null });
  expect(await getRedRecordAndPoints()).toEqual(['0-1-0', 0]);
  await postResult(server, id, { method: 'no_contest' });
  expect(await getRedRecordAndPoints()).toEqual(['0-0-0 (1 NC)', 0]);
  await editor.call(api.removeBoutResult, { params: { id } });
  expect(await getRedRecordAndPoints()).toEqual(['0-0-0', 0]);
});

test('of two different results that are posted at once, one is saved and the other is refused', async () => {
  const event = await createEventWithCard(server);
  const { id, redFighterId, blueFighterId } = event.bouts[0]!;

  const responses = await Promise.allSettled(
    [redFighterId, blueFighterId].map((winnerId) =>
      postResult(server, id, { winnerId, expectedResult: null }),
    ),
  );

  const { result } = (await fetchEvent(server, event.id)).bouts[0]!;
  expect(sortBy(responses, ['status'])).toMatchObject([
    { value: { result } },
    { reason: { status: 409, code: 'edit_conflict' } },
  ]);
  expect(await postResult(server, id, { ...result, expectedResult: null })).toMatchObject({
    result,
  });
});

test('a correction or a removal is refused when the result that it read is out of date', async () => {
  const event = await createEventWithCard(server);
  const { id, redFighterId: winnerId } = event.bouts[0]!;
  const removeResult = (expectedResult: api.BoutResultInput) =>
    editor.call(api.removeBoutResult, { params: { id }, body: { expectedResult } });
  const { result: expectedResult } = await postResult(server, id, { winnerId });
  const { result: correctedResult } = await postResult(server, id, {
    winnerId,
    round: 2,
    expectedResult,
  });

  await expect(postResult(server, id, { winnerId, round: 3, expectedResult })).rejects.toThrow(
    'Someone else changed this result',
  );
  await expect(removeResult(expectedResult)).rejects.toThrow('Someone else changed this result');

  await removeResult(correctedResult);
  expect((await fetchEvent(server, event.id)).bouts[0]!.result).toBeNull();
});

test('an editor undoes the early start of a pay-per-view at once, and later only an admin does', async () => {
  const event = await createEventWithCard(server);
  const input = { params: { id: event.segments[0]!.id } };
  await editor.call(api.startSegment, input);
  await editor.call(api.undoSegmentStart, input);
  await editor.call(api.startSegment, input);

  await server.advanceTime(MINUTE_MS);

  await expect(editor.call(api.undoSegmentStart, input)).rejects.toMatchObject({ status: 403 });
  const admin = await server.createUser({ staffRole: 'admin' });
  await admin.call(api.undoSegmentStart, input);
  expect((await fetchEvent(server, event.id)).segments.at(-1)).toMatchObject({
    channel: 'ppv',
    startedAt: null,
  });
});

test('removing an earlier result keeps the bout’s times and the running order', async () => {
  const event = await createEventWithCard(server);
  const [lastBout, secondBout, firstBout] = event.bouts;
  await startBout(firstBout!);
  const { startedAt, endedAt } = await postResult(server, firstBout!.id, { method: 'draw' });
  await startBout(secondBout!);
  await editor.call(api.removeBoutResult, { params: { id: firstBout!.id } });

  const { bouts } = await fetchEvent(server, event.id);
  expect(bouts.map(({ status }) => status)).toEqual(['scheduled', 'live', 'scheduled']);
  expect(findNextBout(bouts)?.id).toBe(lastBout!.id);
  expect(await postResult(server, firstBout!.id, { method: 'draw' })).toMatchObject({
    startedAt,
    endedAt,
  });
});

test('an impossible result is refused with the name of its field', async () => {
  const [bout, otherBout] = (await createEventWithCard(server)).bouts;
  const winnerId = bout!.redFighterId;
  for (const [field, result] of [
    ['winnerId', { winnerId: otherBout!.redFighterId }],
    ['winnerId', { winnerId, method: 'draw' }],
    ['winnerId', { method: 'decision' }],
    ['round', { winnerId, round: 4 }],
    ['time', { winnerId, time: '3:60' }],
  ] as const) {
    await expect(postResult(server, bout!.id, result)).rejects.toThrow(`${field}: `);
  }
});

test.each([
  ['The event is cancelled', { status: 'cancelled' }, {}],
  ['The bout is cancelled', {}, { status: 'cancelled' }],
  ['The bout has no opponent', {}, { blueFighterId: null }],
] as const)('a start or a result is refused with “%s”', async (message, values, boutValues) => {
  const [bout] = (await createEventWithCard(server, values, boutValues)).bouts;
  await expect(startBout(bout!)).rejects.toThrow(message);
  await expect(postResult(server, bout!.id, { method: 'draw' })).rejects.toThrow(message);
});
