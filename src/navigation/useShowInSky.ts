import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { getFramingFovDeg } from "@/core/scene/framing";
import { OUT_OF_RANGE_MESSAGE } from "@/core/time/supportedRange";
import type { CameraDestination } from "@/state/camera/cameraController";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { useNotices } from "@/state/NoticeProvider";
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
  const { selectedObject } = useSkyViewStores();
  const { showNotice } = useNotices();

  return useCallback(
    ({ object, utcMs, ...destination }) => {
      if (utcMs !== undefined && !clock.pauseAt(utcMs)) return showNotice(OUT_OF_RANGE_MESSAGE);
      navigation.navigate("Sky");
      if (!object) return void camera.flyTo(destination);
      selectedObject.setValue(object);
      camera.flyTo({ target: object.target, fovDeg: destination.fovDeg ?? getFramingFovDeg(object, getSky()) });
    },
    [navigation, camera, clock, getSky, selectedObject, showNotice],
  );
}
