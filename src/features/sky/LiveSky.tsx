import { useEffect, useState, type ReactElement } from "react";

import { displaySettingsRecord } from "@/core/records/displaySettings";
import type { Viewport } from "@/core/scene/camera";
import type { ScreenRect } from "@/core/scene/labels/placeLabels";
import { getRedrawDelayMs } from "@/core/scene/redrawDelay";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useCatalog } from "@/state/catalog";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyGetter } from "@/state/clock/useSkyTime";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";
import { useNotices } from "@/state/NoticeProvider";
import { useRecordStore } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { useTheme } from "@/theme/theme";

import { createFrameLoop } from "./frameLoop";
import { SceneDrawing } from "./SceneDrawing";

interface LiveSkyProps {
  viewport: Viewport;
  coveredRects: readonly ScreenRect[];
}

/** Redraws the sky when its inputs change. It is the only component that renders on every frame. */
export function LiveSky({ viewport, coveredRects }: LiveSkyProps): ReactElement | null {
  const catalog = useCatalog();
  const camera = useCameraController();
  const clock = useSkyClock();
  const getSky = useSkyGetter();
  const { activeLocation } = useLocationStores();
  const settings = useRecordStore(displaySettingsRecord);
  const stores = useSkyViewStores();
  const palette = useTheme().sky;
  const { showNotice } = useNotices();
  const isActive = useIsScreenActive();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (!isActive) return;
    const { requestFrame, stopLoop } = createFrameLoop({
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
    const sources = [
      camera,
      clock,
      activeLocation,
      settings,
      stores.settingsOverride,
      stores.selectedObject,
      stores.overlays,
    ];
    const unsubscribers = [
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
    getSky,
    activeLocation,
    settings,
    stores,
    palette,
    viewport,
    coveredRects,
    showNotice,
  ]);

  const scene = useStoreValue(stores.scene);
  if (failure) throw failure.error;
  // A frame in the other palette is withheld, so that turning night mode on from another screen never flashes colour.
  return scene?.context.palette === palette ? <SceneDrawing scene={scene} /> : null;
}
