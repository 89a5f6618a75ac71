import type { ReactNode } from "react";

import { createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import type { Scene } from "@/core/scene/buildScene";
import { findNightfallUtcMs } from "@/core/time/nightfall";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useNotices } from "@/state/NoticeProvider";
import { useSceneSample } from "@/state/useSceneSample";

import { TimeShortcut } from "./TimeShortcut";

const UPDATE_INTERVAL_MS = 1000;

function isSunUp({ context }: Scene): boolean {
  return observeTarget(createBodyTarget("sun"), context.sky).altDeg > 0;
}

/** By day, offers the sky of the coming evening. */
export function NightfallShortcut(): ReactNode {
  const clock = useSkyClock();
  const { site, source } = useActiveLocation();
  const { showNotice } = useNotices();
  const isDaytime = useSceneSample(isSunUp, UPDATE_INTERVAL_MS);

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
