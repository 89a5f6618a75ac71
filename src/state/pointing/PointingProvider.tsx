import { useState, type ReactElement, type ReactNode } from "react";

import type { PhonePose } from "@/core/pointing/heading";
import type { TelescopeAlignment } from "@/core/pointing/telescopeAlignment";

import { createRequiredContext } from "../createRequiredContext";
import { createStore, useStoreSelector, type Store } from "../store";

interface CompassAlignment {
  objectName: string;
  /** Added to the magnetic declination. */
  correctionDeg: number;
}

export interface TelescopeSync {
  alignment: TelescopeAlignment;
  /** The time of the last sighting. Null when the sensors have restarted since, which can shift their heading. */
  syncedUtcMs: number | null;
}

/** None of it is saved, because a compass's error changes with its surroundings. */
interface PointingStores {
  /** Null while the sensors are off. It changes on every frame, so subscribe to it rather than render from it. */
  pose: Store<PhonePose | null>;
  needsCalibration: Store<boolean>;
  compassAlignment: Store<CompassAlignment | null>;
  telescopeSync: Store<TelescopeSync | null>;
}

const [PointingContext, usePointingStores] = createRequiredContext<PointingStores>("pointing");
export { usePointingStores };

export function useHasPose(): boolean {
  return useStoreSelector(usePointingStores().pose, (pose) => pose !== null);
}

export function PointingProvider({ children }: { children: ReactNode }): ReactElement {
  const [stores] = useState<PointingStores>(() => ({
    pose: createStore<PhonePose | null>(null),
    needsCalibration: createStore(false),
    compassAlignment: createStore<CompassAlignment | null>(null),
    telescopeSync: createStore<TelescopeSync | null>(null),
  }));
  return <PointingContext value={stores}>{children}</PointingContext>;
}
