import { usePickGame } from '../queries/picks';

/** The current season, then the latest events, then earlier seasons. */
export function useLeaderboardOptions(): { value: string; label: string }[] {
  const { seasons = [], scoredEvents = [] } = usePickGame().data ?? {};
  return [...seasons.slice(0, 1), ...scoredEvents, ...seasons.slice(1)].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
}
