export const CHAMPION_RANK = 0;
export const LOWEST_RANK = 15;

/** "C" for a champion, "IC" for an interim champion, "#3", or null for an unranked fighter. */
export function formatRank(fighter: { rank: number | null; isInterim?: boolean }): string | null {
  if (fighter.rank === null) return null;
  if (fighter.rank === CHAMPION_RANK) return fighter.isInterim ? 'IC' : 'C';
  return `#${fighter.rank}`;
}
