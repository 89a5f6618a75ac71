import type { Credit } from "@/core/catalog/credit";
import type { LaunchData } from "@/core/catalog/loadCatalog";
import { COMPANION_TIER_SPEC, TYCHO_TIER_SPECS } from "@/core/catalog/stars/starTiers";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";

import { writeAsset, type BuildContext } from "../buildContext";
import { readBoundaries } from "../catalog/boundaries";
import { assignMaxFov } from "../catalog/deepSky/assignMaxFov";
import { readDeepSkyObjects } from "../catalog/deepSky/deepSkyObjects";
import { writeDeepSkyAssets } from "../catalog/deepSky/writeDeepSkyAssets";
import { readAsterisms, readConstellations } from "../catalog/figures";
import { encodeJson } from "../catalog/fileFormats";
import { groupBy } from "../catalog/groupBy";
import { createSearchEntries } from "../catalog/search/searchEntries";
import { writeSearchAssets } from "../catalog/search/writeSearchAssets";
import { selectCollections } from "../catalog/selectCollections";
import { readStellariumStars } from "../catalog/sources/stellariumStars";
import { addSplitMagnitudes, createCompanionFinder, readCompanionStars } from "../catalog/stars/doubleStars";
import { readMainStars } from "../catalog/stars/mainStars";
import { readStarNames } from "../catalog/stars/starNames";
import { selectTychoStars } from "../catalog/stars/tychoStars";
import { createStarLabels, writeHipparcosTier, writeMainStars, writeStarFacts } from "../catalog/stars/writeStarAssets";
import { writeTychoTier } from "../catalog/stars/writeTychoTier";

const CREDITS: Credit[] = [
  {
    subject: "Star positions, magnitudes and colours",
    author: "ESA Hipparcos; XHIP (Anderson and Francis 2012), from d3-celestial by Olaf Frohn",
    license: "BSD-3-Clause",
  },
  { subject: "Faint stars", author: "ESA; Tycho-2 (Høg et al. 2000), from Astrometry.net", license: "BSD-2-Clause" },
  {
    subject: "Star motions, distances, spectra, variables and doubles, and stars to magnitude 10.5",
    author: "Stellarium, from Hipparcos, Tycho-2, the GCVS and the Washington Double Star Catalog",
    license: "GPL-2.0-or-later",
  },
  { subject: "Star names", author: "IAU Working Group on Star Names, from Stellarium", license: "CC BY-SA 4.0" },
  {
    subject: "Constellation figures, boundaries and asterisms",
    author: "d3-celestial by Olaf Frohn",
    license: "BSD-3-Clause",
  },
  { subject: "NGC and IC objects", author: "OpenNGC by Mattia Verga, from KStars", license: "CC BY-SA 4.0" },
  { subject: "Deep-sky distances, visual magnitudes and nicknames", author: "Stellarium", license: "GPL-2.0-or-later" },
];

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  const deepSkyObjects = assignMaxFov(await readDeepSkyObjects(context));
  const stellariumStarsByHip = groupBy(readStellariumStars(context), (star) => star.hip);
  const mainStars = readMainStars(context, stellariumStarsByHip);
  const companionStars = readCompanionStars(context, mainStars, stellariumStarsByHip);
  const hipparcosStars = [...mainStars, ...companionStars];
  const tychoTiers = selectTychoStars(context, hipparcosStars, stellariumStarsByHip.get(0) ?? [], deepSkyObjects);
  const findCompanions = createCompanionFinder(hipparcosStars);
  const constellations = readConstellations(context, mainStars);
  const asterisms = readAsterisms(context, mainStars, constellations);
  const namesById = readStarNames(context, constellations, mainStars, companionStars);
  const content = { constellations, mainStars, namesById, deepSkyObjects };

  writeMainStars(addSplitMagnitudes(mainStars, companionStars, stellariumStarsByHip));
  writeHipparcosTier(COMPANION_TIER_SPEC, companionStars);
  TYCHO_TIER_SPECS.forEach((spec, tierIndex) => writeTychoTier(spec, tychoTiers[tierIndex]));
  writeStarFacts(hipparcosStars, namesById, findCompanions);
  writeSearchAssets(createSearchEntries(content, companionStars, asterisms), constellations);
  const deepSkyRows = writeDeepSkyAssets(deepSkyObjects);
  const launchData: LaunchData = { constellations, starLabels: createStarLabels(mainStars, namesById), deepSkyRows };
  writeAsset(CATALOG_ASSET_PATHS.launch, encodeJson(launchData));
  writeAsset(CATALOG_ASSET_PATHS.asterisms, encodeJson(asterisms));
  writeAsset(CATALOG_ASSET_PATHS.boundaries, encodeJson(readBoundaries(context)));
  writeAsset(CATALOG_ASSET_PATHS.collections, encodeJson(selectCollections(content, findCompanions)));
  return CREDITS;
}
