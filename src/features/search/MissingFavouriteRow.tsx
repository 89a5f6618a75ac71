import type { ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { useFavourites } from "@/state/useFavourites";

interface MissingFavouriteRowProps {
  objectId: string;
}

export function MissingFavouriteRow({ objectId }: MissingFavouriteRowProps): ReactElement {
  const { setFavourite } = useFavourites();
  return (
    <Hint
      icon="help-circle-outline"
      message={`“${objectId}” is no longer in the catalogue`}
      action={{ label: "Remove", onPress: () => setFavourite(objectId, false) }}
    />
  );
}
