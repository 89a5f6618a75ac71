import { useCallback } from "react";

import type { SkyObject } from "@/core/catalog/types";
import type { Tour } from "@/core/tours/tour";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";

/** Returns the tour's related object, or undefined while it loads and if the catalogue does not know it. */
export function useTourObject({ objectId }: Tour): SkyObject | undefined {
  const catalog = useCatalog();
  return useAsyncValue(useCallback(() => catalog.loadObject(objectId), [catalog, objectId])).value;
}
