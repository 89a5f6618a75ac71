import { useMemo, useState } from "react";

import { computeNight } from "@/core/planning/night/night";
import { findNightEpochDay } from "@/core/planning/night/nightDate";
import { SAMPLE_STEP_MS, type ObservingSession } from "@/core/planning/targets/evaluateTargets";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyTime } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

import { useDeviceTime } from "./useDeviceTime";

interface SelectedNight {
  session: ObservingSession;
  /** The sky's night or, if the sky has only followed the user to a selected night, the night that it came from. */
  defaultEpochDay: number;
  /** The night of the device's clock. */
  presentEpochDay: number;
  selectNight(epochDay: number): void;
  /** Selects the default night. If that is the present one and the sky has left it, the sky returns too. */
  resetNight(): void;
}

/** Follows the sky's night. Selecting another leaves the sky's time alone, and lasts until the sky's night changes. */
export function useSelectedNight(): SelectedNight {
  const clock = useSkyClock();
  const location = useActiveLocation();
  const { site, timeZone } = location;
  const deviceUtcMs = useDeviceTime();
  const skyEpochDay = findNightEpochDay(site, timeZone, useSkyTime(MS_PER_MINUTE));
  const presentEpochDay = findNightEpochDay(site, timeZone, deviceUtcMs);

  const skySelection = { skyEpochDay, defaultEpochDay: skyEpochDay, epochDay: skyEpochDay };
  const [selection, setSelection] = useState(skySelection);
  const { epochDay, defaultEpochDay } = selection;
  if (selection.skyEpochDay !== skyEpochDay) {
    const hasSkyFollowed = skyEpochDay === epochDay && skyEpochDay !== presentEpochDay;
    setSelection(hasSkyFollowed ? { ...selection, skyEpochDay } : skySelection);
  }

  const night = useMemo(() => computeNight(site, timeZone, epochDay), [site, timeZone, epochDay]);
  // The device's clock decides what has passed, so that looking ahead in the sky does not shorten the lists.
  const startUtcMs = epochDay === presentEpochDay ? deviceUtcMs - (deviceUtcMs % SAMPLE_STEP_MS) : -Infinity;
  const session = useMemo(() => ({ night, siteConditions: location, startUtcMs }), [night, location, startUtcMs]);

  function selectNight(selectedEpochDay: number): void {
    setSelection({ ...selection, epochDay: selectedEpochDay });
  }

  function resetNight(): void {
    selectNight(defaultEpochDay);
    if (defaultEpochDay === presentEpochDay && skyEpochDay !== presentEpochDay) clock.returnToNow();
  }

  return { session, defaultEpochDay, presentEpochDay, selectNight, resetNight };
}
