import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { buildGuideArrow } from "@/core/pointing/guideArrow";
import { getViewOrientation, type PhonePose } from "@/core/pointing/heading";
import { buildReticleRing, getReticleLabelOffset, reserveReticleLabelSpace } from "@/core/pointing/reticle";
import { sessionRecord } from "@/core/records/session";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useHasPose, usePointingStores } from "@/state/pointing/PointingProvider";
import { useGeomagneticField } from "@/state/pointing/useGeomagneticField";
import { useMotionTracking } from "@/state/pointing/useMotionTracking";
import { useSensorCamera } from "@/state/pointing/useSensorCamera";
import { useRecordPatch } from "@/state/records/useRecord";
import { useSelectedObject, useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { ReticleLabel } from "./ReticleLabel";
import { useWidenCloseUp } from "./useWidenCloseUp";

/** Point-to-sky runs while this is mounted and its screen is showing. */
export function PointingOverlay(): ReactNode {
  const patchSession = useRecordPatch(sessionRecord);
  const alignment = useStoreValue(usePointingStores().compassAlignment);
  const headingOffsetDeg = useGeomagneticField().declinationDeg + (alignment?.correctionDeg ?? 0);
  const hasPose = useHasPose();
  const hasSelection = useSelectedObject() !== null;
  const isAligning = useStoreValue(useSkyViewStores().activePanel)?.name === "align";

  useMotionTracking(useIsScreenActive(), () => patchSession({ pointMode: false }));
  useSensorCamera(useCallback((pose: PhonePose) => getViewOrientation(pose, headingOffsetDeg), [headingOffsetDeg]));
  useWidenCloseUp(hasPose);
  useSkyOverlay(hasPose ? buildReticleRing : null);
  // During Align the arrow and the name would lead to where the faulty compass puts the object.
  const isGuiding = hasPose && !isAligning;
  useSkyOverlay(isGuiding ? buildGuideArrow : null);
  useSkyOverlay(isGuiding ? reserveReticleLabelSpace : null);

  return (
    isGuiding && (
      <View style={[styles.labelRow, { paddingBottom: getReticleLabelOffset(hasSelection) }]}>
        <ReticleLabel />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  // Above the ring, where the cards of a small phone cannot cover it.
  labelRow: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: "50%",
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
