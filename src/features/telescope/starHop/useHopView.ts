import { useEffect, useMemo } from "react";
import { Dimensions } from "react-native";

import type { Finder } from "@/core/planning/starHops/finders";
import { createHopLayer, FINDER_VIEW_SETTINGS, getHopView, OVERVIEW_SETTINGS } from "@/core/planning/starHops/hopView";
import type { HopRoute } from "@/core/planning/starHops/planStarHop";
import { sessionRecord } from "@/core/records/session";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { useRecordField } from "@/state/records/useRecord";
import { useSettingsOverride, useSkyOverlay } from "@/state/SkyViewProvider";

import { useImageOrientation } from "../useImageOrientation";
import { useSuspendedSelection } from "../useSuspendedSelection";

/** Shows the start as the eye sees it, and each later step as the finder does. */
export function useHopView(route: HopRoute, stepIndex: number, { fieldDeg, imageType }: Finder): void {
  const camera = useCameraController();
  const getSky = useSkyGetter();

  // A hand cannot hold a finder's field steady, so Point-to-sky keeps the overview.
  const framedStepIndex = useRecordField(sessionRecord, "pointMode") ? 0 : stepIndex;
  const isOverview = framedStepIndex === 0;

  useSkyOverlay(useMemo(() => createHopLayer(route, stepIndex, fieldDeg), [route, stepIndex, fieldDeg]));
  useSettingsOverride(isOverview ? OVERVIEW_SETTINGS : FINDER_VIEW_SETTINGS);
  useImageOrientation(isOverview ? "upright" : imageType);
  useSuspendedSelection(route[route.length - 1]);

  useEffect(() => {
    camera.flyTo(getHopView(route, framedStepIndex, { sky: getSky(), fieldDeg, viewport: Dimensions.get("window") }));
  }, [camera, getSky, route, framedStepIndex, fieldDeg]);
}
