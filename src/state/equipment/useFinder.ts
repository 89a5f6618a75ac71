import { useMemo } from "react";

import { DEFAULT_FINDER, listFinders, type Finder } from "@/core/planning/starHops/finders";
import { equipmentChoiceRecord, equipmentRecord } from "@/core/records/equipment";

import { useRecord, useRecordField } from "../records/useRecord";

/** Returns the finder used for star hops and all those on offer, both memoised. */
export function useFinder(): { finder: Finder; finders: readonly Finder[] } {
  const [equipment] = useRecord(equipmentRecord);
  const finderId = useRecordField(equipmentChoiceRecord, "finderId");
  const finders = useMemo(() => listFinders(equipment), [equipment]);
  return { finder: finders.find(({ id }) => id === finderId) ?? DEFAULT_FINDER, finders };
}
