import { ApiError, type PickInput } from '@combat/contract';
import { getPickWindow } from '@combat/domain';
import { sql } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Database } from '../../database/connection';
import { createFieldError } from '../../http/errors';
import { filterEventsWithPicks } from './card-changes';
import { acquireBout, scheduleNextLock } from './pick-locks';
import type { PickableBout } from './pickable-bouts';
import { createEmptyScores } from './scores';

const CONFLICT_MESSAGES = {
  locked: 'Picks for this bout are locked.',
  cancelled: 'This bout has been cancelled.',
  unannounced: 'Picks open when the opponent and the start time are announced.',
};

export function savePick(
  database: Database,
  userId: string,
  boutId: string,
  input: PickInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const bout = await acquireBout(transaction, boutId, 'shared');
    // Read after the lock is held: the request may have waited past the lock time.
    const pickedAt = new Date();
    assertPickAllowed(bout, input, pickedAt);
    // Repeating a pick keeps its time, which breaks ties for prizes.
    await sql`
      insert into picks (user_id, bout_id, matchup_version, winner_id, method, picked_at)
      values (${userId}, ${boutId}, ${bout.matchupVersion}, ${input.winnerId}, ${input.method}, ${pickedAt})
      on conflict (user_id, bout_id) do update
      set (matchup_version, winner_id, method, picked_at)
        = (excluded.matchup_version, excluded.winner_id, excluded.method, excluded.picked_at)
      where (picks.matchup_version, picks.winner_id, picks.method)
        <> (excluded.matchup_version, excluded.winner_id, excluded.method)
    `.execute(transaction);
    // An import schedules no lock for an event without picks.
    const isFirstPick = (await filterEventsWithPicks(transaction, [bout.eventId])).length === 0;
    if (isFirstPick) await scheduleNextLock(transaction, bout.eventId);
    await createEmptyScores(transaction, userId, bout.eventId);
    await publishUserChange(transaction, userId, ['my-picks']);
  });
}

function assertPickAllowed(bout: PickableBout, input: PickInput, now: Date): void {
  const { status } = getPickWindow(bout, now);
  if (status !== 'open') throw new ApiError(409, `bout_${status}`, CONFLICT_MESSAGES[status]);
  if (input.matchupVersion !== undefined && input.matchupVersion !== bout.matchupVersion)
    throw new ApiError(409, 'matchup_changed', 'A fighter in this bout was replaced. Pick again.');
  if (input.winnerId !== bout.redFighterId && input.winnerId !== bout.blueFighterId)
    throw createFieldError('winnerId', 'Pick one of the two fighters in this bout.');
}
