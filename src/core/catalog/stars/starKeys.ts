/** A star key is a HIP number and a component (0 for the catalogue star, 1 for companion B, …) in one integer. */
const COMPONENT_SUFFIXES = ["", "b", "c", "d", "e", "f", "g", "h"];

export const MAX_HIP_NUMBER = 120416;

export function createStarKey(hipNumber: number, componentIndex: number): number {
  return hipNumber * COMPONENT_SUFFIXES.length + componentIndex;
}

/** Returns an id such as "hip65378", or "hip65378b" for a companion. */
export function formatStarId(starKey: number): string {
  const hipNumber = Math.floor(starKey / COMPONENT_SUFFIXES.length);
  return `hip${hipNumber}${COMPONENT_SUFFIXES[starKey % COMPONENT_SUFFIXES.length]}`;
}

export function parseStarId(id: string): { hipNumber: number; componentIndex: number } | undefined {
  const match = /^hip([1-9]\d{0,5})([b-h]?)$/.exec(id);
  return match ? { hipNumber: Number(match[1]), componentIndex: COMPONENT_SUFFIXES.indexOf(match[2]) } : undefined;
}
