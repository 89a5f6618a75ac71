import { useEffect } from "react";

import { sessionRecord } from "@/core/records/session";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";
import { useStoreSelector } from "@/state/store";

/**
 * The default view faces south. South of the equator the Sun, Moon and planets cross the northern sky, so a view that
 * is still at its default turns north. The location of a link does not turn it, because the view is saved.
 */
export function useSouthernDefaultView(): void {
  const camera = useCameraController();
  const { activeLocation } = useLocationStores();
  const isSouthern = useStoreSelector(activeLocation, ({ source, site }) => source !== "link" && site.latDeg < 0);

  useEffect(() => {
    const { base, trackedTarget } = camera.getValue();
    const { viewAzDeg, viewAltDeg } = sessionRecord.defaultValue;
    const isDefaultView = trackedTarget === null && base.azDeg === viewAzDeg && base.altDeg === viewAltDeg;
    if (isSouthern && isDefaultView) camera.jumpTo({ azDeg: 0 });
  }, [isSouthern, camera]);
}
