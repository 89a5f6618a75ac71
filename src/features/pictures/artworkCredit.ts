import { ARTWORK_FIGURES } from "@assets/artwork/figures";

import type { Credit } from "@/core/catalog/credit";
import { ARTWORK_CREDITS, type ArtworkStyle } from "@/core/scene/patches/artworkRecord";

/** Names the origin of the figure that the sky draws for a constellation, such as "Ori". */
export function getArtworkCredit(constellationAbbreviation: string, artworkStyle: ArtworkStyle): Credit {
  const figure = ARTWORK_FIGURES.find(
    ({ constellations, styles }) => constellations.includes(constellationAbbreviation) && styles.includes(artworkStyle),
  );
  if (!figure) throw new Error(`constellationAbbreviation "${constellationAbbreviation}" is not an IAU abbreviation.`);
  return ARTWORK_CREDITS[figure.origin];
}
