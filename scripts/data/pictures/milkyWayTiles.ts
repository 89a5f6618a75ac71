import { rotateAboutAxis } from "@/core/math/rotation";
import { wrapSignedDegrees } from "@/core/math/scalar";
import {
  createDirection,
  getCrossProduct,
  getDotProduct,
  getSeparationDeg,
  getSphericalAngles,
  type Vector,
} from "@/core/math/vector";
import type { PatchRecord } from "@/core/scene/patches/patchPlane";

import { fitPatchRecord, getSmoothStep } from "./patchImage";

export interface MilkyWayTile {
  record: PatchRecord;
  getWeight(direction: Vector<"j2000">): number;
}

// The galactic axes only lay out the grid. No position on the sky depends on them.
const GALACTIC_POLE = createDirection<"j2000">(192.8595, 27.1283);
const GALACTIC_CENTER = createDirection<"j2000">(266.405, -28.9362);
const GALACTIC_EAST = getCrossProduct(GALACTIC_POLE, GALACTIC_CENTER);

const CELL_SIZE_DEG = 20;
/** Neighbours cross-fade over twice this width, which hides the misfit of their edges in wide fields. */
const HALF_OVERLAP_DEG = 3.5;
/** The band fades to nothing between these galactic latitudes. */
const BAND_FADE_START_DEG = 18;
const BAND_FADE_END_DEG = 1.5 * CELL_SIZE_DEG + HALF_OVERLAP_DEG;

/** They lie at the edge of the band and beyond it. */
const MAGELLANIC_CLOUDS: readonly PatchRecord[] = [
  ["milky_way_lmc", 80.5, -68.8, 17, 0],
  ["milky_way_smc", 13.2, -72.8, 10, 0],
];

function createGalacticDirection(lonDeg: number, latDeg: number): Vector<"j2000"> {
  return rotateAboutAxis(rotateAboutAxis(GALACTIC_CENTER, GALACTIC_EAST, -latDeg), GALACTIC_POLE, lonDeg);
}

function getCellWeight(offsetDeg: number): number {
  return getSmoothStep(Math.abs(offsetDeg), CELL_SIZE_DEG / 2 + HALF_OVERLAP_DEG, CELL_SIZE_DEG / 2 - HALF_OVERLAP_DEG);
}

function getBandWeight(direction: Vector<"j2000">): number {
  const latDeg = 90 - getSeparationDeg(direction, GALACTIC_POLE);
  return getSmoothStep(Math.abs(latDeg), BAND_FADE_END_DEG, BAND_FADE_START_DEG);
}

function createBandTile(imageId: string, centerLonDeg: number, centerLatDeg: number): MilkyWayTile {
  const reachDeg = CELL_SIZE_DEG / 2 + HALF_OVERLAP_DEG;
  const offsetsDeg = [-reachDeg, 0, reachDeg];
  const outline = offsetsDeg.flatMap((lonOffsetDeg) =>
    offsetsDeg.map((latOffsetDeg) => createGalacticDirection(centerLonDeg + lonOffsetDeg, centerLatDeg + latOffsetDeg)),
  );
  return {
    record: fitPatchRecord(imageId, createGalacticDirection(centerLonDeg, centerLatDeg), GALACTIC_POLE, outline),
    getWeight(direction) {
      const { lonDeg, latDeg } = getSphericalAngles([
        getDotProduct(direction, GALACTIC_CENTER),
        getDotProduct(direction, GALACTIC_EAST),
        getDotProduct(direction, GALACTIC_POLE),
      ]);
      const cellWeight = getCellWeight(wrapSignedDegrees(lonDeg - centerLonDeg)) * getCellWeight(latDeg - centerLatDeg);
      return cellWeight * getBandWeight(direction);
    },
  };
}

function createCloudTile(record: PatchRecord): MilkyWayTile {
  const [, raDeg, decDeg, sideDeg] = record;
  const center = createDirection<"j2000">(raDeg, decDeg);
  return {
    record,
    getWeight: (direction) =>
      getSmoothStep(getSeparationDeg(direction, center), sideDeg / 2, sideDeg / 4) * (1 - getBandWeight(direction)),
  };
}

/** Returns three staggered rows of squares along the galactic equator, and one square for each Magellanic Cloud. */
export function createMilkyWayTiles(): MilkyWayTile[] {
  const tiles: MilkyWayTile[] = [];
  for (const rowIndex of [-1, 0, 1]) {
    for (let columnIndex = 0; columnIndex < 360 / CELL_SIZE_DEG; columnIndex++) {
      const lonDeg = (columnIndex + rowIndex / 2) * CELL_SIZE_DEG;
      tiles.push(createBandTile(`milky_way_${tiles.length}`, lonDeg, rowIndex * CELL_SIZE_DEG));
    }
  }
  return [...tiles, ...MAGELLANIC_CLOUDS.map(createCloudTile)];
}
