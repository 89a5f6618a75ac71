import type { Vector } from "@/core/math/vector";

/** Returns one vector of an array of consecutive x, y, z triples, such as `StarTile.directions`. */
export function getPackedVector(components: ArrayLike<number>, vectorIndex: number): Vector<"j2000"> {
  const offset = vectorIndex * 3;
  return [components[offset], components[offset + 1], components[offset + 2]];
}
