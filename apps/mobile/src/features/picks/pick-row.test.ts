import type { Bout, BoutPick, PickCardBout } from '@combat/contract';
import { expect, test } from 'vitest';

import type { PickDraft } from '../../stores/pick-draft-store';
import { createPickRow } from './pick-row';

const LOCK_MS = 1000;
const bout = { id: 'bout', matchupVersion: 2 } as Bout;
const cardBout: PickCardBout = {
  boutId: bout.id,
  status: 'open',
  locksAt: new Date(LOCK_MS).toISOString(),
  tallies: [],
};
const savedSelection = { matchupVersion: 2, winnerId: 'red', method: 'decision' } as const;

test.each<[string, Partial<PickDraft>, number, string, string]>([
  ['differs from the saved pick', { winnerId: 'blue' }, 0, 'complete', 'blue'],
  ['lacks a method', { winnerId: 'blue', method: undefined }, 0, 'incomplete', 'blue'],
  ['equals the saved pick at the lock', {}, LOCK_MS, 'none', 'red'],
  ['is unsaved at the lock', { winnerId: 'blue' }, LOCK_MS, 'expired', 'red'],
  ['predates a replacement', { winnerId: 'blue', matchupVersion: 1 }, 0, 'expired', 'red'],
])('a draft that %s', (_, changes, nowMs, draftStatus, winnerId) => {
  const sources = {
    cardBout,
    savedPick: savedSelection as BoutPick,
    draft: { ...savedSelection, ...changes },
  };

  expect(createPickRow(bout, sources, nowMs)).toMatchObject({
    draftStatus,
    selection: { winnerId },
  });
});
