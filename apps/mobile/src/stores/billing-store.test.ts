import { HOUR_MS, NO_VIEWER_ACCESS } from '@combat/domain';
import { expect, test, vi } from 'vitest';

import { createBillingStore } from './billing-store';
import { createSessionStore } from './session-store';

test.each([
  ['ignores an older answer', -1, 'active'],
  ['accepts an answer after the clock was set back', HOUR_MS, 'none'],
])('the known access %s', async (_name, knownOffsetMs, expectedEntitlement) => {
  const storage = { getItem: async () => null, setItem: vi.fn(), removeItem: vi.fn() };
  const { getState } = await createBillingStore(storage, await createSessionStore(storage));
  getState().confirmAccess({ entitlement: 'active', ppvEventIds: [] }, Date.now() + knownOffsetMs);

  getState().confirmAccess(NO_VIEWER_ACCESS, Date.now() - HOUR_MS);

  expect(getState().access.entitlement).toBe(expectedEntitlement);
});
