import type { AdminEvent } from '@combat/contract/admin';
import { expect, test } from 'vitest';

import { findConsequences } from './consequences';

const MAIN_CARD = {
  kind: 'main',
  channel: 'ppv',
  broadcastAt: '2031-06-07T20:00:00.000Z',
  broadcasterName: null,
  streamAssetId: null,
} as const;

function describeChanges(changes: Partial<AdminEvent>) {
  const fields: Partial<AdminEvent> = {
    ppvProductId: 'ppv_1',
    libraryReleaseAt: null,
    segments: [MAIN_CARD],
    bouts: [],
  };
  const saved = fields as AdminEvent;
  return findConsequences(saved, { ...saved, ...changes })?.descriptions;
}

test('a new name needs no confirmation, and a library release does', () => {
  expect(describeChanges({ name: 'Open 2' })).toBeUndefined();
  expect(describeChanges({ libraryReleaseAt: MAIN_CARD.broadcastAt })).toEqual([
    expect.stringContaining('every subscriber can watch the pay-per-view'),
  ]);
});

test('only a later pay-per-view time gives part of the feed to the previous segment', () => {
  const describeMove = (broadcastAt: string) =>
    String(describeChanges({ segments: [{ ...MAIN_CARD, broadcastAt }] }));
  expect(describeMove('2031-06-07T20:10:00.000Z')).toContain('previous segment get the feed');
  expect(describeMove('2031-06-07T19:50:00.000Z')).toMatch(/^Main card: reminders[^:]+$/);
});
