import { createSky } from "@/core/astro/sky";
import { createTrack } from "@/core/astro/track";
import { loadCatalog } from "@/core/catalog/loadCatalog";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { SITES } from "../../support/astronomy";

const TIME_ZONES = {
  london: "Europe/London",
  paris: "Europe/Paris",
  sydney: "Australia/Sydney",
  tromso: "Europe/Oslo",
};

export const catalogPromise = loadCatalog(fileAssetReader);

/** Returns everything that the facts of the object `name` are computed from. */
export async function loadScenario(name, siteName = "london", time = "2027-01-15T21:00Z") {
  const catalog = await catalogPromise;
  const object = await catalog.loadObject(name);
  const utcMs = new Date(time).getTime();
  return {
    catalog,
    object,
    utcMs,
    sky: createSky(SITES[siteName], utcMs),
    track: createTrack(object.target, SITES[siteName]),
    format: { timeZone: TIME_ZONES[siteName], uses24HourClock: true },
  };
}
