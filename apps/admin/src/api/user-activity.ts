import { BACKGROUND_REQUEST_HEADER } from '@combat/contract/admin';
import { SECOND_MS } from '@combat/domain';

const INPUT_EVENT_TYPES = ['pointerdown', 'keydown', 'wheel'];

/** A request counts as activity for this long after an input event or the page load. */
const ACTIVITY_PERIOD_MS = 30 * SECOND_MS;

let lastInputAtMs = Date.now();

export function trackUserActivity(): void {
  for (const type of INPUT_EVENT_TYPES)
    addEventListener(type, () => (lastInputAtMs = Date.now()), { capture: true, passive: true });
}

/** Keeps the polls of an unattended page from postponing the staff session's idle timeout. */
export function getActivityHeaders(): Record<string, string> {
  return Date.now() - lastInputAtMs > ACTIVITY_PERIOD_MS
    ? { [BACKGROUND_REQUEST_HEADER]: '1' }
    : {};
}
