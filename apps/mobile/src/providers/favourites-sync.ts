import { useGuestFavouritesMerge } from '../queries/favourites';

export function FavouritesSync(): null {
  useGuestFavouritesMerge();
  return null;
}
