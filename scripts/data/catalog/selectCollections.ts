import { findConstellationAbbreviation } from "@/core/astro/constellationLookup";
import type { CollectionIds } from "@/core/catalog/collections";
import type { Companion, Constellation, DeepSkyObject } from "@/core/catalog/types";

import { hasCommonName, isNotable } from "./deepSky/classification";
import { groupBy } from "./groupBy";
import type { HipparcosStar } from "./stars/mainStars";
import type { StarNames } from "./stars/starNames";

const HIGHLIGHT_COUNT = 6;
const MAX_HIGHLIGHT_STAR_MAG = 6;
const MAX_HIGHLIGHT_DEEP_SKY_MAG = 11.5;
const MAX_BRIGHT_STAR_MAG = 3;
/** A showpiece double is visible to the eye and splits in a small telescope. */
const SHOWPIECE_DOUBLE = { maxPrimaryMag: 5.2, maxCompanionMag: 7.5, maxMagDifference: 4, minSeparationArcsec: 2.5 };

/** The stars are sorted brightest first and the deep-sky objects most prominent first. */
export interface CatalogContent {
  constellations: readonly Constellation[];
  mainStars: readonly HipparcosStar[];
  namesById: Record<string, StarNames>;
  deepSkyObjects: readonly DeepSkyObject[];
}

function isShowpieceDouble(star: HipparcosStar, [companion]: Omit<Companion, "name">[]): boolean {
  const { maxPrimaryMag, maxCompanionMag, maxMagDifference, minSeparationArcsec } = SHOWPIECE_DOUBLE;
  return (
    companion !== undefined &&
    star.magnitude <= Math.min(maxPrimaryMag, companion.magnitude) &&
    companion.magnitude <= Math.min(maxCompanionMag, star.magnitude + maxMagDifference) &&
    companion.separationArcsec >= minSeparationArcsec
  );
}

function getIds(objects: readonly { id: string }[] = []): string[] {
  return objects.map(({ id }) => id);
}

export function selectCollections(
  { constellations, mainStars, namesById, deepSkyObjects }: CatalogContent,
  findCompanions: (star: HipparcosStar) => Omit<Companion, "name">[],
): CollectionIds {
  const stars = mainStars.filter(({ magnitude }) => magnitude <= MAX_HIGHLIGHT_STAR_MAG);
  const notableObjects = deepSkyObjects.filter(isNotable);
  const namedListObjects = notableObjects.filter(
    (object) => hasCommonName(object) && (object.messierNumber ?? object.caldwellNumber ?? object.maxFovDeg >= 60),
  );
  const brightObjects = deepSkyObjects.filter(
    ({ magnitude, maxFovDeg }) => maxFovDeg > 0 && magnitude !== null && magnitude <= MAX_HIGHLIGHT_DEEP_SKY_MAG,
  );
  const bestObjects = [...new Set([...namedListObjects, ...notableObjects, ...brightObjects])];
  const starsByConstellation = groupBy(stars, ({ direction }) => findConstellationAbbreviation(direction));
  const objectsByConstellation = groupBy(bestObjects, ({ target }) => findConstellationAbbreviation(target.direction));

  return {
    notableDeepSkyIds: getIds(notableObjects),
    brightStarIds: getIds(
      stars.filter(({ id, magnitude }) => magnitude <= MAX_BRIGHT_STAR_MAG && namesById[id].properName),
    ),
    doubleStarIds: getIds(stars.filter((star) => isShowpieceDouble(star, findCompanions(star)))),
    highlightsByConstellationId: Object.fromEntries(
      constellations.map(({ id, abbreviation }) => [
        id,
        {
          starIds: getIds(starsByConstellation.get(abbreviation)).slice(0, HIGHLIGHT_COUNT),
          deepSkyIds: getIds(objectsByConstellation.get(abbreviation)).slice(0, HIGHLIGHT_COUNT),
        },
      ]),
    ),
  };
}
