import { getGridPosition } from "@/core/catalog/skyGrid";
import type { StarFacts, StarIndex } from "@/core/catalog/stars/hipparcosStars";
import { MOTION_UNIT_RAD, type StarColumns, type StarLabels } from "@/core/catalog/stars/hipparcosTier";
import { MAX_HIP_NUMBER } from "@/core/catalog/stars/starKeys";
import { MAIN_TIER_SPECS, type StarTierSpec } from "@/core/catalog/stars/starTiers";
import { TYCHO_RECORD } from "@/core/catalog/stars/tychoTier";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import type { Companion } from "@/core/catalog/types";
import { getLength } from "@/core/math/vector";

import { writeAsset } from "../../buildContext";
import { encodeJson, encodeLineTable, encodeSectionFile, sortIntoTiles } from "../fileFormats";
import type { HipparcosStar, MainStar } from "./mainStars";
import type { StarNames } from "./starNames";
import type { TychoStar } from "./tychoStars";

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
  };
  writeAsset(spec.assetPath, encodeSectionFile(Object.values(columns)));
  return rows;
}

/** Writes the main tiers, the index that locates each star in them, and the spectral types that it refers to. */
export function writeMainStars(stars: readonly MainStar[]): void {
  const spectralTypes = [...new Set(["", ...stars.map((star) => star.spectralType)])];
  const spectrumIndexes = new Map(spectralTypes.map((spectralType, lineNumber) => [spectralType, lineNumber]));
  const length = MAX_HIP_NUMBER + 1;
  const index: StarIndex = {
    tierIndexes: new Uint8Array(length),
    rows: new Uint32Array(length),
    hdNumbers: new Uint32Array(length),
    distancesLy: new Float32Array(length),
    spectrumIndexes: new Uint16Array(length),
  };
  MAIN_TIER_SPECS.forEach((spec, tierIndex) => {
    writeHipparcosTier(spec, stars).forEach(({ hip, hdNumber, distanceLy, spectralType }, row) => {
      index.tierIndexes[hip] = tierIndex;
      index.rows[hip] = row;
      index.hdNumbers[hip] = hdNumber;
      index.distancesLy[hip] = distanceLy;
      index.spectrumIndexes[hip] = spectrumIndexes.get(spectralType) ?? 0;
    });
  });
  writeAsset(CATALOG_ASSET_PATHS.starIndex, encodeSectionFile(Object.values(index)));
  writeAsset(CATALOG_ASSET_PATHS.spectralTypes, spectralTypes.join("\n"));
}

/** `stars` must be sorted brightest first. */
export function writeTychoTier(spec: StarTierSpec, stars: readonly TychoStar[]): void {
  const { byteCount, maxCoordinate, stepsPerMagnitude, stepsPerColorIndex, minColorIndex } = TYCHO_RECORD;
  const { tileStarts, rows } = sortIntoTiles(stars, spec.gridLevel);
  const records = Buffer.alloc(rows.length * byteCount);
  rows.forEach(({ direction, magnitude, colorIndexBV }, row) => {
    const offset = row * byteCount;
    const { u, v } = getGridPosition(direction, spec.gridLevel);
    const colorCode =
      colorIndexBV === undefined ? TYCHO_RECORD.unknownColorCode : (colorIndexBV - minColorIndex) * stepsPerColorIndex;
    records.writeUInt16LE(Math.round(u * maxCoordinate), offset);
    records.writeUInt16LE(Math.round(v * maxCoordinate), offset + 2);
    records.writeUInt8(Math.round(magnitude * stepsPerMagnitude), offset + 4);
    records.writeUInt8(Math.round(colorCode), offset + 5);
  });
  writeAsset(spec.assetPath, Buffer.concat([Buffer.from(tileStarts.buffer), records]));
}

export function writeStarFacts(
  stars: readonly (HipparcosStar & Partial<Pick<MainStar, "variability">>)[],
  namesById: Record<string, StarNames>,
  findCompanions: (star: HipparcosStar) => Omit<Companion, "name">[],
): void {
  const entries = stars.map((star): [string, string] => {
    const { name, aliases } = namesById[star.id];
    const companions = findCompanions(star).map((companion) => ({ ...companion, name: namesById[companion.id].name }));
    const facts: StarFacts = {
      name: name === `HIP ${star.hip}` ? undefined : name,
      aliases: aliases.length > 0 ? aliases : undefined,
      variability: star.variability ?? undefined,
      companions: companions.length > 0 ? companions : undefined,
    };
    return [star.id, encodeJson(facts)];
  });
  writeAsset(CATALOG_ASSET_PATHS.starFacts, encodeLineTable(entries.filter(([, json]) => json !== "{}")));
}

export function createStarLabels(stars: readonly HipparcosStar[], namesById: Record<string, StarNames>): StarLabels {
  return {
    properNames: Object.fromEntries(stars.map(({ id, starKey }) => [starKey, namesById[id].properName])),
    shortDesignations: Object.fromEntries(stars.map(({ id, starKey }) => [starKey, namesById[id].shortDesignation])),
  };
}
