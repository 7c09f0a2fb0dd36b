import type { PickWindowInput, ResultMethod, ScorableBout } from '@combat/domain';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';

/** A bout with every field that decides its pick window and the points of its picks. */
export type PickableBout = PickWindowInput &
  ScorableBout & {
    boutId: string;
    eventId: string;
    redFighterId: string;
    lockId: string | null;
    result: { winnerId: string | null; method: ResultMethod | null } | null;
  };

export function selectPickableBouts(
  database: Database,
): SelectQueryBuilder<DB, 'bouts' | 'events', PickableBout> {
  return database
    .selectFrom('bouts')
    .innerJoin('events', 'events.id', 'bouts.eventId')
    .select((builder) => {
      const lock = builder.selectFrom('pickLocks').whereRef('pickLocks.boutId', '=', 'bouts.id');
      const segment = builder
        .selectFrom('segments')
        .whereRef('segments.id', '=', 'bouts.segmentId');
      return [
        'bouts.id as boutId',
        'bouts.eventId',
        'bouts.status',
        'bouts.redFighterId',
        'bouts.blueFighterId',
        'bouts.matchupVersion',
        'events.status as eventStatus',
        'events.startsAt',
        'events.hasStartTime',
        segment.select('segments.broadcastAt').as('broadcastAt'),
        sql<Date | null>`least(bouts.started_at, ${segment.select('segments.startedAt')})`.as(
          'startedAt',
        ),
        lock.select('pickLocks.id').as('lockId'),
        lock.select('pickLocks.lockedAt').as('lockedAt'),
        sql<PickableBout['result']>`
          case when bouts.status = 'completed'
          then json_build_object('winner_id', bouts.winner_id, 'method', bouts.method) end
        `.as('result'),
      ];
    });
}

export function listPickableBouts(database: Database, eventId: string): Promise<PickableBout[]> {
  return selectPickableBouts(database).where('bouts.eventId', '=', eventId).execute();
}
