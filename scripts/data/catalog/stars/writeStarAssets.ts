import { MOTION_UNIT_RAD, type StarColumns, type StarLabels } from "@/core/catalog/stars/hipparcosTier";
import { SPLIT_DIMMING_STEPS_PER_MAG } from "@/core/catalog/stars/splitPairs";
import { EMPTY_FACTS_ROW, formatHipName, type CompanionRow, type StarFactsRow } from "@/core/catalog/stars/starFacts";
import type { StarIndex } from "@/core/catalog/stars/starIndex";
import { MAX_HIP_NUMBER } from "@/core/catalog/stars/starKeys";
import { MAIN_TIER_SPECS, type StarTierSpec } from "@/core/catalog/stars/starTiers";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import type { Companion } from "@/core/catalog/types";
import { getLength } from "@/core/math/vector";

import { writeAsset } from "../../buildContext";
import { encodeJson, encodeLineTable, encodeSectionFile, sortIntoTiles } from "../fileFormats";
import type { HipparcosStar, MainStar } from "./mainStars";
import type { StarNames } from "./starNames";

/** `stars` must be sorted brightest first. Returns them in file order. */
export function writeHipparcosTier<S extends HipparcosStar>(spec: StarTierSpec, stars: readonly S[]): S[] {
  const tierStars = stars.filter(({ magnitude }) => magnitude > spec.minMag && magnitude <= spec.maxMag);
  const { tiles, tileStarts, rows } = sortIntoTiles(tierStars, spec.gridLevel);
  const motionComponents = rows.flatMap((star) => star.properMotion);
  const columns: StarColumns = {
    tileStarts,
    tileMaxMotions: Float32Array.from(tiles, (tile) =>
      Math.max(0, ...tile.map((star) => getLength(star.properMotion))),
    ),
    starKeys: Uint32Array.from(rows, (star) => star.starKey),
    directions: Float32Array.from(rows.flatMap((star) => star.direction)),
    motions: Int16Array.from(motionComponents, (component) => Math.round(component / MOTION_UNIT_RAD)),
    magnitudes: Float32Array.from(rows, (star) => star.magnitude),
    colorIndexes: Float32Array.from(rows, (star) => star.colorIndexBV),
    splitDimmings: Uint8Array.from(rows, ({ magnitude, splitMagnitude = magnitude }) =>
      Math.round((splitMagnitude - magnitude) * SPLIT_DIMMING_STEPS_PER_MAG),
    ),
  };
  writeAsset(spec.assetPath, encodeSectionFile(Object.values(columns)));
  return rows;
}

/** Writes the main tiers, the index that locates each star in them, and the spectral types that it refers to. */
export function writeMainStars(stars: readonly MainStar[]): void {
  const spectralTypes = [...new Set(["", ...stars.map((star) => star.spectralType)])];
  const spectrumIndexes = new Map(spectralTypes.map((spectralType, lineNumber) => [spectralType, lineNumber]));
  const distancesLy = [...new Set([0, ...stars.map((star) => star.distanceLy)])];
  const distanceIndexes = new Map(distancesLy.map((distanceLy, distanceIndex) => [distanceLy, distanceIndex]));
  const hdStars = stars.filter(({ hdNumber }) => hdNumber > 0).sort((a, b) => a.hdNumber - b.hdNumber);
  const length = MAX_HIP_NUMBER + 1;
  const index: StarIndex = {
    tierIndexes: new Uint8Array(length),
    rows: new Uint32Array(length),
    hdNumbers: new Uint32Array(length),
    distanceIndexes: new Uint16Array(length),
    spectrumIndexes: new Uint16Array(length),
    distancesLy: Float32Array.from(distancesLy),
    hipNumbersInHdOrder: Uint32Array.from(hdStars, (star) => star.hip),
  };
  MAIN_TIER_SPECS.forEach((spec, tierIndex) => {
    writeHipparcosTier(spec, stars).forEach(({ hip, hdNumber, distanceLy, spectralType }, row) => {
      index.tierIndexes[hip] = tierIndex;
      index.rows[hip] = row;
      index.hdNumbers[hip] = hdNumber;
      index.distanceIndexes[hip] = distanceIndexes.get(distanceLy) ?? 0;
      index.spectrumIndexes[hip] = spectrumIndexes.get(spectralType) ?? 0;
    });
  });
  writeAsset(CATALOG_ASSET_PATHS.starIndex, encodeSectionFile(Object.values(index)));
  writeAsset(CATALOG_ASSET_PATHS.spectralTypes, spectralTypes.join("\n"));
}

export function writeStarFacts(
  stars: readonly (HipparcosStar & Partial<Pick<MainStar, "variability">>)[],
  namesById: Record<string, StarNames>,
  findCompanions: (star: HipparcosStar) => Omit<Companion, "name">[],
): void {
  const encodeName = (id: string) => (namesById[id].name === formatHipName(id) ? "" : namesById[id].name);
  const entries = stars.map((star): [string, string] => {
    const { variability = null } = star;
    const row: StarFactsRow = [
      encodeName(star.id),
      namesById[star.id].aliases,
      variability && [variability.brightestMag, variability.faintestMag, variability.periodDays],
      findCompanions(star).map(({ id, magnitude, separationArcsec, positionAngleDeg, epochYear }): CompanionRow => [
        id,
        encodeName(id),
        magnitude,
        separationArcsec,
        positionAngleDeg,
        epochYear,
      ]),
    ];
    return [star.id, encodeJson(row)];
  });
  const emptyJson = encodeJson(EMPTY_FACTS_ROW);
  writeAsset(CATALOG_ASSET_PATHS.starFacts, encodeLineTable(entries.filter(([, json]) => json !== emptyJson)));
}

export function createStarLabels(stars: readonly HipparcosStar[], namesById: Record<string, StarNames>): StarLabels {
  return {
    properNames: Object.fromEntries(stars.map(({ id, starKey }) => [starKey, namesById[id].properName])),
    shortDesignations: Object.fromEntries(stars.map(({ id, starKey }) => [starKey, namesById[id].shortDesignation])),
  };
}
