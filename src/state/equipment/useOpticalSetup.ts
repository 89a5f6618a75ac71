import { useMemo } from "react";

import { equipmentChoiceRecord, equipmentRecord } from "@/core/records/equipment";
import { resolveSetup, type OpticalSetup } from "@/core/telescope/opticalSetup";

import { useRecord } from "../records/useRecord";

/** Returns the equipment in use, memoised, or null when the user has no instrument. */
export function useOpticalSetup(): OpticalSetup | null {
  const [equipment] = useRecord(equipmentRecord);
  const [choice] = useRecord(equipmentChoiceRecord);
  return useMemo(() => resolveSetup(equipment, choice), [equipment, choice]);
}
