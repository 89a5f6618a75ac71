import { JUPITER_MOON_IDS } from "@/core/astro/types";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";
import type { Catalog, SkyObject } from "@/core/catalog/types";

interface ObjectGroup {
  title: string;
  objects: readonly SkyObject[];
}

/** Returns the non-empty groups of objects that the page of `object` links to. */
export async function loadRelatedObjects(object: SkyObject, catalog: Catalog): Promise<ObjectGroup[]> {
  if (object.type === "constellation") {
    const { stars, deepSkyObjects } = await catalog.loadConstellationHighlights(object);
    return [
      { title: "Brightest stars", objects: stars },
      { title: "Best objects", objects: deepSkyObjects },
    ].filter(({ objects }) => objects.length > 0);
  }
  if (object.id === "jupiter") return [{ title: "Moons", objects: JUPITER_MOON_IDS.map(getSolarSystemObject) }];
  const isJupiterMoon = JUPITER_MOON_IDS.some((moonId) => moonId === object.id);
  return isJupiterMoon ? [{ title: "Its planet", objects: [getSolarSystemObject("jupiter")] }] : [];
}
