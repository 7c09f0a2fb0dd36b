import { brand } from '@combat/domain';
import { expect, test } from 'vitest';

import { createEventWithCard } from '../../../../../../test/support/factories/events';
import { importFile } from '../../../../../../test/support/factories/imports';
import { setUpTestServer } from '../../../../../../test/support/server-fixture';

const server = await setUpTestServer();

function selectEvents(name: string) {
  return server.database
    .selectFrom('events')
    .innerJoin('promotions', 'promotions.id', 'events.promotionId')
    .selectAll('events')
    .select('promotions.name as promotion')
    .where('events.name', '=', name)
    .orderBy('startsAt')
    .execute();
}

test('a past event is completed, and a future one is scheduled', async () => {
  const lines = [
    'name,startsAt,promotion',
    'Summer Night,"July 4, 1997",',
    'Summer Night,2190-07-04T21:00+02:00,North League',
  ];

  await importFile(server, 'events', lines);

  expect(await selectEvents('Summer Night')).toMatchObject([
    {
      status: 'completed',
      hasStartTime: false,
      startsAt: new Date('1997-07-04T12:00Z'),
      promotion: brand.name,
    },
    {
      status: 'scheduled',
      hasStartTime: true,
      startsAt: new Date('2190-07-04T19:00Z'),
      promotion: 'North League',
    },
  ]);
  expect(await importFile(server, 'events', lines)).toMatchObject({ unchangedCount: 2 });
});

test('another date moves the event, and the same date keeps its start time', async () => {
  await importFile(server, 'events', ['name,startsAt,city', 'Postponed Night,2190-03-01,Porto']);

  await importFile(server, 'events', ['name,startsAt', 'Postponed Night,2190-04-01 20:00']);
  await importFile(server, 'events', ['name,startsAt', 'Postponed Night,2190-04-01']);

  expect(await selectEvents('Postponed Night')).toMatchObject([
    { startsAt: new Date('2190-04-01T20:00Z'), city: 'Porto' },
  ]);
});

test('an event with broadcast times keeps its status and cannot be moved', async () => {
  const { name } = await createEventWithCard(server, {
    startsAt: new Date('2020-05-10T02:00Z'),
    timeZone: 'America/New_York',
    status: 'cancelled',
  });

  await importFile(server, 'events', ['name,startsAt,venue', `${name},2020-05-09,Garden Arena`]);
  const report = await importFile(server, 'events', ['name,startsAt', `${name},2020-06-01`]);

  expect(await selectEvents(name)).toMatchObject([{ venue: 'Garden Arena', status: 'cancelled' }]);
  expect(report.invalidRows).toMatchObject([
    { column: 'startsAt', cause: expect.stringContaining('event editor') },
  ]);
});
