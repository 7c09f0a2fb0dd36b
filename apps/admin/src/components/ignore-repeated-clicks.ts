import type { MouseEventHandler } from 'react';

/** For an action after which its opposite, or another item's button, is under the pointer. */
export function ignoreRepeatedClicks(runAction: () => void): MouseEventHandler {
  return ({ detail: clickCount }) => {
    if (clickCount <= 1) runAction();
  };
}
