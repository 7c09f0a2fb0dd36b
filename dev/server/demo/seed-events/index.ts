import { range, sortBy } from 'es-toolkit';

import type { DemoSeed } from '../demo-seed';
import { type EventPlan, getExternalIdPrefix, insertDemoEvent } from './insert-event';
import {
  FIGHT_NIGHT_SERIES,
  GRAPPLING_SERIES,
  KICKBOXING_SERIES,
  LIVE_SERIES,
  NUMBERED_SERIES,
  PROSPECT_SERIES,
  type Series,
} from './series';
import { completeStaleEvents } from './stale-events';

export { createDemoResult } from './results';

function planPastEvent(series: Series, daysAgo: number): EventPlan {
  return { series, status: 'completed', dayOffset: -daysAgo };
}

/** Two years with an event every five weeks, of which two in five are pay-per-views. */
const HISTORY_PLANS = [
  ...range(20).map((index) =>
    planPastEvent(
      [0, 2].includes(index % 5) ? NUMBERED_SERIES : FIGHT_NIGHT_SERIES,
      4 + index * 35,
    ),
  ),
  ...[18, 130, 410].map((daysAgo) => planPastEvent(KICKBOXING_SERIES, daysAgo)),
  ...[53, 235].map((daysAgo) => planPastEvent(GRAPPLING_SERIES, daysAgo)),
];

const CURRENT_PLANS: EventPlan[] = [
  { series: LIVE_SERIES, status: 'live', dayOffset: 0 },
  { series: NUMBERED_SERIES, status: 'scheduled', dayOffset: 3 },
  { series: PROSPECT_SERIES, status: 'scheduled', dayOffset: 10 },
  { series: KICKBOXING_SERIES, status: 'scheduled', dayOffset: 16 },
  { series: PROSPECT_SERIES, status: 'cancelled', dayOffset: 24 },
  { series: GRAPPLING_SERIES, status: 'scheduled', dayOffset: 30 },
  { series: PROSPECT_SERIES, status: 'scheduled', dayOffset: 38, boutCount: 3, isDateOnly: true },
  { series: NUMBERED_SERIES, status: 'scheduled', dayOffset: 45, boutCount: 9 },
];

/** Returns the ids of the events that it created, oldest first. */
export async function seedEvents(seed: DemoSeed): Promise<string[]> {
  await completeStaleEvents(seed);
  const plans = [...(seed.isFirstRun ? HISTORY_PLANS : []), ...(await listMissingPlans(seed))];
  const eventIds = [];
  for (const plan of sortBy(plans, ['dayOffset'])) eventIds.push(await insertDemoEvent(seed, plan));
  return eventIds;
}

/** A plan is met by any event of its series and status, which an earlier start may have created. */
async function listMissingPlans({ transaction }: DemoSeed): Promise<EventPlan[]> {
  const events = await transaction
    .selectFrom('events')
    .select(['externalId', 'status'])
    .where('status', '<>', 'completed')
    .execute();
  return CURRENT_PLANS.filter(
    (plan) =>
      !events.some(
        ({ externalId, status }) =>
          status === plan.status && externalId?.startsWith(getExternalIdPrefix(plan.series)),
      ),
  );
}
