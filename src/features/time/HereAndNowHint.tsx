import type { ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { isRemoteLocation } from "@/core/locations/activeLocation";
import { sessionRecord } from "@/core/records/session";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useAutoLocator } from "@/state/location/AutoLocationProvider";
import { useLocationActions } from "@/state/location/useLocationActions";
import { useRecordField } from "@/state/records/useRecord";
import { useStoreSelector } from "@/state/store";

import { BackToNowButton } from "./BackToNowButton";

/** Warns that point-to-sky will not match the real sky, and offers the way back. */
export function HereAndNowHint(): ReactElement | null {
  const clock = useSkyClock();
  const location = useActiveLocation();
  const { selectAutoLocation } = useLocationActions();
  const isLive = useStoreSelector(clock, (state) => state.timeMode === "live");
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const lastAutoFix = useRecordField(sessionRecord, "lastAutoFix");
  // A fix from an earlier launch may predate a journey.
  const isFixCurrent = useStoreSelector(useAutoLocator(), (status) => status === "located");

  if (!isPointing) return isLive ? null : <BackToNowButton onPress={clock.returnToNow} />;

  const isRemote = isRemoteLocation(location, isFixCurrent ? lastAutoFix : null);
  const differences = [isRemote && "place", !isLive && "time"].filter(Boolean);
  if (differences.length === 0) return null;

  function returnToHereAndNow(): void {
    if (isRemote) selectAutoLocation();
    clock.returnToNow();
  }

  return (
    <Hint
      icon="alert-circle-outline"
      message={`This sky is for another ${differences.join(" and ")}`}
      action={{ label: "Show my sky", onPress: returnToHereAndNow }}
    />
  );
}
