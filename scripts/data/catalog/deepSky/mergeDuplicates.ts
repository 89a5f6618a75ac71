import { createNeighborIndex, getSeparationArcsec } from "../geometry";
import { groupBy } from "../groupBy";
import type { OpenNgcEntry } from "../sources/openNgc";
import { OTHER_TYPE_CODE } from "./classification";

const DUPLICATE_RADIUS_ARCSEC = 10;

export interface MergedEntry extends OpenNgcEntry {
  duplicateDesignations: string[];
}

/** OpenNGC lists the members of a galaxy pair as "NED01", "NED02", …. The pair takes the brightest member's data. */
function mergeComponents(entries: readonly OpenNgcEntry[]): OpenNgcEntry[] {
  return [...groupBy(entries, (entry) => entry.designation.replace(/ NED.*/, ""))].map(([designation, members]) => {
    const [brightest] = [...members].sort((a, b) => (a.magnitude ?? 99) - (b.magnitude ?? 99));
    return { ...brightest, designation };
  });
}

/** Returns one entry for each object. An untyped entry at the position of a typed one is a second number for it. */
export function mergeDuplicates(sourceEntries: readonly OpenNgcEntry[]): MergedEntry[] {
  const entries = mergeComponents(sourceEntries);
  const { findNeighbors } = createNeighborIndex(entries.filter((entry) => entry.typeCode !== OTHER_TYPE_CODE));

  function findOriginal(entry: OpenNgcEntry): OpenNgcEntry {
    if (entry.typeCode !== OTHER_TYPE_CODE) return entry;
    const getOffsetArcsec = (other: OpenNgcEntry) => getSeparationArcsec(entry.direction, other.direction);
    const neighbors = findNeighbors(entry.direction, DUPLICATE_RADIUS_ARCSEC);
    return neighbors.sort((a, b) => getOffsetArcsec(a) - getOffsetArcsec(b))[0] ?? entry;
  }

  // A number that exists only as lettered components, such as NGC 317A and 317B, refers to component A.
  const designations = new Set(entries.map((entry) => entry.designation));
  function getImpliedDesignations({ designation }: OpenNgcEntry): string[] {
    const unlettered = designation.replace(/A$/, "");
    return designations.has(unlettered) ? [] : [unlettered];
  }

  return [...groupBy(entries, findOriginal)].map(([original, members]) => ({
    ...original,
    duplicateDesignations: [
      ...members.filter((member) => member !== original).map((member) => member.designation),
      ...members.flatMap(getImpliedDesignations),
    ],
  }));
}
