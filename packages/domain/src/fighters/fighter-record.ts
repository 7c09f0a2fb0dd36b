export interface FighterRecord {
  wins: number;
  losses: number;
  draws: number;
  noContests: number;
}

/** "22-1-0", or "22-1-0 (1 NC)" with a no contest. */
export function formatRecord({ wins, losses, draws, noContests }: FighterRecord): string {
  const record = `${wins}-${losses}-${draws}`;
  return noContests > 0 ? `${record} (${noContests} NC)` : record;
}

/** False before a debut, and for an athlete of another discipline. */
export function hasRecord({ wins, losses, draws, noContests }: FighterRecord): boolean {
  return wins + losses + draws + noContests > 0;
}
