import type { Equipment, ImageType } from "@/core/records/equipment";

/** What the user looks through while hopping. */
export interface Finder {
  id: string;
  name: string;
  fieldDeg: number;
  /** Null for a sight that gathers no light, such as a Telrad. */
  apertureMm: number | null;
  imageType: Exclude<ImageType, "mirrored">;
}

export const DEFAULT_FINDER: Finder = {
  id: "rightAngle9x50",
  name: "9×50 right-angle finder",
  fieldDeg: 5,
  apertureMm: 50,
  imageType: "upright",
};

const STANDARD_FINDERS: readonly Finder[] = [
  DEFAULT_FINDER,
  { id: "straight9x50", name: "9×50 straight finder", fieldDeg: 5, apertureMm: 50, imageType: "inverted" },
  { id: "straight6x30", name: "6×30 straight finder", fieldDeg: 7, apertureMm: 30, imageType: "inverted" },
  { id: "reflexSight", name: "Telrad or red dot", fieldDeg: 4, apertureMm: null, imageType: "upright" },
];

/** Returns the standard finders, followed by the user's binoculars. */
export function listFinders(equipment: readonly Equipment[]): Finder[] {
  const binoculars = equipment
    .filter((item) => item.kind === "binoculars")
    .map(({ id, name, fieldDeg, apertureMm }): Finder => ({ id, name, fieldDeg, apertureMm, imageType: "upright" }));
  return [...STANDARD_FINDERS, ...binoculars];
}

/** Returns the width of sky in view at once. The sky stays visible around the rings of a sight with no lens. */
export function getVisibleSpanDeg({ fieldDeg, apertureMm }: Finder): number {
  return apertureMm === null ? 2 * fieldDeg : fieldDeg;
}
