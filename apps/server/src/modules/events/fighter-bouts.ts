import type * as api from '@combat/contract';
import { idSchema, timestampInputSchema } from '@combat/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import { toBoutResult } from './bout-results';

const cursorSchema = z.tuple([timestampInputSchema, z.int32(), idSchema]);

/** Within one event, such as a tournament, a lower `cardOrder` is a later bout. */
export async function listFighterBouts(
  database: Database,
  fighterId: string,
  { before, cursor, limit }: HandlerInput<typeof api.listFighterBouts>['query'],
): Promise<HandlerOutput<typeof api.listFighterBouts>> {
  const cursorKey = decodeCursor(cursor, cursorSchema);
  const opponentId = sql<string>`
    case when red_fighter_id = ${fighterId} then blue_fighter_id else red_fighter_id end
  `;
  let page = database
    .selectFrom('bouts')
    .innerJoin('events', 'events.id', 'bouts.eventId')
    .selectAll('bouts')
    .select(['events.name as eventName', 'startsAt', 'hasStartTime', 'discipline'])
    .select((bout) => [
      jsonObjectFrom(
        bout.selectFrom('fighters').select(['id', 'name', 'photoUrl']).where('id', '=', opponentId),
      ).as('opponent'),
      jsonObjectFrom(
        bout
          .selectFrom('videos')
          .select(['id', 'eventId', 'access', 'isIncludedInPpv'])
          .whereRef('boutId', '=', 'bouts.id')
          .where('isListed', '=', true)
          .where('videos.startsAt', '<=', new Date()),
      ).as('video'),
    ])
    .where(sql<boolean>`${fighterId} in (red_fighter_id, blue_fighter_id)`)
    .where('bouts.status', '<>', 'cancelled')
    .where(sql<boolean>`(bouts.status = 'completed' or events.status in ('scheduled', 'live'))`)
    .orderBy('startsAt', 'desc')
    .orderBy('cardOrder')
    .orderBy('bouts.id', 'desc')
    .limit(limit + 1);
  if (before) page = page.where('startsAt', '<', before).where('bouts.status', '=', 'completed');
  if (cursorKey) {
    page = page.where(sql<boolean>`(starts_at, -card_order, bouts.id) < (${sql.join(cursorKey)})`);
  }

  const rows = await page.execute();
  if (rows.length === 0) await assertFighterExists(database, fighterId);
  const bouts = rows.map((row) => ({ ...row, result: toBoutResult(row) }));
  return createPage(bouts, limit, (bout) => [bout.startsAt, -bout.cardOrder, bout.id]);
}

async function assertFighterExists(database: Database, fighterId: string): Promise<void> {
  await database
    .selectFrom('fighters')
    .select('id')
    .where('id', '=', fighterId)
    .executeTakeFirstOrThrow(() => createNotFoundError('fighter'));
}
