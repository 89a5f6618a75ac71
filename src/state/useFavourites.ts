import { favouritesRecord, type Favourite } from "@/core/records/favourites";

import { useRecord } from "./records/useRecord";

interface Favourites {
  favourites: readonly Favourite[];
  isFavourite(objectId: string): boolean;
  setFavourite(objectId: string, isFavourite: boolean): void;
}

export function useFavourites(): Favourites {
  const [favourites, updateFavourites] = useRecord(favouritesRecord);
  return {
    favourites,
    isFavourite: (objectId) => favourites.some((favourite) => favourite.objectId === objectId),
    setFavourite(objectId, isFavourite) {
      const added = isFavourite ? [{ objectId, addedAt: new Date().toISOString() }] : [];
      void updateFavourites((current) => [...current.filter((favourite) => favourite.objectId !== objectId), ...added]);
    },
  };
}
