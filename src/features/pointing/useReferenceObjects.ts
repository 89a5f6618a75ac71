import { useMemo } from "react";

import { listReferenceObjects, type ReferenceObject } from "@/core/pointing/referenceObjects";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { useSky } from "@/state/clock/useSkyTime";

/** Returns what can be aligned on, or undefined while the stars load. If they fail to, the Moon and planets remain. */
export function useReferenceObjects(): ReferenceObject[] | undefined {
  const sky = useSky(MS_PER_MINUTE);
  const { status, value } = useAsyncValue(useCatalog().loadNotableStars);
  return useMemo(
    () => (status === "loading" ? undefined : listReferenceObjects(value?.brightStars ?? [], sky)),
    [status, value, sky],
  );
}
