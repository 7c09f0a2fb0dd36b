import type { Video } from '@combat/contract';
import { getEventTitles } from '@combat/domain';

/** The event's name, or the promotion's where the title already names the event. */
export function getVideoSubtitle({ title, eventName, promotion }: Video): string {
  if (eventName === null) return promotion;
  const { overline, headline } = getEventTitles({ name: eventName, mainBout: null });
  return [overline, headline].find((name) => name && !title.includes(name)) ?? promotion;
}
