import type { StoreApi } from 'zustand';

import type { AppServices } from '../interfaces/app-services';
import { type AlertDeviceState, createAlertDeviceStore } from './alert-device-store';
import { type BillingState, createBillingStore } from './billing-store';
import { createGuestFavouritesStore, type GuestFavouritesState } from './guest-favourites-store';
import { createLocaleStore, type LocaleState } from './locale-store';
import { createPickDraftStore, type PickDraftState } from './pick-draft-store';
import { createProgressStore, type ProgressState } from './progress-store';
import { createReminderStore, type ReminderState } from './reminder-store';
import { createSessionStore, type SessionState } from './session-store';
import { createSpoilerStore, type SpoilerState } from './spoiler-store';
import { createToastStore, type ToastState } from './toast-store';

export interface AppStates {
  alertDevice: AlertDeviceState;
  billing: BillingState;
  guestFavourites: GuestFavouritesState;
  locale: LocaleState;
  pickDrafts: PickDraftState;
  progress: ProgressState;
  reminders: ReminderState;
  session: SessionState;
  spoilers: SpoilerState;
  toast: ToastState;
}

export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

export async function createAppStores(services: AppServices): Promise<AppStores> {
  const { storage, secureStorage, notificationScheduler } = services;
  const session = await createSessionStore(secureStorage);
  return {
    session,
    alertDevice: await createAlertDeviceStore(secureStorage, session),
    billing: await createBillingStore(storage, session),
    guestFavourites: await createGuestFavouritesStore(storage, session),
    locale: createLocaleStore(),
    pickDrafts: await createPickDraftStore(storage, session),
    progress: await createProgressStore(storage, session),
    reminders: await createReminderStore(storage, notificationScheduler),
    spoilers: await createSpoilerStore(storage, session),
    toast: createToastStore(),
  };
}
