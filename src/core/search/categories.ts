import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import type { Catalog, DeepSkyKind, DeepSkyObject, SkyObject } from "@/core/catalog/types";

import { splitNameWords } from "./nameWords";
import type { SearchFilter } from "./types";

/** A list of objects to browse. */
export interface Category {
  title: string;
  /** Matches the folded queries that ask for this list. */
  queryPattern: RegExp;
  loadObjects(catalog: Catalog): Promise<readonly SkyObject[]>;
}

const UNKNOWN_MAGNITUDE = 99;

async function loadDeepSkyByMagnitude(catalog: Catalog): Promise<DeepSkyObject[]> {
  return [...(await catalog.loadNotableDeepSkyObjects())].sort(
    (a, b) => (a.magnitude ?? UNKNOWN_MAGNITUDE) - (b.magnitude ?? UNKNOWN_MAGNITUDE),
  );
}

function createDeepSkyCategory(title: string, queryPattern: RegExp, kinds: DeepSkyKind[]): Category {
  return {
    title,
    queryPattern,
    loadObjects: async (catalog) => (await loadDeepSkyByMagnitude(catalog)).filter(({ kind }) => kinds.includes(kind)),
  };
}

/** What each chip lists before anything is typed. */
export const FILTER_CATEGORIES: Record<Exclude<SearchFilter, "all">, Category> = {
  star: {
    title: "Brightest stars",
    queryPattern: /^(stars|bright(est)? stars?)$/,
    loadObjects: async (catalog) => (await catalog.loadNotableStars()).brightStars,
  },
  constellation: {
    title: "All constellations",
    queryPattern: /^constellations?$/,
    loadObjects: async (catalog) => [...catalog.constellations].sort((a, b) => (a.name < b.name ? -1 : 1)),
  },
  planet: {
    title: "The solar system",
    queryPattern: /^(planets?|solar system)$/,
    loadObjects: async () => SOLAR_SYSTEM_OBJECTS,
  },
  deepSky: {
    title: "Deep-sky showpieces",
    queryPattern: /^deep sky( objects?)?$/,
    loadObjects: async (catalog) =>
      (await loadDeepSkyByMagnitude(catalog)).filter(({ name, designation }) => name !== designation),
  },
  messier: {
    title: "The Messier catalogue",
    queryPattern: /^messier( objects?| catalog(ue)?)?$/,
    loadObjects: async (catalog) =>
      (await catalog.loadNotableDeepSkyObjects())
        .filter(({ messierNumber }) => messierNumber !== null)
        .sort((a, b) => Number(a.messierNumber) - Number(b.messierNumber)),
  },
};

const CATEGORIES: Category[] = [
  ...Object.values(FILTER_CATEGORIES),
  {
    title: "Notable double stars",
    queryPattern: /^double stars?$/,
    loadObjects: async (catalog) => (await catalog.loadNotableStars()).doubleStars,
  },
  createDeepSkyCategory("Notable galaxies", /^galaxies$/, ["galaxy", "galaxyGroup"]),
  createDeepSkyCategory("Notable nebulae", /^nebula[es]$/, [
    "nebula",
    "planetaryNebula",
    "supernovaRemnant",
    "darkNebula",
  ]),
  createDeepSkyCategory("Notable planetary nebulae", /^planetary nebula[es]?$/, ["planetaryNebula"]),
  createDeepSkyCategory("Notable supernova remnants", /^supernova[es]?( remnants?)?$/, ["supernovaRemnant"]),
  createDeepSkyCategory("Notable star clusters", /^(star )?clusters$/, ["openCluster", "globularCluster"]),
  createDeepSkyCategory("Notable open clusters", /^open clusters?$/, ["openCluster"]),
  createDeepSkyCategory("Notable globular clusters", /^globular(s| clusters?)?$/, ["globularCluster"]),
];

/** Returns the category that `query` names, as "planets" and "open clusters" do. */
export function findCategory(query: string): Category | undefined {
  const foldedQuery = splitNameWords(query).join(" ");
  return CATEGORIES.find(({ queryPattern }) => queryPattern.test(foldedQuery));
}
