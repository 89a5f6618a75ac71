import type { ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { sessionRecord } from "@/core/records/session";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useRealSky } from "@/state/location/useRealSky";
import { useRecordField } from "@/state/records/useRecord";

import { NightfallShortcut } from "./NightfallShortcut";
import { TimeShortcut } from "./TimeShortcut";

/** The shortcut between the live sky and another one. While pointing, it warns that the two differ. */
export function HereAndNowHint(): ReactElement | null {
  const clock = useSkyClock();
  const { isLive, isRemote, returnToRealSky } = useRealSky();
  const isPointing = useRecordField(sessionRecord, "pointMode");
  if (!isPointing && isLive) return <NightfallShortcut />;
  if (!isPointing) return <TimeShortcut label="Back to now" icon="arrow-undo-outline" onPress={clock.returnToNow} />;

  const differences = [isRemote && "place", !isLive && "time"].filter(Boolean);
  if (differences.length === 0) return null;
  return (
    <Hint
      icon="alert-circle-outline"
      message={`This sky is for another ${differences.join(" and ")}`}
      action={{ label: "Show my sky", onPress: returnToRealSky }}
    />
  );
}
