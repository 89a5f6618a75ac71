import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { sessionRecord } from "@/core/records/session";
import { getFramingFovDeg } from "@/core/scene/framing";
import { OUT_OF_RANGE_MESSAGE } from "@/core/time/supportedRange";
import type { CameraDestination } from "@/state/camera/cameraController";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { useNotices } from "@/state/NoticeProvider";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useRecordPatch, useRecordStore } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";

interface SkyRequest extends CameraDestination {
  /** Selects and centres this, at a field that suits it unless `fovDeg` is given. */
  object?: SkyObject;
  /** Pauses the sky at this time. */
  utcMs?: number;
}

function shouldClosePanel(panelName: string | undefined, { object, utcMs, ...destination }: SkyRequest): boolean {
  if (object === undefined && Object.keys(destination).length === 0) return false;
  // Measure takes a selection as its second object, unless it comes with another time. The others frame their own.
  return panelName === "measure" ? utcMs !== undefined : panelName === "starHop" || panelName === "eyepiece";
}

/** Returns a function that opens Sky View and flies to the requested view. */
export function useShowInSky(): (request: SkyRequest) => void {
  const navigation = useNavigation();
  const camera = useCameraController();
  const clock = useSkyClock();
  const getSky = useSkyGetter();
  const { activePanel, selectedObject } = useSkyViewStores();
  const { telescopeSync } = usePointingStores();
  const { showNotice } = useNotices();
  const session = useRecordStore(sessionRecord);
  const patchSession = useRecordPatch(sessionRecord);

  return useCallback(
    (request) => {
      const { object, utcMs, ...destination } = request;
      if (utcMs !== undefined && !clock.pauseAt(utcMs)) return showNotice(OUT_OF_RANGE_MESSAGE);
      navigation.navigate("Sky");

      const panelName = activePanel.getValue()?.name;
      if (shouldClosePanel(panelName, request)) activePanel.setValue(null);
      if (object) selectedObject.setValue(object);
      // While the sensors drive the view, a guide leads to the selection. Another time ends Point-to-sky.
      const { pointMode } = session.getValue();
      const isTelescopeGuided = panelName === "pushTo" && telescopeSync.getValue() !== null;
      if ((pointMode || isTelescopeGuided) && utcMs === undefined) return;
      if (pointMode) patchSession({ pointMode: false });
      const fovDeg = destination.fovDeg ?? (object && getFramingFovDeg(object, getSky()));
      camera.flyTo({ target: object?.target, ...destination, fovDeg });
    },
    [navigation, camera, clock, getSky, activePanel, selectedObject, telescopeSync, showNotice, session, patchSession],
  );
}
