/**
 * The tiling of the sky: the six faces of a cube, each cut into 2^level × 2^level tiles of equal angular width. A tile's
 * index is (face × size + row) × size + column. The grid has no singularity at the poles or at RA 0.
 */
import { RAD_PER_DEG } from "@/core/math/scalar";
import { getSeparationDeg, type Cone, type Vector } from "@/core/math/vector";

/** `u` and `v` are in [0, 1] across the tile. */
export interface GridPosition {
  tileIndex: number;
  u: number;
  v: number;
}

export interface GridTile {
  tileIndex: number;
  bounds: Cone<"j2000">;
}

interface GridNode extends GridTile {
  cosRadius: number;
  sinRadius: number;
  children: GridNode[] | undefined;
}

const FACE_COUNT = 6;
const FACE_WIDTH_RAD = Math.PI / 2;
const CORNER_OFFSETS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

let faceNodes: GridNode[] | undefined;

export function getTileCount(level: number): number {
  return FACE_COUNT << (2 * level);
}

export function getGridPosition(direction: Vector<"j2000">, level: number): GridPosition {
  const size = 1 << level;
  const extents = direction.map(Math.abs);
  const axis = extents.indexOf(Math.max(...extents));
  const face = direction[axis] > 0 ? axis : axis + 3;
  const x = (Math.atan(direction[(axis + 1) % 3] / extents[axis]) / FACE_WIDTH_RAD + 0.5) * size;
  const y = (Math.atan(direction[(axis + 2) % 3] / extents[axis]) / FACE_WIDTH_RAD + 0.5) * size;
  const column = Math.min(size - 1, Math.floor(x));
  const row = Math.min(size - 1, Math.floor(y));
  return { tileIndex: (face * size + row) * size + column, u: x - column, v: y - row };
}

/** The inverse of `getGridPosition`. */
export function getGridDirection(level: number, tileIndex: number, u: number, v: number): Vector<"j2000"> {
  const size = 1 << level;
  const face = tileIndex >> (2 * level);
  const x = Math.tan((((tileIndex % size) + u) / size - 0.5) * FACE_WIDTH_RAD);
  const y = Math.tan(((((tileIndex >> level) % size) + v) / size - 0.5) * FACE_WIDTH_RAD);
  const scale = 1 / Math.sqrt(1 + x * x + y * y);
  const normal = face < 3 ? scale : -scale;
  if (face % 3 === 0) return [normal, x * scale, y * scale];
  return face % 3 === 1 ? [y * scale, normal, x * scale] : [x * scale, y * scale, normal];
}

function createNode(level: number, tileIndex: number): GridNode {
  const center = getGridDirection(level, tileIndex, 0.5, 0.5);
  const corners = CORNER_OFFSETS.map(([u, v]) => getGridDirection(level, tileIndex, u, v));
  const radiusDeg = Math.max(...corners.map((corner) => getSeparationDeg(center, corner)));
  return {
    tileIndex,
    bounds: { center, radiusDeg },
    cosRadius: Math.cos(radiusDeg * RAD_PER_DEG),
    sinRadius: Math.sin(radiusDeg * RAD_PER_DEG),
    children: undefined,
  };
}

function createChildNodes(level: number, tileIndex: number): GridNode[] {
  const size = 1 << level;
  const firstChildIndex = (tileIndex >> level) * 4 * size + (tileIndex % size) * 2;
  return CORNER_OFFSETS.map(([column, row]) => createNode(level + 1, firstChildIndex + row * 2 * size + column));
}

/** Returns the tiles whose bounds come within `marginDeg` of `region`, by descending from the cube's faces. */
export function findGridTiles(region: Cone<"j2000">, level: number, marginDeg: number): GridTile[] {
  const [x, y, z] = region.center;
  const reachDeg = region.radiusDeg + marginDeg;
  const cosReach = Math.cos(reachDeg * RAD_PER_DEG);
  const sinReach = Math.sin(reachDeg * RAD_PER_DEG);
  const tiles: GridTile[] = [];

  function visitNodes(nodes: GridNode[], nodeLevel: number): void {
    for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
      const node = nodes[nodeIndex];
      const { center, radiusDeg } = node.bounds;
      // This is doConesOverlap with the cosine of the summed radii expanded, which avoids two calls for each node.
      const minCosine = cosReach * node.cosRadius - sinReach * node.sinRadius;
      if (x * center[0] + y * center[1] + z * center[2] < minCosine && reachDeg + radiusDeg < 180) continue;
      if (nodeLevel === level) {
        tiles.push(node);
      } else {
        node.children ??= createChildNodes(nodeLevel, node.tileIndex);
        visitNodes(node.children, nodeLevel + 1);
      }
    }
  }

  faceNodes ??= Array.from({ length: FACE_COUNT }, (_, face) => createNode(0, face));
  visitNodes(faceNodes, 0);
  return tiles;
}
