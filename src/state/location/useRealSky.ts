import { isRemoteLocation } from "@/core/locations/activeLocation";
import { sessionRecord } from "@/core/records/session";

import { useSkyClock } from "../clock/SkyClockProvider";
import { useRecordField } from "../records/useRecord";
import { useStoreSelector } from "../store";
import { useActiveLocation } from "./ActiveLocationProvider";
import { useAutoLocator } from "./AutoLocationProvider";
import { useLocationActions } from "./useLocationActions";

interface RealSky {
  isLive: boolean;
  isRemote: boolean;
  returnToRealSky(): void;
}

/** Reports how the sky shown differs from the one over the phone now. */
export function useRealSky(): RealSky {
  const clock = useSkyClock();
  const location = useActiveLocation();
  const { selectAutoLocation } = useLocationActions();
  const lastAutoFix = useRecordField(sessionRecord, "lastAutoFix");
  // A fix from an earlier launch may predate a journey.
  const isFixCurrent = useStoreSelector(useAutoLocator(), (status) => status === "located");
  const isRemote = isRemoteLocation(location, isFixCurrent ? lastAutoFix : null);
  return {
    isLive: useStoreSelector(clock, (state) => state.timeMode === "live"),
    isRemote,
    returnToRealSky() {
      if (isRemote) selectAutoLocation();
      clock.returnToNow();
    },
  };
}
