import { useAppStore } from '../stores/app-context';

/** The returned function takes the id of a bout, or of an event to reveal all its bouts. */
export function useReveal(): (id: string) => void {
  const changeSettings = useAppStore('spoilers', (state) => state.changeSettings);
  return (id) => changeSettings({ revealedIds: [id] });
}
