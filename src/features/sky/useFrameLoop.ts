import { useEffect, useState } from "react";

import { createSky } from "@/core/astro/sky";
import type { Sky } from "@/core/astro/types";
import { displaySettingsRecord } from "@/core/records/displaySettings";
import type { Viewport } from "@/core/scene/camera";
import type { ScreenRect } from "@/core/scene/labels/placeLabels";
import { FULL_DETAIL } from "@/core/scene/motionDetail";
import { getRedrawDelayMs, isSkyCurrent } from "@/core/scene/redrawDelay";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useCatalog } from "@/state/catalog";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";
import { useNotices } from "@/state/NoticeProvider";
import { useRecordStore } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { createStore } from "@/state/store";
import { useTheme } from "@/theme/theme";

import { createFrameLoop } from "./frameLoop";

/** Builds a scene whenever one of its inputs changes. Throws a fault in building it to the nearest error boundary. */
export function useFrameLoop(viewport: Viewport, coveredRects: readonly ScreenRect[]): void {
  const catalog = useCatalog();
  const camera = useCameraController();
  const clock = useSkyClock();
  const { activeLocation } = useLocationStores();
  const settings = useRecordStore(displaySettingsRecord);
  const stores = useSkyViewStores();
  const palette = useTheme().sky;
  const { showNotice } = useNotices();
  const isActive = useIsScreenActive();
  const [motionDetail] = useState(() => createStore(FULL_DETAIL));
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (!isActive) return;
    function getSky(): Sky {
      const { site } = activeLocation.getValue();
      const utcMs = clock.getUtcMs();
      const drawnSky = stores.scene.getValue()?.context.sky;
      const isReusable = drawnSky && isSkyCurrent(drawnSky, site, utcMs, camera.getCamera(drawnSky).fovDeg);
      return isReusable ? drawnSky : createSky(site, utcMs);
    }
    const { requestFrame, requestMovingFrame, stopLoop } = createFrameLoop({
      motionDetail,
      getInput() {
        const sky = getSky();
        return {
          sky,
          catalog,
          palette,
          viewport,
          coveredRects,
          camera: camera.getCamera(sky),
          settings: { ...settings.getValue(), ...stores.settingsOverride.getValue() },
          lightPollution: activeLocation.getValue().lightPollution,
          selectedObject: stores.selectedObject.getValue(),
          overlays: stores.overlays.getValue(),
          previousLabels: stores.scene.getValue()?.labels,
        };
      },
      getRedrawDelayMs: (scene) => getRedrawDelayMs(scene, camera.getValue().trackedTarget !== null) / clock.getSpeed(),
      onScene: stores.scene.setValue,
      onError: (error) => setFailure({ error }),
    });
    function retryReads(): void {
      catalog.resetFailedReads();
      requestFrame();
    }
    const sources = [clock, activeLocation, settings, stores.settingsOverride, stores.selectedObject, stores.overlays];
    const unsubscribers = [
      camera.subscribe(requestMovingFrame),
      ...sources.map((source) => source.subscribe(requestFrame)),
      catalog.subscribe((error) => {
        if (error) showNotice("Some sky data could not be loaded", { label: "Retry", onPress: retryReads });
        else requestFrame();
      }),
    ];
    requestFrame();
    return () => {
      stopLoop();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [
    isActive,
    catalog,
    camera,
    clock,
    activeLocation,
    settings,
    stores,
    palette,
    viewport,
    coveredRects,
    motionDetail,
    showNotice,
  ]);

  if (failure) throw failure.error;
}
