import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import type { Catalog, SkyObject } from "@/core/catalog/types";

import { SHOWPIECES } from "./showpieces";

/** Loads the several hundred objects from which targets are picked. The result depends on no time or location. */
export async function loadTargetCandidates(catalog: Catalog): Promise<readonly SkyObject[]> {
  const [deepSkyObjects, { brightStars, doubleStars }] = await Promise.all([
    catalog.loadNotableDeepSkyObjects(),
    catalog.loadNotableStars(),
  ]);
  const namedDoubleStars = doubleStars.filter(({ name }) => !name.startsWith("HIP "));
  const objects = [...SOLAR_SYSTEM_OBJECTS, ...deepSkyObjects, ...brightStars, ...namedDoubleStars];
  const objectsById = new Map<string, SkyObject>(objects.map((object) => [object.id, object]));
  const missingIds = Object.keys(SHOWPIECES).filter((id) => !objectsById.has(id));
  const otherShowpieces = await Promise.all(missingIds.map((id) => catalog.loadObject(id)));
  return [...objectsById.values(), ...otherShowpieces.filter((object) => object !== undefined)];
}
