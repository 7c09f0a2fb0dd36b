export const CHAMPION_RANK = 0;
export const LOWEST_RANK = 15;

/** "C" for a champion, "IC" for an interim champion, "#3", or null for an unranked fighter. */
export function formatRank(fighter: { rank: number | null; isInterim?: boolean }): string | null {
  if (fighter.rank === null) return null;
  if (fighter.rank === CHAMPION_RANK) return fighter.isInterim ? 'IC' : 'C';
  return `#${fighter.rank}`;
}

/** "Lightweight champion", "Interim Heavyweight champion" or "#3 Lightweight". */
export function formatRanking(ranking: {
  weightClass: string;
  rank: number;
  isInterim: boolean;
}): string {
  const { weightClass, rank, isInterim } = ranking;
  if (rank !== CHAMPION_RANK) return `#${rank} ${weightClass}`;
  return `${isInterim ? 'Interim ' : ''}${weightClass} champion`;
}
