import { applyRotation, invertRotation } from "@/core/math/rotation";
import { createDirection, getSeparationDeg, type Vector } from "@/core/math/vector";

import { formatPolygon, PATH_UNITS_PER_POINT } from "../pathData";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";
import { getBodyToView } from "./bodyView";
import { applyTransform, DISC_RADIUS_UNITS, type AffineTransform, type MeshPiece } from "./discShapes";
import { projectToMoonTexture } from "./moonTexture";

// The disc is divided into fixed triangles. Libration changes only which part of the texture each of them shows.

const SECTOR_COUNT = 8;

/** The rings of vertices, by their angle on the globe from the centre of the disc. */
const INNER_RING_DEG = 36;
const MIDDLE_RING_DEG = 63;
const OUTER_RING_DEG = 83;

/** Neighbouring pieces overlap by this many radii, so that antialiasing leaves no seam between them. */
const OVERLAP = 0.005;
/** The outer pieces extend this far past their outer edge, which takes them beyond the limb. */
const LIMB_EXTENSION = 0.04;

/** A smaller change in libration moves nothing by more than a third of a point at the narrowest field. */
const LIBRATION_TOLERANCE_DEG = 0.02;

export interface MoonMesh {
  pieces: readonly MeshPiece[];
  /**
   * Returns where the mesh draws a point of the surface, in disc coordinates. That is within 0.02 radii of its true
   * place. Returns undefined for a point on the far side or within about 10° of the limb.
   */
  projectPoint(direction: Vector<"body">): ScreenPoint | undefined;
}

interface MeshVertex {
  direction: Vector<"view">;
  isOuter: boolean;
}

/** The vertices of each triangle run anticlockwise. */
function listTriangles(): MeshVertex[][] {
  return Array.from({ length: SECTOR_COUNT }, (_, sectorIndex) => {
    const createRing = (angleDeg: number, sectorFractions: readonly number[]): MeshVertex[] =>
      sectorFractions.map((fraction) => ({
        direction: createDirection((360 * (sectorIndex + fraction)) / SECTOR_COUNT, 90 - angleDeg),
        isOuter: angleDeg === OUTER_RING_DEG,
      }));
    const [center] = createRing(0, [0]);
    const inner = createRing(INNER_RING_DEG, [0, 1]);
    const middle = createRing(MIDDLE_RING_DEG, [0, 0.5, 1]);
    const outer = createRing(OUTER_RING_DEG, [0.25, 0.75, 1.25]);
    return [
      [center, inner[0], inner[1]],
      [inner[0], middle[0], middle[1]],
      [inner[0], middle[1], inner[1]],
      [inner[1], middle[1], middle[2]],
      [middle[0], outer[0], middle[1]],
      [middle[1], outer[1], middle[2]],
      [middle[1], outer[0], outer[1]],
      [middle[2], outer[1], outer[2]],
    ];
  }).flat();
}

function getDiscPoint({ direction }: MeshVertex, scale = 1): ScreenPoint {
  return { x: direction[0] * scale, y: -direction[1] * scale };
}

function formatClipPath(triangle: readonly MeshVertex[]): string {
  const radius = DISC_RADIUS_UNITS / PATH_UNITS_PER_POINT;
  const corners = triangle.flatMap((vertex, index) => {
    const edge = [vertex, triangle[(index + 1) % 3]];
    const scale = edge.every(({ isOuter }) => isOuter) ? 1 + LIMB_EXTENSION : 1;
    const [from, to] = edge.map((end) => getDiscPoint(end, radius * scale));
    const factor = (OVERLAP * radius) / getScreenDistance(from, to);
    const alongX = (to.x - from.x) * factor;
    const alongY = (to.y - from.y) * factor;
    return [
      { x: from.x - alongY - alongX, y: from.y + alongX - alongY },
      { x: to.x - alongY + alongX, y: to.y + alongX + alongY },
    ];
  });
  return formatPolygon(corners);
}

/** Returns the transform that takes the triangle `source` to `target`, with its translation in path units. */
function solveTransform(source: readonly ScreenPoint[], target: readonly ScreenPoint[]): AffineTransform {
  const getEdges = ([origin, ...ends]: readonly ScreenPoint[]): ScreenPoint[] =>
    ends.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
  const [sourceU, sourceV] = getEdges(source);
  const [targetU, targetV] = getEdges(target);
  const determinant = sourceU.x * sourceV.y - sourceV.x * sourceU.y;
  const a = (targetU.x * sourceV.y - targetV.x * sourceU.y) / determinant;
  const b = (targetU.y * sourceV.y - targetV.y * sourceU.y) / determinant;
  const c = (targetV.x * sourceU.x - targetU.x * sourceV.x) / determinant;
  const d = (targetV.y * sourceU.x - targetU.y * sourceV.x) / determinant;
  const e = target[0].x - a * source[0].x - c * source[0].y;
  const f = target[0].y - b * source[0].x - d * source[0].y;
  return [a, b, c, d, e * DISC_RADIUS_UNITS, f * DISC_RADIUS_UNITS];
}

/** The vertices must run anticlockwise on screen. */
function isPointInTriangle({ x, y }: ScreenPoint, vertices: readonly ScreenPoint[]): boolean {
  return vertices.every((from, index) => {
    const to = vertices[(index + 1) % 3];
    return (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x) <= Number.EPSILON;
  });
}

let meshCells: { triangle: MeshVertex[]; clipPathData: string }[] | undefined;
let cache: { observerDirection: Vector<"body">; mesh: MoonMesh } | undefined;

function buildMoonMesh(observerDirection: Vector<"body">): MoonMesh {
  const viewToBody = invertRotation(getBodyToView(observerDirection));
  meshCells ??= listTriangles().map((triangle) => ({ triangle, clipPathData: formatClipPath(triangle) }));
  const textureTriangles = meshCells.map(({ triangle }) =>
    triangle.map(({ direction }) => projectToMoonTexture(applyRotation(viewToBody, direction))),
  );
  const pieces = meshCells.map(({ triangle, clipPathData }, index) => {
    const discPoints = triangle.map((vertex) => getDiscPoint(vertex));
    return { clipPathData, transform: solveTransform(textureTriangles[index], discPoints) };
  });

  function projectPoint(direction: Vector<"body">): ScreenPoint | undefined {
    const point = projectToMoonTexture(direction);
    const piece = pieces.find((_, index) => isPointInTriangle(point, textureTriangles[index]));
    if (!piece) return undefined;
    const [a, b, c, d, e, f] = piece.transform;
    return applyTransform([a, b, c, d, e / DISC_RADIUS_UNITS, f / DISC_RADIUS_UNITS], point);
  }

  return { pieces, projectPoint };
}

/** Returns the same mesh until the libration has visibly changed, so that React skips it on most frames. */
export function getMoonMesh(observerDirection: Vector<"body">): MoonMesh {
  if (!cache || getSeparationDeg(cache.observerDirection, observerDirection) > LIBRATION_TOLERANCE_DEG) {
    cache = { observerDirection, mesh: buildMoonMesh(observerDirection) };
  }
  return cache.mesh;
}
