import { useMemo, type ReactElement } from "react";

import { Button } from "@/components/Button";
import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { describeSkyPosition } from "@/core/facts/passWording";
import { findHopObstacle, findNextHopUtcMs } from "@/core/planning/starHops/planStarHop";
import { formatTimeOfDay, formatRelativeDay } from "@/core/time/formatTime";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useTrack } from "@/state/location/useTrack";

import { HopText } from "./HopText";

interface NoRouteAdviceProps {
  target: SkyObject;
  sky: Sky;
}

/** Says why there is no route now, and offers a better time when there is one. */
export function NoRouteAdvice({ target, sky }: NoRouteAdviceProps): ReactElement {
  const track = useTrack(target.target);
  const timeFormat = useTimeFormat();
  const showInSky = useShowInSky();
  const utcMs = useMemo(() => findNextHopUtcMs(track, sky.utcMs), [track, sky]);
  const messages = {
    belowHorizon: describeSkyPosition(track, sky, timeFormat),
    daylight: "It is unsafe to hop while the Sun is up.",
    tooFewStars:
      "Too few stars show in this sky for a route. Try another finder, or wait until it is higher or darker.",
  };
  return (
    <>
      <HopText text={messages[findHopObstacle(target, sky) ?? "tooFewStars"]} />
      {utcMs !== undefined && (
        <Button
          icon="time-outline"
          label={`Plan for ${formatTimeOfDay(utcMs, timeFormat)} ${formatRelativeDay(utcMs, sky.utcMs, timeFormat.timeZone)}`}
          onPress={() => showInSky({ utcMs })}
        />
      )}
    </>
  );
}
