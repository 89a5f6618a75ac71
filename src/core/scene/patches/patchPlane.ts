import { getTangentBasis, rotateAboutAxis } from "@/core/math/rotation";
import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import { createDirection, getCrossProduct, type Cone, type Vector } from "@/core/math/vector";

/** A row of a generated geometry table. `positionAngleDeg` is that of the image's top, from north through east. */
export type PatchRecord = readonly [
  imageId: string,
  raDeg: number,
  decDeg: number,
  sideDeg: number,
  positionAngleDeg: number,
];

/** A square image in stereographic projection about its own centre. The cone reaches its corners. */
export interface PatchPlane extends Cone<"j2000"> {
  imageId: string;
  /** The image's axes at `center`, as seen from inside the sphere. */
  right: Vector<"j2000">;
  up: Vector<"j2000">;
  /** In plane units, in which a direction θ from the centre lies at the radius tan(θ/2). */
  halfSide: number;
}

export function createPatchPlane([imageId, raDeg, decDeg, sideDeg, positionAngleDeg]: PatchRecord): PatchPlane {
  const center = createDirection<"j2000">(raDeg, decDeg);
  const up = rotateAboutAxis(getTangentBasis(center).north, center, -positionAngleDeg);
  const halfSide = Math.tan((sideDeg * RAD_PER_DEG) / 4);
  const radiusDeg = 2 * Math.atan(Math.SQRT2 * halfSide) * DEG_PER_RAD;
  return { imageId, center, radiusDeg, right: getCrossProduct(center, up), up, halfSide };
}

/** Returns the unit vector at `x` (right) and `y` (up), in plane units. */
export function getPlaneDirection({ center, right, up }: PatchPlane, x: number, y: number): Vector<"j2000"> {
  const factor = 2 / (1 + x * x + y * y);
  return [
    factor * (center[0] + x * right[0] + y * up[0]) - center[0],
    factor * (center[1] + x * right[1] + y * up[1]) - center[1],
    factor * (center[2] + x * right[2] + y * up[2]) - center[2],
  ];
}
