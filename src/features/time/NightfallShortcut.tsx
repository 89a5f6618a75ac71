import type { ReactNode } from "react";

import type { Scene } from "@/core/scene/buildScene";
import { findNightfallUtcMs, isSunUp } from "@/core/time/nightfall";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useNotices } from "@/state/NoticeProvider";
import { useSceneSample } from "@/state/useSceneSample";

import { TimeShortcut } from "./TimeShortcut";

const UPDATE_INTERVAL_MS = 1000;

function selectIsDaytime({ context }: Scene): boolean {
  return isSunUp(context.sky);
}

/** By day, offers the sky of the coming evening. */
export function NightfallShortcut(): ReactNode {
  const clock = useSkyClock();
  const { site, source } = useActiveLocation();
  const { showNotice } = useNotices();
  const isDaytime = useSceneSample(selectIsDaytime, UPDATE_INTERVAL_MS);

  function showNightfall(): void {
    const nightfallUtcMs = findNightfallUtcMs(site, clock.getUtcMs());
    if (nightfallUtcMs === null) return showNotice("The Sun does not set here today");
    // A preview is not saved, so that the app opens on the live sky that evening.
    clock.pauseAt(nightfallUtcMs, { isSaved: false });
  }

  return (
    isDaytime &&
    source !== "none" && <TimeShortcut label="Skip to nightfall" icon="play-forward-outline" onPress={showNightfall} />
  );
}
