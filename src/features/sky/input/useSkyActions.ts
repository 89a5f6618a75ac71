import { useMemo } from "react";

import type { Viewport } from "@/core/scene/camera";
import { dragCamera, zoomCamera } from "@/core/scene/motion/anchorCamera";
import { pickObjectId } from "@/core/scene/picking";
import { getScreenDistance, type ScreenPoint } from "@/core/scene/viewProjection";
import type { CameraDestination } from "@/state/camera/cameraController";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { useSelectObjectById } from "../useSelectObjectById";

/** What touch, wheel and keyboard input can do to the sky. */
export interface SkyActions {
  /** `isPinching` marks the drift of two fingers, which does not release a tracked object that they are zooming. */
  dragSky(from: ScreenPoint, to: ScreenPoint, isPinching?: boolean): void;
  zoomSky(factor: number, focus: ScreenPoint): void;
  animateZoom(factor: number, focus: ScreenPoint): void;
  selectAtPoint(point: ScreenPoint): void;
}

/** A zoom about a point this close to a tracked object zooms about the object and keeps tracking it. */
const TRACKING_ZOOM_RADIUS = 90;

export function useSkyActions(viewport: Viewport): SkyActions {
  const camera = useCameraController();
  const { scene } = useSkyViewStores();
  const selectObjectById = useSelectObjectById();

  return useMemo(() => {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    const isSensorDriven = (): boolean => camera.getValue().sensorOrientation !== null;
    const isNearTrackedTarget = (point: ScreenPoint): boolean =>
      camera.getValue().trackedTarget !== null && getScreenDistance(point, center) < TRACKING_ZOOM_RADIUS;

    function getZoomDestination(factor: number, focus: ScreenPoint): CameraDestination {
      const zoomed = zoomCamera(camera.getCamera(), viewport, factor, focus);
      return isSensorDriven() || isNearTrackedTarget(focus) ? { fovDeg: zoomed.fovDeg } : zoomed;
    }

    return {
      dragSky(from, to, isPinching = false) {
        if (isSensorDriven() || (isPinching && isNearTrackedTarget(to))) return;
        camera.jumpTo(dragCamera(camera.getCamera(), viewport, from, to));
      },
      zoomSky: (factor, focus) => camera.jumpTo(getZoomDestination(factor, focus)),
      animateZoom: (factor, focus) => void camera.flyTo(getZoomDestination(factor, focus)),
      selectAtPoint(point) {
        const currentScene = scene.getValue();
        if (currentScene) selectObjectById(pickObjectId(currentScene, point));
      },
    };
  }, [camera, scene, viewport, selectObjectById]);
}
