import { expect, onTestFinished, test, vi } from 'vitest';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createSessionStore } from './session-store';
import { createSpoilerStore } from './spoiler-store';

async function setUpStore() {
  const storage: KeyValueStorage = {
    getItem: () => Promise.resolve(null),
    setItem: () => Promise.resolve(),
    removeItem: () => Promise.resolve(),
  };
  const sessionStore = await createSessionStore(storage);
  const { getState } = await createSpoilerStore(storage, sessionStore);
  const { startSession, endSession } = sessionStore.getState();
  const signIn = () => startSession({ token: 'token', userId: 'fan' }, 'device');
  return { ...getState(), getState, signIn, signOut: endSession };
}

test('a guest’s reveals merge into the account, and a guest’s "off" leaves its mode on', async () => {
  const store = await setUpStore();
  store.changeSettings({ isEnabled: true, revealedIds: ['guest bout'] });
  store.changeSettings({ isEnabled: false });

  store.signIn();
  store.applyAccountSettings({ isEnabled: true, revealedIds: ['account bout'] });

  expect(store.getState().settings).toEqual({
    isEnabled: true,
    revealedIds: ['account bout', 'guest bout'],
  });
  expect(store.getState().unsentChanges).toEqual({ revealedIds: ['guest bout'] });
});

test('a change that is made while another is being sent outlasts the answer, and dates from it', async () => {
  const store = await setUpStore();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  store.signIn();
  store.changeSettings({ isEnabled: false });
  const sentChanges = store.getState().unsentChanges ?? undefined;

  store.changeSettings({ isEnabled: true });
  vi.advanceTimersByTime(800);
  store.applyAccountSettings({ isEnabled: false, revealedIds: [] }, sentChanges);

  expect(store.getModeChangeAgeMs()).toBe(0);
  expect(store.getState()).toMatchObject({
    settings: { isEnabled: true },
    unsentChanges: { isEnabled: true },
  });
});

test('the age of a mode change counts from the sign-in or the change, and not from a reveal', async () => {
  const store = await setUpStore();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  store.changeSettings({ isEnabled: true });
  vi.advanceTimersByTime(5000);

  store.signIn();
  vi.advanceTimersByTime(300);
  store.changeSettings({ revealedIds: ['bout'] });
  expect(store.getModeChangeAgeMs()).toBe(300);

  store.changeSettings({ isEnabled: false });
  expect(store.getModeChangeAgeMs()).toBe(0);
});

test('signing out removes the settings, and does not repeat the offer', async () => {
  const store = await setUpStore();
  store.signIn();
  store.changeSettings({ isEnabled: true, revealedIds: ['bout'] });

  store.signOut();

  expect(store.getState()).toMatchObject({
    settings: { isEnabled: false, revealedIds: [] },
    unsentChanges: null,
    hasAnsweredOffer: true,
  });
});
