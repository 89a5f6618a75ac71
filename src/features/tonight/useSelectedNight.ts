import { useEffect, useMemo, useState } from "react";

import { computeNight } from "@/core/planning/night/night";
import { findNightEpochDay } from "@/core/planning/night/nightDate";
import { SAMPLE_STEP_MS, type ObservingSession } from "@/core/planning/targets/evaluateTargets";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useSkyTime } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

interface SelectedNight {
  session: ObservingSession;
  /** The night of the time that the sky shows. */
  skyEpochDay: number;
  /** The night of the device's clock. */
  presentEpochDay: number;
  selectNight(epochDay: number): void;
}

function useDeviceTime(): number {
  const isActive = useIsScreenActive();
  const [utcMs, setUtcMs] = useState(Date.now);
  useEffect(() => {
    if (!isActive) return;
    const updateTime = (): void => setUtcMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, [isActive]);
  return utcMs;
}

/** Follows the sky's night. Selecting another leaves the sky's time alone, and lasts until the sky's night changes. */
export function useSelectedNight(): SelectedNight {
  const location = useActiveLocation();
  const { site, timeZone } = location;
  const deviceUtcMs = useDeviceTime();
  const skyEpochDay = findNightEpochDay(site, timeZone, useSkyTime(MS_PER_MINUTE));
  const presentEpochDay = findNightEpochDay(site, timeZone, deviceUtcMs);

  const [selection, setSelection] = useState({ skyEpochDay, epochDay: skyEpochDay });
  if (selection.skyEpochDay !== skyEpochDay) setSelection({ skyEpochDay, epochDay: skyEpochDay });
  const { epochDay } = selection;

  const night = useMemo(() => computeNight(site, timeZone, epochDay), [site, timeZone, epochDay]);
  // The device's clock decides what has passed, so that looking ahead in the sky does not shorten the lists.
  const startUtcMs = epochDay === presentEpochDay ? deviceUtcMs - (deviceUtcMs % SAMPLE_STEP_MS) : -Infinity;
  const session = useMemo(() => ({ night, siteConditions: location, startUtcMs }), [night, location, startUtcMs]);

  return {
    session,
    skyEpochDay,
    presentEpochDay,
    selectNight: (selectedEpochDay) => setSelection({ skyEpochDay, epochDay: selectedEpochDay }),
  };
}
