import type { AssetReader } from "@/core/assetReader";
import { normalizeVector, scaleVector } from "@/core/math/vector";

import { CATALOG_ASSET_PATHS } from "../storage/assetPaths";
import { createLazyValue, type LazyValue } from "../storage/lazyValue";
import { findValue } from "../storage/lineTable";
import type { Star } from "../types";
import { createStar } from "./createStar";
import { MOTION_UNIT_RAD, type HipparcosTier } from "./hipparcosTier";
import { getPackedVector } from "./packedVectors";
import { decodeStarFacts, EMPTY_FACTS_ROW, formatHipName } from "./starFacts";
import type { StarIndex } from "./starIndex";
import { createStarKey, formatStarId, MAX_HIP_NUMBER } from "./starKeys";

async function readStarDetails(reader: AssetReader, lazyIndex: LazyValue<StarIndex>) {
  const [index, factsTable, spectralTypesText] = await Promise.all([
    lazyIndex.load(),
    reader.readText(CATALOG_ASSET_PATHS.starFacts),
    reader.readText(CATALOG_ASSET_PATHS.spectralTypes),
  ]);
  return { index, factsTable, spectralTypes: spectralTypesText.split("\n") };
}

export function createHipparcosStarLoader(
  reader: AssetReader,
  lazyIndex: LazyValue<StarIndex>,
  mainTiers: readonly HipparcosTier[],
  companionTier: HipparcosTier,
) {
  const lazyDetails = createLazyValue(() => readStarDetails(reader, lazyIndex));

  return async function loadHipparcosStar(hipNumber: number, componentIndex: number): Promise<Star | undefined> {
    if (hipNumber > MAX_HIP_NUMBER) return undefined;
    const { index, factsTable, spectralTypes } = await lazyDetails.load();
    const isCompanion = componentIndex > 0;
    const starKey = createStarKey(hipNumber, componentIndex);
    const columns = await (isCompanion ? companionTier : mainTiers[index.tierIndexes[hipNumber]]).loadColumns();
    const row = isCompanion ? columns.starKeys.indexOf(starKey) : index.rows[hipNumber];
    if (columns.starKeys[row] !== starKey) return undefined;

    const id = formatStarId(starKey);
    const factsJson = findValue(factsTable, id);
    const facts = decodeStarFacts(id, factsJson ? JSON.parse(factsJson) : EMPTY_FACTS_ROW);
    const hipName = formatHipName(id);
    const aliases = [...facts.aliases];
    if (!isCompanion && facts.name !== hipName) aliases.push(hipName);
    if (!isCompanion && index.hdNumbers[hipNumber]) aliases.push(`HD ${index.hdNumbers[hipNumber]}`);
    return createStar({
      ...facts,
      id,
      aliases,
      target: {
        kind: "fixed",
        direction: normalizeVector(getPackedVector(columns.directions, row)),
        properMotion: scaleVector(getPackedVector(columns.motions, row), MOTION_UNIT_RAD),
      },
      magnitude: columns.magnitudes[row],
      colorIndexBV: columns.colorIndexes[row],
      // A companion can be a chance alignment, so it does not inherit the distance of its primary.
      distanceLy: isCompanion
        ? null
        : Number(index.distancesLy[index.distanceIndexes[hipNumber]].toPrecision(3)) || null,
      spectralType: isCompanion ? null : spectralTypes[index.spectrumIndexes[hipNumber]] || null,
    });
  };
}
