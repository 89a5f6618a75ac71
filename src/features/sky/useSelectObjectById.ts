import { useCallback, useRef } from "react";

import { useCatalog } from "@/state/catalog";
import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";
import { useSkyViewStores } from "@/state/SkyViewProvider";

/** Returns a stable function that loads and selects an object. Undefined clears the selection. The last call wins. */
export function useSelectObjectById(): (objectId: string | undefined) => void {
  const catalog = useCatalog();
  const { selectedObject } = useSkyViewStores();
  const { haptics } = useServices();
  const { showNotice } = useNotices();
  const latestObjectId = useRef<string>(undefined);

  return useCallback(
    (objectId) => {
      latestObjectId.current = objectId;
      if (objectId === undefined) return selectedObject.setValue(null);
      haptics.playEffect("selection");
      catalog.loadObject(objectId).then(
        (object) => latestObjectId.current === objectId && selectedObject.setValue(object ?? null),
        () => showNotice("That object’s details could not be loaded. Tap it to try again."),
      );
    },
    [catalog, selectedObject, haptics, showNotice],
  );
}
