import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import type { Catalog, SkyObject } from "@/core/catalog/types";

import { SHOWPIECES } from "./showpieces";

/** Loads the several hundred objects from which targets are picked. The result depends on no time or location. */
export async function loadTargetCandidates(catalog: Catalog): Promise<readonly SkyObject[]> {
  const [deepSkyObjects, { brightStars, doubleStars }, showpieces] = await Promise.all([
    catalog.loadNotableDeepSkyObjects(),
    catalog.loadNotableStars(),
    Promise.all(Object.keys(SHOWPIECES).map((id) => catalog.loadObject(id))),
  ]);
  const namedDoubleStars = doubleStars.filter(({ name }) => !name.startsWith("HIP "));
  const objects = [
    ...SOLAR_SYSTEM_OBJECTS,
    ...deepSkyObjects,
    ...brightStars,
    ...namedDoubleStars,
    ...showpieces,
  ].filter((object) => object !== undefined);
  return [...new Map(objects.map((object) => [object.id, object])).values()];
}
