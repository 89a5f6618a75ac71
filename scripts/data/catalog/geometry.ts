import { getTangentBasis } from "@/core/math/rotation";
import { RAD_PER_DEG } from "@/core/math/scalar";
import {
  addVectors,
  getDotProduct,
  getSeparationDeg,
  normalizeVector,
  scaleVector,
  type Cone,
  type Vector,
} from "@/core/math/vector";

type Direction = Vector<"j2000">;

const RAD_PER_ARCSEC = RAD_PER_DEG / 3600;
/** The neighbour index cuts space into cubes of this edge, about 14′. */
const CELL_SIZE = 1 / 250;

export function getSeparationArcsec(a: Direction, b: Direction): number {
  return getSeparationDeg(a, b) * 3600;
}

/** Returns a vector in the tangent plane at `direction`, in radians. */
export function createTangentVector(direction: Direction, eastArcsec: number, northArcsec: number): Direction {
  const { east, north } = getTangentBasis(direction);
  return addVectors(scaleVector(east, eastArcsec * RAD_PER_ARCSEC), scaleVector(north, northArcsec * RAD_PER_ARCSEC));
}

export function getEnclosingCone(directions: readonly Direction[]): Cone<"j2000"> {
  const center = normalizeVector(directions.reduce((sum, direction) => addVectors(sum, direction)));
  return { center, radiusDeg: Math.max(...directions.map((direction) => getSeparationDeg(center, direction))) };
}

function getCellKeys(direction: Direction, radiusRad: number): number[] {
  const [minX, minY, minZ] = direction.map((component) => Math.floor((component - radiusRad) / CELL_SIZE));
  const [maxX, maxY, maxZ] = direction.map((component) => Math.floor((component + radiusRad) / CELL_SIZE));
  const cellKeys: number[] = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) {
      for (let z = minZ; z <= maxZ; z++) cellKeys.push((x * 1000 + y) * 1000 + z);
    }
  }
  return cellKeys;
}

/** A spatial hash for cross-matching at radii of up to a few degrees. */
export function createNeighborIndex<T extends { direction: Direction }>(
  items: readonly T[],
): { addItem(item: T): void; findNeighbors(direction: Direction, radiusArcsec: number): T[] } {
  const cells = new Map<number, T[]>();

  function addItem(item: T): void {
    const [cellKey] = getCellKeys(item.direction, 0);
    cells.set(cellKey, [...(cells.get(cellKey) ?? []), item]);
  }

  function findNeighbors(direction: Direction, radiusArcsec: number): T[] {
    const radiusRad = radiusArcsec * RAD_PER_ARCSEC;
    const minCosine = Math.cos(radiusRad);
    return getCellKeys(direction, radiusRad).flatMap((cellKey) =>
      (cells.get(cellKey) ?? []).filter((item) => getDotProduct(item.direction, direction) >= minCosine),
    );
  }

  items.forEach(addItem);
  return { addItem, findNeighbors };
}
