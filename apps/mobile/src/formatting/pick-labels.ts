import type { BoutPick, PickCardBout } from '@combat/contract';
import { formatBoutResult, PICK_METHOD_POINTS, PICK_WINNER_POINTS } from '@combat/domain';
import { sumBy } from 'es-toolkit/math/sumBy';

export const PICK_OUTCOME_LABELS: Record<BoutPick['outcome'], string> = {
  pending: 'Waiting for the result',
  winner_and_method: `Right winner +${PICK_WINNER_POINTS}, right method +${PICK_METHOD_POINTS}`,
  winner_only: `Right winner +${PICK_WINNER_POINTS}`,
  wrong_winner: 'Wrong winner',
  no_winner: 'No points for anyone',
  event_cancelled: 'Void: the event was cancelled',
  bout_cancelled: 'Void: the bout was cancelled',
  opponent_replaced: 'Void: a fighter was replaced',
  unknown: 'Update the app to see this outcome',
};

/** "Novak by decision" */
export function formatPick({ winnerId, winnerName, method }: BoutPick): string {
  return formatBoutResult({ winnerId, method, round: null, time: null }, [
    { id: winnerId, name: winnerName },
  ]);
}

/** "1,245 pts" */
export function formatPoints(points: number): string {
  return `${points.toLocaleString('en-US')} pts`;
}

/** "+15 pts" or "0 pts" */
export function formatEarnedPoints(points: number): string {
  return `${points > 0 ? '+' : ''}${formatPoints(points)}`;
}

/** "#1,204" */
export function formatPlayerRank(rank: number): string {
  return `#${rank.toLocaleString('en-US')}`;
}

/** The rounded percentage of all picks that `isMatch` accepts. `tallies` must not be empty. */
export function getPickPercentage(
  tallies: PickCardBout['tallies'],
  isMatch: (tally: PickCardBout['tallies'][number]) => boolean,
): number {
  const matchCount = sumBy(tallies.filter(isMatch), (tally) => tally.pickCount);
  return Math.round((100 * matchCount) / sumBy(tallies, (tally) => tally.pickCount));
}
