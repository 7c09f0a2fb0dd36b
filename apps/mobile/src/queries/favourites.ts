import {
  addFavourites,
  FAVOURITE_LIMIT_MESSAGE,
  getFavourites,
  MAX_FAVOURITE_COUNT,
  removeFavourite,
} from '@combat/contract';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, useMemo } from 'react';

import { useAppStore, useUserId } from '../stores/app-context';
import { useApiMutation, useApiQuery } from './api';
import { getErrorMessage, type QueryResult } from './results';

function useAccountFavourites(): QueryResult<{ fighterIds: string[] }> {
  return useApiQuery(getFavourites, {}, { isPersisted: true });
}

/** The account's favourites, and those on the device that have not been merged into it yet. */
export function useFavouriteIds(): string[] {
  const accountIds = useAccountFavourites().data?.fighterIds;
  const guestIds = useAppStore('guestFavourites', (state) => state.fighterIds);
  return useMemo(
    () => [...new Set([...(accountIds ?? []), ...guestIds])].slice(0, MAX_FAVOURITE_COUNT),
    [accountIds, guestIds],
  );
}

interface FavouriteControl {
  /** Shows a change at once, and reverts if it cannot be saved. */
  isFavourite: boolean;
  toggleFavourite: () => void;
}

export function useFavourite(
  fighterId: string,
  onFailure: (message: string) => void,
): FavouriteControl {
  const isGuest = useUserId() === null;
  const favouriteIds = useFavouriteIds();
  const guestStore = useAppStore('guestFavourites', (state) => state);
  const addition = useApiMutation(addFavourites);
  const removal = useApiMutation(removeFavourite);
  const isSaved = favouriteIds.includes(fighterId);
  const callbacks = { onError: (error: Error) => onFailure(getErrorMessage(error)) };

  function toggleFavourite(): void {
    if (addition.isPending || removal.isPending) return;
    if (isSaved) {
      guestStore.removeFighters([fighterId]);
      if (!isGuest) removal.mutate({ params: { id: fighterId } }, callbacks);
    } else if (favouriteIds.length >= MAX_FAVOURITE_COUNT) {
      onFailure(FAVOURITE_LIMIT_MESSAGE);
    } else if (isGuest) {
      guestStore.addFighter(fighterId);
    } else {
      addition.mutate({ body: { fighterIds: [fighterId] } }, callbacks);
    }
  }

  return { isFavourite: addition.isPending || (isSaved && !removal.isPending), toggleFavourite };
}

/** Moves a guest's favourites into the account. A failed attempt repeats after the next refetch. */
export function useGuestFavouritesMerge(): void {
  const { fighterIds, removeFighters } = useAppStore('guestFavourites', (state) => state);
  const { isSuccess: isAccountLoaded, dataUpdatedAt } = useAccountFavourites();
  const { mutateAsync: addToAccount } = useApiMutation(addFavourites);

  useEffect(() => {
    if (!isAccountLoaded || fighterIds.length === 0) return;
    addToAccount({ body: { fighterIds } }).then(() => removeFighters(fighterIds), noop);
  }, [addToAccount, dataUpdatedAt, fighterIds, isAccountLoaded, removeFighters]);
}
