import type { ReactElement } from "react";

import { RoundButton } from "@/components/RoundButton";
import { useFavourites } from "@/state/useFavourites";

interface FavouriteButtonProps {
  objectId: string;
}

export function FavouriteButton({ objectId }: FavouriteButtonProps): ReactElement {
  const { isFavourite, setFavourite } = useFavourites();
  return isFavourite(objectId) ? (
    <RoundButton label="Remove favourite" icon="heart" onPress={() => setFavourite(objectId, false)} />
  ) : (
    <RoundButton label="Add favourite" icon="heart-outline" onPress={() => setFavourite(objectId, true)} />
  );
}
