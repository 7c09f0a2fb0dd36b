import {
  addMs,
  DAY_MS,
  type EventStatus,
  getDateOnlyInstant,
  hasPassed,
  MINUTE_MS,
} from '@combat/domain';
import type { Events, Segments } from '@combat/server/database/generated-types';
import { enqueueJob } from '@combat/server/jobs/enqueue-job';
import { TZDate } from '@date-fns/tz';
import { kebabCase, snakeCase, sumBy } from 'es-toolkit';
import { type Selectable, sql } from 'kysely';

import type { DemoSeed } from '../demo-seed';
import { getCyclicItem } from '../random';
import { isWomensDivision } from '../seed-fighters/roster';
import { createBoutRows } from './bout-rows';
import { createMatchups } from './matchmaking';
import { BROADCASTER_NAME, HOSTS, LIVE_ELAPSED_MINUTES, type Series } from './series';

const LOCAL_START_HOUR = 18;
const START_TIME_STEP_MS = 5 * MINUTE_MS;
const LIBRARY_RELEASE_DELAY_MS = 30 * DAY_MS;

export interface EventPlan {
  series: Series;
  status: EventStatus;
  /** From today. */
  dayOffset: number;
  /** The default is a full card. */
  boutCount?: number;
  /** Just announced: it has no start time and no segments, and its last bout has no opponent. */
  isDateOnly?: boolean;
}

/** Inserts the next event of the plan's series with its card, and returns its id. */
export async function insertDemoEvent(seed: DemoSeed, plan: EventPlan): Promise<string> {
  const { transaction, artwork, now } = seed;
  const { series, status, isDateOnly = false } = plan;
  const eventNumber = await getNextEventNumber(seed, series);
  const host = getCyclicItem(HOSTS, eventNumber);
  const name = `${series.name} ${eventNumber}`;
  const startsAt = getStartTime(plan, now, host.timeZone);
  const isPpv = series.segments.some(({ channel }) => channel === 'ppv');
  const matchups = await createMatchups(transaction, {
    discipline: series.discipline,
    eventNumber,
    boutCount: plan.boutCount ?? sumBy(series.segments, (segment) => segment.boutCount),
    isPast: status === 'completed',
    hasTitleBout: isPpv,
  });
  const isWomensMainEvent = isWomensDivision(matchups[0]?.[0].weightClass);

  const event = await transaction
    .insertInto('events')
    .values({
      ...host,
      externalId: getExternalIdPrefix(series) + String(eventNumber),
      name,
      status,
      promotionId: await upsertPromotion(seed, series.promotion),
      discipline: series.discipline,
      startsAt: isDateOnly ? getDateOnlyInstant(startsAt) : startsAt,
      hasStartTime: !isDateOnly,
      imageUrl: await artwork.getImageUrl(
        isWomensMainEvent ? 'femaleFaceoff' : 'faceoff',
        eventNumber,
      ),
      ppvProductId: isPpv ? `ppv_${snakeCase(name)}` : null,
      libraryReleaseAt: isPpv ? addMs(startsAt, LIBRARY_RELEASE_DELAY_MS) : null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const segments = isDateOnly ? [] : await insertSegments(seed, event, series);
  const bouts = createBoutRows({ event, series, segments, matchups, now });
  if (bouts.length > 0) await transaction.insertInto('bouts').values(bouts).execute();
  if (status === 'scheduled' || status === 'live')
    await enqueueJob(transaction, 'syncEventAlerts', { eventId: event.id });
  return event.id;
}

export function getExternalIdPrefix(series: Series): string {
  return `demo-${kebabCase(series.name)}:`;
}

async function getNextEventNumber({ transaction }: DemoSeed, series: Series): Promise<number> {
  const { lastNumber } = await transaction
    .selectFrom('events')
    .select(sql<number | null>`max(split_part(external_id, ':', 2)::integer)`.as('lastNumber'))
    .where('externalId', '^@', getExternalIdPrefix(series))
    .executeTakeFirstOrThrow();
  return lastNumber === null ? series.firstNumber : lastNumber + 1;
}

function getStartTime({ status, dayOffset }: EventPlan, now: Date, timeZone: string): Date {
  if (status === 'live')
    return addMs(now, -(now.getTime() % START_TIME_STEP_MS) - LIVE_ELAPSED_MINUTES * MINUTE_MS);
  const localTime = new TZDate(addMs(now, dayOffset * DAY_MS), timeZone);
  return new Date(localTime.setHours(LOCAL_START_HOUR, 0, 0, 0));
}

async function upsertPromotion({ transaction }: DemoSeed, name: string): Promise<string> {
  const { id } = await transaction
    .insertInto('promotions')
    .values({ name })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function insertSegments(
  { transaction, now }: DemoSeed,
  event: Selectable<Events>,
  series: Series,
): Promise<Selectable<Segments>[]> {
  const rows = series.segments.map(({ kind, channel, offsetMinutes }) => {
    const broadcastAt = addMs(event.startsAt, offsetMinutes * MINUTE_MS);
    return {
      eventId: event.id,
      kind,
      channel,
      broadcastAt,
      broadcasterName: channel === 'tv' ? BROADCASTER_NAME : null,
      startedAt: hasPassed(broadcastAt, now) ? broadcastAt : null,
    };
  });
  return transaction.insertInto('segments').values(rows).returningAll().execute();
}
