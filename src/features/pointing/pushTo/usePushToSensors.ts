import { useEffect, useEffectEvent } from "react";

import { sessionRecord } from "@/core/records/session";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useMotionTracking } from "@/state/pointing/useMotionTracking";
import { useRecordField, useRecordPatch, useRecordStore } from "@/state/records/useRecord";

/**
 * Takes the sensors over from Point-to-sky, and calls `onEnd` if they fail or Point-to-sky is turned on again. They keep
 * running while the user picks a target on another screen, because a restart can shift their heading.
 */
export function usePushToSensors(onEnd: () => void): void {
  const { telescopeSync } = usePointingStores();
  const { site } = useActiveLocation();
  const session = useRecordStore(sessionRecord);
  const patchSession = useRecordPatch(sessionRecord);
  const isPointing = useRecordField(sessionRecord, "pointMode");
  const isTracking = useIsAppActive() && !isPointing;
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    patchSession({ pointMode: false });
    return session.subscribe(() => {
      if (session.getValue().pointMode) handleEnd();
    });
  }, [session, patchSession]);

  useMotionTracking(isTracking, onEnd);

  // The alignment holds only for the sensor run and the site in which it was made.
  useEffect(() => {
    if (!isTracking) return;
    return () => {
      const sync = telescopeSync.getValue();
      if (sync) telescopeSync.setValue({ ...sync, syncedUtcMs: null });
    };
  }, [isTracking, site, telescopeSync]);
}
