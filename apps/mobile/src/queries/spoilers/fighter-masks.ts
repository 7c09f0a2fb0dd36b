import type {
  Bout,
  FighterBout,
  FighterProfile,
  FighterSummary,
  FightEvent,
  RankingList,
} from '@combat/contract';
import { subtractResultFromRecord } from '@combat/domain';

import type { HiddenOutcomes, Masked } from './hidden-outcomes';

/**
 * Gives the fighter the record and rank from before the hidden bouts. Both come from the index,
 * because `fighter` can have been fetched on the other side of a result.
 */
export function maskFighter<Fighter extends FighterSummary>(
  fighter: Fighter,
  hidden: HiddenOutcomes,
): Fighter {
  const ranking = listVisibleRankings(fighter.id, hidden).find(
    ({ weightClass }) => weightClass === fighter.weightClass,
  );
  return {
    ...fighter,
    ...getEarlierRecord(fighter.id, hidden),
    rank: ranking?.rank ?? null,
    isInterim: ranking?.isInterim ?? false,
  };
}

export function maskProfile(profile: FighterProfile, hidden: HiddenOutcomes): FighterProfile {
  return { ...maskFighter(profile, hidden), rankings: listVisibleRankings(profile.id, hidden) };
}

export function maskRankingList(list: RankingList, hidden: HiddenOutcomes): Masked<RankingList> {
  if (hidden.includesRankingList(list)) return { ...list, entries: [], isHidden: true };
  return {
    ...list,
    entries: list.entries.map((entry) => ({
      ...entry,
      fighter: maskFighter(entry.fighter, hidden),
    })),
  };
}

export function maskFighterBout(bout: FighterBout, hidden: HiddenOutcomes): Masked<FighterBout> {
  return maskResult(bout, { id: bout.eventId, startsAt: bout.startsAt }, hidden);
}

export function maskEvent(event: FightEvent, hidden: HiddenOutcomes): FightEvent {
  return {
    ...event,
    bouts: event.bouts.map((bout) => ({
      ...maskResult(bout, event, hidden),
      redFighter: maskFighter(bout.redFighter, hidden),
      blueFighter: bout.blueFighter && maskFighter(bout.blueFighter, hidden),
    })),
  };
}

function maskResult<AnyBout extends Pick<Bout, 'id' | 'result'>>(
  bout: AnyBout,
  event: Pick<FightEvent, 'id' | 'startsAt'>,
  hidden: HiddenOutcomes,
): Masked<AnyBout> {
  return bout.result && hidden.includesBouts(event, [bout.id])
    ? { ...bout, result: null, isHidden: true }
    : bout;
}

function getEarlierRecord(fighterId: string, hidden: HiddenOutcomes): Partial<FighterProfile> {
  const fighter = hidden.index.fighters.find(({ id }) => id === fighterId);
  if (!fighter) return {};
  const { bouts, ...record } = fighter;
  const hiddenBouts = bouts.filter((bout) => hidden.includes(bout));
  return hiddenBouts.length > 0 ? hiddenBouts.reduce(subtractResultFromRecord, record) : {};
}

function listVisibleRankings(
  fighterId: string,
  hidden: HiddenOutcomes,
): FighterProfile['rankings'] {
  return hidden.index.divisions.flatMap(({ weightClass, lists }) => {
    const entries = lists.map((list) =>
      list.entries.find((entry) => entry.fighterId === fighterId),
    );
    if (!entries.some(Boolean)) return [];
    const entry = entries[lists.findIndex((list) => !hidden.includesRankingList(list))];
    return entry ? { weightClass, rank: entry.rank, isInterim: entry.isInterim } : [];
  });
}
