import type { AssetReader } from "@/core/assetReader";
import { normalizeVector, scaleVector } from "@/core/math/vector";

import { CATALOG_ASSET_PATHS } from "../storage/assetPaths";
import { createLazyValue } from "../storage/lazyValue";
import { findValue } from "../storage/lineTable";
import { createSectionReader } from "../storage/sectionFile";
import type { Star } from "../types";
import { createStar } from "./createStar";
import { MOTION_UNIT_RAD, type HipparcosTier } from "./hipparcosTier";
import { getPackedVector } from "./packedVectors";
import { createStarKey, formatStarId, MAX_HIP_NUMBER } from "./starKeys";

/** A value of the star facts table, which is keyed by object id and omits the stars that have none of these. */
export type StarFacts = Partial<Pick<Star, "name" | "aliases" | "variability" | "companions">>;

/** The sections of the star index, in file order. Each is indexed by HIP number. */
export interface StarIndex {
  tierIndexes: Uint8Array;
  rows: Uint32Array;
  /** 0 when there is none. */
  hdNumbers: Uint32Array;
  /** 0 when unknown. */
  distancesLy: Float32Array;
  /** Line numbers in the spectral types file, whose line 0 is empty. */
  spectrumIndexes: Uint16Array;
}

async function readStarDetails(reader: AssetReader) {
  const [indexBuffer, factsTable, spectralTypesText] = await Promise.all([
    reader.readBytes(CATALOG_ASSET_PATHS.starIndex),
    reader.readText(CATALOG_ASSET_PATHS.starFacts),
    reader.readText(CATALOG_ASSET_PATHS.spectralTypes),
  ]);
  const readSection = createSectionReader(indexBuffer);
  const index: StarIndex = {
    tierIndexes: readSection(Uint8Array),
    rows: readSection(Uint32Array),
    hdNumbers: readSection(Uint32Array),
    distancesLy: readSection(Float32Array),
    spectrumIndexes: readSection(Uint16Array),
  };
  return { index, factsTable, spectralTypes: spectralTypesText.split("\n") };
}

export function createHipparcosStarLoader(
  reader: AssetReader,
  mainTiers: readonly HipparcosTier[],
  companionTier: HipparcosTier,
) {
  const lazyDetails = createLazyValue(() => readStarDetails(reader));

  return async function loadHipparcosStar(hipNumber: number, componentIndex: number): Promise<Star | undefined> {
    if (hipNumber > MAX_HIP_NUMBER) return undefined;
    const { index, factsTable, spectralTypes } = await lazyDetails.load();
    const isCompanion = componentIndex > 0;
    const starKey = createStarKey(hipNumber, componentIndex);
    const columns = await (isCompanion ? companionTier : mainTiers[index.tierIndexes[hipNumber]]).loadColumns();
    const row = isCompanion ? columns.starKeys.indexOf(starKey) : index.rows[hipNumber];
    if (columns.starKeys[row] !== starKey) return undefined;

    const id = formatStarId(starKey);
    const facts: StarFacts = JSON.parse(findValue(factsTable, id) ?? "{}");
    const name = facts.name ?? `HIP ${hipNumber}`;
    const aliases = [...(facts.aliases ?? [])];
    if (!isCompanion && facts.name) aliases.push(`HIP ${hipNumber}`);
    if (!isCompanion && index.hdNumbers[hipNumber]) aliases.push(`HD ${index.hdNumbers[hipNumber]}`);
    return createStar({
      ...facts,
      id,
      name,
      aliases,
      target: {
        kind: "fixed",
        direction: normalizeVector(getPackedVector(columns.directions, row)),
        properMotion: scaleVector(getPackedVector(columns.motions, row), MOTION_UNIT_RAD),
      },
      magnitude: columns.magnitudes[row],
      colorIndexBV: columns.colorIndexes[row],
      // A companion can be a chance alignment, so it does not inherit the distance of its primary.
      distanceLy: isCompanion ? null : Number(index.distancesLy[hipNumber].toPrecision(3)) || null,
      spectralType: isCompanion ? null : spectralTypes[index.spectrumIndexes[hipNumber]] || null,
    });
  };
}
