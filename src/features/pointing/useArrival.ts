import { useEffect, useState } from "react";

import { useServices } from "@/state/services";

/** Hysteresis, so that an unsteady hand at the edge does not repeat the haptic. */
const DEPARTURE_RADIUS_FACTOR = 1.6;

/** Returns whether the view has reached its target, and plays a haptic when it does. */
export function useArrival(separationDeg: number, arrivalRadiusDeg: number): boolean {
  const { haptics } = useServices();
  const [wasArrived, setWasArrived] = useState(false);
  const isArrived = separationDeg <= arrivalRadiusDeg * (wasArrived ? DEPARTURE_RADIUS_FACTOR : 1);
  if (isArrived !== wasArrived) setWasArrived(isArrived);

  useEffect(() => {
    if (isArrived) haptics.playEffect("success");
  }, [isArrived, haptics]);

  return isArrived;
}
