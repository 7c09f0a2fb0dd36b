import type { OutcomeScope } from '@combat/domain';

import type { Database } from '../../database/connection';
import { findPublishedArticle } from '../news';
import { listSpoilerEvents, type SpoilerEventRow } from '../spoilers';
import type { Alert } from './alert-queue';

/** The recent outcomes that the alert gives away. */
export async function listAlertOutcomes(
  database: Database,
  { type, subjectId }: Pick<Alert, 'type' | 'subjectId'>,
): Promise<OutcomeScope[]> {
  if (type !== 'results' && type !== 'news' && type !== 'prize') return [];
  const events = await listSpoilerEvents(database, new Date());
  switch (type) {
    case 'results':
      return events
        .filter(({ bouts }) => bouts.some(({ id }) => id === subjectId))
        .map((event) => ({ ...getEventScope(event), boutIds: [subjectId] }));
    case 'news': {
      const article = await findPublishedArticle(database, subjectId);
      return events
        .filter(({ id }) => article?.containsResults && id === article.eventId)
        .map(getEventScope);
    }
    case 'prize': {
      const eventId = await findPrizeEventId(database, subjectId);
      return events
        .filter(({ id, hasStarted }) => (eventId ? id === eventId : hasStarted))
        .map(getEventScope);
    }
  }
}

function getEventScope({ id, startsAt, bouts }: SpoilerEventRow): OutcomeScope {
  return { eventId: id, startsAt, boutIds: bouts.map((bout) => bout.id) };
}

/** Undefined for a season's prize. */
async function findPrizeEventId(database: Database, prizeId: string): Promise<string | undefined> {
  const contest = await database
    .selectFrom('prizeAwards')
    .innerJoin('contests', 'contests.id', 'contestId')
    .select('eventId')
    .where('prizeAwards.id', '=', prizeId)
    .executeTakeFirst();
  return contest?.eventId ?? undefined;
}
