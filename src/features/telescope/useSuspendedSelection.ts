import { useEffect } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { useSkyViewStores } from "@/state/SkyViewProvider";

/** Clears the selection, whose marker would compete with a tool's own. Unmounting selects `object` if nothing else is. */
export function useSuspendedSelection(object: SkyObject | null): void {
  const { selectedObject } = useSkyViewStores();

  useEffect(() => {
    selectedObject.setValue(null);
    return () => selectedObject.setValue(selectedObject.getValue() ?? object);
  }, [selectedObject, object]);
}
