import { useCallback, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ErrorText } from "@/components/ErrorText";
import { getHorizontalAngles } from "@/core/math/vector";
import type { PhonePose } from "@/core/pointing/heading";
import { buildReticleRing } from "@/core/pointing/reticle";
import { isSunVisible } from "@/core/pointing/sunSafety";
import { getTubeDirection } from "@/core/pointing/telescopeAlignment";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSky } from "@/state/clock/useSkyTime";
import type { TelescopeSync } from "@/state/pointing/PointingProvider";
import { useSensorCamera } from "@/state/pointing/useSensorCamera";
import { useSelectedObject, useSkyOverlay } from "@/state/SkyViewProvider";

import { useWidenCloseUp } from "../useWidenCloseUp";
import { SyncControls } from "./SyncControls";
import { TargetFigures } from "./TargetFigures";

interface TelescopeGuideProps {
  sync: TelescopeSync;
}

/** The aligned state of Push-to: the map follows the tube, and figures lead to the selected object. */
export function TelescopeGuide({ sync }: TelescopeGuideProps): ReactElement {
  const target = useSelectedObject();
  const sky = useSky(MS_PER_MINUTE);
  useSkyOverlay(buildReticleRing);
  useWidenCloseUp(true);
  useSensorCamera(
    useCallback(
      ({ attitude }: PhonePose) => ({
        ...getHorizontalAngles(getTubeDirection(sync.alignment, attitude)),
        rollDeg: 0,
      }),
      [sync.alignment],
    ),
  );

  // Whatever the target, the way to it could cross the Sun.
  if (isSunVisible(sky)) {
    return <ErrorText message="Push-to is off while the Sun is up. Sunlight through a telescope blinds at once." />;
  }
  return (
    <>
      {target ? (
        <TargetFigures key={target.id} target={target} />
      ) : (
        <AppText>Tap an object on the map, or search for one, to be led to it.</AppText>
      )}
      <SyncControls sync={sync} />
    </>
  );
}
