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
import { useRecordPatch, useRecordStore } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";

interface SkyRequest extends CameraDestination {
  /** Selects and centres this, at a field that suits it unless `fovDeg` is given. */
  object?: SkyObject;
  /** Pauses the sky at this time. */
  utcMs?: number;
}

/** Returns a function that opens Sky View and flies to the requested view. */
export function useShowInSky(): (request: SkyRequest) => void {
  const navigation = useNavigation();
  const camera = useCameraController();
  const clock = useSkyClock();
  const getSky = useSkyGetter();
  const { activePanel, selectedObject } = useSkyViewStores();
  const { showNotice } = useNotices();
  const session = useRecordStore(sessionRecord);
  const patchSession = useRecordPatch(sessionRecord);

  return useCallback(
    ({ object, utcMs, ...destination }) => {
      if (utcMs !== undefined && !clock.pauseAt(utcMs)) return showNotice(OUT_OF_RANGE_MESSAGE);
      navigation.navigate("Sky");

      // These tools frame their own object, so only a request that changes nothing but the time leaves them open.
      const panelName = activePanel.getValue()?.name;
      const changesView = object !== undefined || Object.keys(destination).length > 0;
      if (changesView && (panelName === "starHop" || panelName === "eyepiece")) activePanel.setValue(null);
      if (object) selectedObject.setValue(object);
      // While pointing, the arrow leads to the selection. Another time cannot be pointed at, so it ends the mode.
      if (session.getValue().pointMode) {
        if (utcMs === undefined) return;
        patchSession({ pointMode: false });
      }
      const fovDeg = destination.fovDeg ?? (object && getFramingFovDeg(object, getSky()));
      camera.flyTo({ target: object?.target, ...destination, fovDeg });
    },
    [navigation, camera, clock, getSky, activePanel, selectedObject, showNotice, session, patchSession],
  );
}
