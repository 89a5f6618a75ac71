import type { DeepSkyRow } from "@/core/catalog/deepSky/deepSkyRow";
import { DEEP_SKY_TIER_SPECS, getDeepSkyRadiusDeg } from "@/core/catalog/deepSky/deepSkyStore";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import type { DeepSkyObject } from "@/core/catalog/types";
import { getSphericalAngles } from "@/core/math/vector";

import { writeAsset } from "../../buildContext";
import { encodeJson, encodeLineTable, encodeSectionFile, sortIntoTiles } from "../fileFormats";
import { hasCommonName } from "./classification";

function roundToDigits(value: number | null, significantDigitCount: number): number | null {
  return value === null ? null : Number(value.toPrecision(significantDigitCount));
}

function encodeRow(object: DeepSkyObject): DeepSkyRow {
  const { lonDeg, latDeg } = getSphericalAngles(object.target.direction);
  return [
    [object.id, object.designation, hasCommonName(object) ? object.name : null, object.aliases],
    [object.kind, object.typeLabel, object.messierNumber, object.caldwellNumber],
    [Number(lonDeg.toFixed(4)), Number(latDeg.toFixed(4)), roundToDigits(object.distanceLy, 2)],
    [roundToDigits(object.majorAxisArcmin, 3), roundToDigits(object.minorAxisArcmin, 3), object.positionAngleDeg],
    [object.magnitude === null ? null : Number(object.magnitude.toFixed(1)), object.maxFovDeg],
  ];
}

function findTierSpec(object: DeepSkyObject) {
  return DEEP_SKY_TIER_SPECS.find(
    (spec) => object.maxFovDeg <= spec.maxFovDeg && getDeepSkyRadiusDeg(object) <= spec.maxRadiusDeg,
  );
}

/** `objects` must be sorted by descending `maxFovDeg`. Returns the rows that belong in the launch data. */
export function writeDeepSkyAssets(objects: readonly DeepSkyObject[]): DeepSkyRow[] {
  const tiledObjects = objects.filter(findTierSpec);
  const rowTable = encodeLineTable(tiledObjects.map((object) => [object.id, encodeJson(encodeRow(object))]));
  const lineOffsetsById = Object.fromEntries(
    [...rowTable.matchAll(/^[^\t]+/gm)].map((match) => [match[0], match.index]),
  );

  const sections = DEEP_SKY_TIER_SPECS.flatMap((spec) => {
    const items = tiledObjects
      .filter((object) => object.maxFovDeg > 0 && findTierSpec(object) === spec)
      .map(({ id, target }) => ({ direction: target.direction, lineOffset: lineOffsetsById[id] }));
    const { tileStarts, rows } = sortIntoTiles(items, spec.gridLevel);
    return [tileStarts, Uint32Array.from(rows, (row) => row.lineOffset)];
  });

  writeAsset(CATALOG_ASSET_PATHS.deepSkyRows, rowTable);
  writeAsset(CATALOG_ASSET_PATHS.deepSkyTiles, encodeSectionFile(sections));
  return objects.filter((object) => !findTierSpec(object)).map(encodeRow);
}
