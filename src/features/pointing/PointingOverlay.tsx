import { useCallback, type ReactNode } from "react";

import { buildGuideArrow } from "@/core/pointing/guideArrow";
import { getViewOrientation, type DevicePose } from "@/core/pointing/heading";
import { sessionRecord } from "@/core/records/session";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useHasPose, usePointingStores } from "@/state/pointing/PointingProvider";
import { useGeomagneticField } from "@/state/pointing/useGeomagneticField";
import { useMotionTracking } from "@/state/pointing/useMotionTracking";
import { useSensorCamera } from "@/state/pointing/useSensorCamera";
import { useRecordPatch } from "@/state/records/useRecord";
import { useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

import { Reticle } from "./Reticle";

/** Point-to-sky runs while this is mounted and its screen is showing. */
export function PointingOverlay(): ReactNode {
  const patchSession = useRecordPatch(sessionRecord);
  const alignment = useStoreValue(usePointingStores().compassAlignment);
  const headingOffsetDeg = useGeomagneticField().declinationDeg + (alignment?.correctionDeg ?? 0);
  const hasPose = useHasPose();
  const isAligning = useStoreValue(useSkyViewStores().activePanel)?.name === "align";

  useMotionTracking(useIsScreenActive(), () => patchSession({ pointMode: false }));
  useSensorCamera(useCallback((pose: DevicePose) => getViewOrientation(pose, headingOffsetDeg), [headingOffsetDeg]));
  // During Align the arrow would lead to where the faulty compass puts the object.
  useSkyOverlay(hasPose && !isAligning ? buildGuideArrow : null);

  return hasPose && <Reticle />;
}
